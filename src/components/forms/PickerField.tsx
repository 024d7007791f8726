import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout';
import { AppText, type ChoiceProps } from '@/components/ui';
import {
  createStylesHook,
  fonts,
  radius,
  spacing,
  textStyles,
  useColors,
} from '@/theme';

export function PickerField<Value extends string>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceProps<Value> & { label: string }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={option => onChange(option)}
          dropdownIconColor={colors.quietText}
          style={styles.picker}
          itemStyle={styles.wheel}>
          {options.map(option => (
            <Picker.Item
              key={option}
              value={option}
              label={getLabel(option)}
              fontFamily={fonts.regular}
            />
          ))}
        </Picker>
      </View>
    </Column>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      paddingHorizontal: spacing.sm,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.line,
    },
    picker: {
      minHeight: 46,
      borderWidth: 0,
      ...textStyles.input,
      color: colors.text,
      backgroundColor: colors.surface,
    },
    // iOS shows a wheel.
    wheel: {
      height: 120,
      ...textStyles.input,
      color: colors.text,
    },
  }),
);
