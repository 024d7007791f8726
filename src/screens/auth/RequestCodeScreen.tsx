import { useTranslation } from 'react-i18next';
import { resetRequestSchema } from '@domain/account/schemas';
import { ErrorNotice } from '@/components/feedback';
import { EmailField } from '@/components/forms';
import { BackHeader, Screen, ScrollBody } from '@/components/layout';
import { AppText, Button } from '@/components/ui';
import { useResetCodeRequest } from '@/hooks/usePasswordRequests';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { AuthRoutes, ScreenProps } from '@/types/navigation';

export function RequestCodeScreen({
  navigation,
  route,
}: ScreenProps<AuthRoutes, 'RequestCode'>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(resetRequestSchema, {
    email: route.params.email,
  });
  const request = useResetCodeRequest(email =>
    navigation.navigate('NewPassword', { email }),
  );
  const submitForm = handleSubmit(({ email }) => request.mutate(email));

  return (
    <Screen>
      <BackHeader title={t('auth.resetTitle')} />
      <ScrollBody>
        <AppText color="quietText">{t('auth.resetIntro')}</AppText>
        <EmailField
          control={control}
          name="email"
          label={t('auth.email')}
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorNotice error={request.error} />
        <Button
          label={t('auth.sendCode')}
          isBusy={request.isPending}
          onPress={submitForm}
        />
      </ScrollBody>
    </Screen>
  );
}
