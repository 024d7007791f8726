import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SERVINGS, MIN_SERVINGS } from '@domain/recipes/scaling';
import { Row } from '@/components/layout';
import { AppText, IconButton, LiveText } from '@/components/ui';
import { createStylesHook, radius, spacing } from '@/theme';

interface ServingsStepperProps {
  label: string;
  value: number;
  max?: number;
  onChange: (value: number) => void;
}

export function ServingsStepper({
  label,
  value,
  max = MAX_SERVINGS,
  onChange,
}: ServingsStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap spread role="group" aria-label={label}>
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          size={18}
          color="brand"
          label={t('common.decrease', { label })}
          disabled={value <= MIN_SERVINGS}
          onPress={() => onChange(value - 1)}
        />
        <LiveText variant="strong" style={styles.value}>
          {value}
        </LiveText>
        <IconButton
          icon="plus"
          size={18}
          color="brand"
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Row>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    label: { flexShrink: 1 },
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: colors.line,
    },
    value: { minWidth: spacing.xl, textAlign: 'center' },
  }),
);
