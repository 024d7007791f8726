import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SlotAddress } from '@domain/plans/types';
import { Cell, StackingRow } from '@/components/layout';
import { AppText, Caption, Icon, Touchable } from '@/components/ui';
import { useIngredientName } from '@/hooks/useIngredientName';
import { formatWeekday } from '@/i18n/formatDate';
import { createStylesHook, radius, spacing } from '@/theme';

interface OpenSlotProps {
  address: SlotAddress;
  /** Set when the slot holds a meal that the user now excludes. */
  excludedId: string | undefined;
  onPress: () => void;
}

export function OpenSlot({ address, excludedId, onPress }: OpenSlotProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getName = useIngredientName();
  if (excludedId) {
    return (
      <Touchable onPress={onPress} style={[styles.slot, styles.hidden]}>
        <StackingRow fill>
          <Cell>
            <Caption variant="captionStrong">
              {t(`meals.${address.slot}`)}
            </Caption>
            <AppText variant="label" color="notice">
              {t('recipe.contains', { name: getName(excludedId) })}
            </AppText>
          </Cell>
          <AppText variant="label" color="brand">
            {t('planner.swap')}
          </AppText>
        </StackingRow>
      </Touchable>
    );
  }
  const label = t(`planner.add.${address.slot}`);
  return (
    <Touchable
      aria-label={`${label}, ${formatWeekday(address.day)}`}
      onPress={onPress}
      style={[styles.slot, styles.empty]}>
      <Icon name="plus" size={18} color="brand" />
      <AppText variant="label" color="brand">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    slot: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      marginVertical: spacing.xs,
      borderRadius: radius.control,
    },
    empty: {
      minHeight: 48,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
    },
    hidden: {
      minHeight: 56,
      paddingHorizontal: spacing.md,
      backgroundColor: colors.noticeTint,
    },
  }),
);
