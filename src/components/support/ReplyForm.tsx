import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { replySchema } from '@domain/support/tickets';
import { ErrorNotice } from '@/components/feedback';
import { MultilineField } from '@/components/forms';
import { Column } from '@/components/layout';
import { Button } from '@/components/ui';
import type { useThread } from '@/hooks/useInbox';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { replyDraftsAtom } from '@/store/atoms/settings';

interface ReplyFormProps extends Pick<ReturnType<typeof useThread>, 'reply'> {
  ticketId: string;
}

export function ReplyForm({ ticketId, reply }: ReplyFormProps) {
  const { t } = useTranslation();
  const [drafts, setDrafts] = useAtom(replyDraftsAtom);
  const { control, handleSubmit, reset, subscribe } = useSchemaForm(
    replySchema,
    { text: drafts.find(draft => draft.ticketId === ticketId)?.text ?? '' },
  );
  const submitForm = handleSubmit(({ text }) =>
    reply.mutate(text, { onSuccess: () => reset({ text: '' }) }),
  );

  // Every keystroke is stored, so leaving the screen or the app loses nothing.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { text } }) =>
          setDrafts(current => [
            ...current.filter(draft => draft.ticketId !== ticketId),
            ...(text ? [{ ticketId, text }] : []),
          ]),
      }),
    [setDrafts, subscribe, ticketId],
  );
  return (
    <Column gap="sm">
      <MultilineField
        control={control}
        name="text"
        label={t('support.reply')}
      />
      <ErrorNotice error={reply.error} onRetry={submitForm} />
      <Button
        icon="send"
        label={t('support.sendReply')}
        isBusy={reply.isPending}
        onPress={submitForm}
      />
    </Column>
  );
}
