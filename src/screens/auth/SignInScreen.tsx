import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newCredentialsSchema, signInSchema } from '@domain/account/schemas';
import { ErrorNotice } from '@/components/feedback';
import { EmailField, PasswordField } from '@/components/forms';
import { BackHeader, Column, Screen, ScrollBody } from '@/components/layout';
import { AppText, Button, Heading, SegmentTabs } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSignIn } from '@/hooks/useSignIn';
import { profileAtom } from '@/store/atoms/account';
import type { AuthRoutes, ScreenProps } from '@/types/navigation';

const MODES = ['register', 'signIn'] as const;

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<AuthRoutes, 'SignIn'>) {
  const { t } = useTranslation();
  const { reason } = route.params;
  const [mode, setMode] = useState<(typeof MODES)[number]>(
    reason === 'signIn' || reason === 'expired' ? 'signIn' : 'register',
  );
  const isRegistering = mode === 'register';
  const form = useSchemaForm(
    isRegistering ? newCredentialsSchema : signInSchema,
    {
      email: useAtomValue(profileAtom)?.email ?? '',
      password: '',
    },
  );
  const signIn = useSignIn(isRegistering);
  const submitForm = form.handleSubmit(
    values => signIn.isPending || signIn.mutate(values),
  );

  return (
    <Screen>
      <BackHeader isModal title="" />
      <ScrollBody>
        <Column gap="sm">
          <Heading variant="hero">{t(`auth.modes.${mode}.title`)}</Heading>
          <AppText color="quietText">{t(`auth.reasons.${reason}`)}</AppText>
        </Column>
        <SegmentTabs
          options={MODES}
          value={mode}
          getLabel={name => t(`auth.modes.${name}.tab`)}
          onChange={name => {
            setMode(name);
            form.clearErrors();
            signIn.reset();
          }}
        />
        <EmailField
          control={form.control}
          name="email"
          label={t('auth.email')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          isNew={isRegistering}
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorNotice error={signIn.error} />
        <Button
          label={t(`auth.modes.${mode}.submit`)}
          isBusy={signIn.isPending}
          onPress={submitForm}
        />
        {!isRegistering && (
          <Button
            variant="plain"
            label={t('auth.forgot')}
            onPress={() =>
              navigation.navigate('RequestCode', {
                email: form.getValues('email'),
              })
            }
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
