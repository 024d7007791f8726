import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/limits';
import { IconButton } from '@/components/ui';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      isFilled
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.queryLength}
      accessory={
        props.value ? (
          <IconButton
            icon="x"
            size={18}
            color="quietText"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText?.('')}
          />
        ) : null
      }
      {...props}
    />
  );
}
