import { StyleSheet, View } from 'react-native';
import { createStylesHook, spacing } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function SegmentTabs<Value extends string>({
  options,
  value,
  getLabel,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.tab, option === value && styles.selected]}>
          <AppText
            variant="label"
            color={option === value ? 'brand' : 'quietText'}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}>
            {getLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    tabs: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: 48,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderBottomWidth: 2,
      borderColor: colors.surface,
    },
    selected: { borderColor: colors.brand },
  }),
);
