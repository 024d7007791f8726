import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout';
import { AppText, Caption, Icon, Touchable } from '@/components/ui';
import { createStylesHook, radius, spacing } from '@/theme';

/** Decorative: the row that holds it has the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={16} color="onBrand" />}
    </View>
  );
}

interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ label, detail, value, onChange }: ToggleRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <CheckMark isChecked={value} />
      <Column fill>
        <AppText>{label}</AppText>
        {detail ? <Caption>{detail}</Caption> : null}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
    },
    box: {
      width: 25,
      height: 25,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.badge,
      borderWidth: 2,
      borderColor: colors.outline,
    },
    checked: { borderColor: colors.brand, backgroundColor: colors.brand },
  }),
);
