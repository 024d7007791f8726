import {
  createContext,
  useContext,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { AppText, Caption, Icon, type IconName } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  createStylesHook,
  radius,
  spacing,
  textStyles,
  useColors,
} from '@/theme';

/** A sheet supplies the input that keeps it above the keyboard. */
export const InputComponentContext =
  createContext<ComponentType<TextInputProps & { ref?: Ref<TextInput> }>>(
    TextInput,
  );

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field whose icon or position names it. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  isFilled?: boolean;
  isInvalid?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message ? (
    <Caption role="alert" color="accent">
      {message}
    </Caption>
  ) : null;
}

export function TextField({
  label,
  isLabelHidden,
  isFilled,
  error,
  isInvalid = Boolean(error),
  hint,
  icon,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const Input = useContext(InputComponentContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.frame,
          isFilled && styles.filled,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}>
        {icon && <Icon name={icon} color="quietText" />}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.quietText}
          selectionColor={colors.carbs}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      <FieldError message={error} />
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: { gap: spacing.xs + 2 },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.line,
    },
    filled: {
      borderColor: colors.quietSurface,
      backgroundColor: colors.quietSurface,
    },
    focused: { borderColor: colors.brand },
    invalid: { borderColor: colors.accent },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingLeft: 0,
      paddingRight: spacing.sm,
      ...textStyles.input,
      color: colors.text,
      // The frame shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 96,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      lineHeight: 23,
      textAlignVertical: 'top',
    },
  }),
);
