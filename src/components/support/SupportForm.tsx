import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/limits';
import { supportMessageSchema } from '@domain/support/tickets';
import { ErrorNotice, StateView } from '@/components/feedback';
import { EmailField, FormField, ToggleRow } from '@/components/forms';
import { ActionBar, Column } from '@/components/layout';
import { SheetBody } from '@/components/sheets';
import { Button } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useRuntime } from '@/hooks/useRuntime';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTicketSending } from '@/hooks/useTicketSending';
import { profileAtom } from '@/store/atoms/account';
import { supportMessageAtom } from '@/store/atoms/overlays';
import { Diagnostics, Screenshot } from './TicketDetails';

interface SupportFormProps {
  screen: string;
  screenshot: string | null;
  onClose: () => void;
}

export function SupportForm({ screen, screenshot, onClose }: SupportFormProps) {
  const { t } = useTranslation();
  const { device, store } = useRuntime();
  const profile = useAtomValue(profileAtom);
  const getTicketId = useIdempotencyKey();
  const [hasScreenshot, setHasScreenshot] = useState(false);
  const { control, handleSubmit, subscribe } = useSchemaForm(
    supportMessageSchema,
    { message: store.get(supportMessageAtom), email: '' },
  );
  const diagnostics = {
    screen,
    appVersion: device.getAppVersion(),
    system: device.getSystemDescription(),
  };
  const send = useTicketSending();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => store.set(supportMessageAtom, values.message),
      }),
    [store, subscribe],
  );

  const submitForm = handleSubmit(values =>
    send.mutate({
      ...values,
      ...diagnostics,
      id: getTicketId(values.message),
      screenshot: hasScreenshot ? screenshot : null,
    }),
  );

  if (send.isSuccess) {
    const email = profile?.email ?? send.variables.email;
    return (
      <StateView
        icon="check-circle"
        title={t('support.sentTitle')}
        message={
          email
            ? t('support.sentDetail', { email })
            : t('support.sentNoAddress')
        }>
        <Button label={t('common.done')} onPress={onClose} />
      </StateView>
    );
  }

  return (
    <>
      <SheetBody>
        <FormField
          control={control}
          name="message"
          maxLength={LIMITS.messageLength}
          label={t('support.message')}
          placeholder={t('support.messagePlaceholder')}
          multiline
        />
        {!profile && (
          <EmailField
            control={control}
            name="email"
            label={t('support.replyAddress')}
          />
        )}
        {screenshot ? (
          <ToggleRow
            label={t('support.attachScreenshot')}
            detail={t('support.screenshotDetail')}
            value={hasScreenshot}
            onChange={setHasScreenshot}
          />
        ) : null}
        {screenshot && hasScreenshot ? (
          <Screenshot uri={screenshot} height={240} />
        ) : null}
        <Diagnostics title={t('support.sentWith')} values={diagnostics} />
      </SheetBody>
      <ActionBar>
        <Column gap="sm">
          <ErrorNotice error={send.error} />
          <Button
            label={send.isError ? t('common.retry') : t('support.send')}
            isBusy={send.isPending}
            onPress={submitForm}
          />
        </Column>
      </ActionBar>
    </>
  );
}
