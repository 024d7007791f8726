import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/limits';
import { IconButton } from '@/components/ui';
import { translateValidationMessage } from '@/i18n';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={message && translateValidationMessage(message)}
      {...textFieldProps}
    />
  );
}

/** Grows with its text, so the form scrolls and the field does not. */
export function MultilineField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  return <FormField multiline scrollEnabled={false} {...props} />;
}

export function EmailField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  return (
    <FormField
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FormFieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={
        isNew
          ? t('auth.passwordHint', { minimum: LIMITS.minPasswordLength })
          : undefined
      }
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          size={20}
          color="quietText"
          label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
