import { useTranslation } from 'react-i18next';
import { replySchema } from '@domain/support/tickets';
import { ErrorNotice } from '@/components/feedback';
import { MultilineField } from '@/components/forms';
import { Column } from '@/components/layout';
import { Button } from '@/components/ui';
import type { useThread } from '@/hooks/useInbox';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export function ReplyForm({
  reply,
}: Pick<ReturnType<typeof useThread>, 'reply'>) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset } = useSchemaForm(
    replySchema,
    { text: '' },
  );
  const submitForm = handleSubmit(({ text }) =>
    reply.mutate(text, { onSuccess: () => reset() }),
  );
  useLeaveGuard(formState.isDirty);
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
