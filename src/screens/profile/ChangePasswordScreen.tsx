import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { passwordChangeSchema } from '@domain/account/schemas';
import { ErrorNotice } from '@/components/feedback';
import { PasswordField } from '@/components/forms';
import { BackHeader, Screen, ScrollBody } from '@/components/layout';
import { AppText, Button } from '@/components/ui';
import { useFeedback } from '@/hooks/useFeedback';
import { usePasswordReplacement } from '@/hooks/usePasswordRequests';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { control, handleSubmit } = useSchemaForm(passwordChangeSchema, {
    currentPassword: '',
    password: '',
  });
  const change = usePasswordReplacement(() => {
    showToast(t('profile.passwordChanged'));
    navigation.goBack();
  });

  return (
    <Screen>
      <BackHeader title={t('profile.changePassword')} />
      <ScrollBody>
        <AppText color="quietText">{t('profile.changePasswordDetail')}</AppText>
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('profile.currentPassword')}
        />
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t('auth.newPassword')}
        />
        <ErrorNotice error={change.error} />
        <Button
          label={t('profile.changePassword')}
          isBusy={change.isPending}
          onPress={handleSubmit(values => change.mutate(values))}
        />
      </ScrollBody>
    </Screen>
  );
}
