import { useTranslation } from 'react-i18next';
import { resetConfirmationSchema } from '@domain/account/schemas';
import { ErrorNotice } from '@/components/feedback';
import { FormField, PasswordField } from '@/components/forms';
import { BackHeader, Screen, ScrollBody } from '@/components/layout';
import { AppText, Button } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSignInByCode } from '@/hooks/useSignIn';
import type { AuthRoutes, ScreenProps } from '@/types/navigation';

export function NewPasswordScreen({
  navigation,
  route,
}: ScreenProps<AuthRoutes, 'NewPassword'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { control, handleSubmit } = useSchemaForm(resetConfirmationSchema, {
    email,
    code: '',
    password: '',
  });
  const reset = useSignInByCode();

  return (
    <Screen>
      <BackHeader title={t('auth.resetTitle')} />
      <ScrollBody>
        <AppText color="quietText">{t('auth.codeSent', { email })}</AppText>
        <FormField
          control={control}
          name="code"
          label={t('auth.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t('auth.newPassword')}
        />
        <ErrorNotice error={reset.error} />
        <Button
          label={t('auth.setPassword')}
          isBusy={reset.isPending}
          onPress={handleSubmit(values => reset.mutate(values))}
        />
        <Button
          variant="plain"
          label={t('auth.newCode')}
          onPress={navigation.goBack}
        />
      </ScrollBody>
    </Screen>
  );
}
