import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeDayTotals } from '@domain/plans/balance';
import type { HiddenEntry, PlannedMeal } from '@domain/plans/plannedMeals';
import { findAtSlot, isSameSlot, WEEK_SLOTS } from '@domain/plans/slots';
import type { SlotAddress } from '@domain/plans/types';
import { Card, Row } from '@/components/layout';
import { Badge, Caption, Heading } from '@/components/ui';
import type { MealDrag } from '@/hooks/useMealDrag';
import { formatWeekday } from '@/i18n/formatDate';
import { formatNumber, markLowerBound } from '@/i18n/formatNumber';
import { joinParts } from '@/i18n/formatText';
import { createStylesHook, radius, spacing } from '@/theme';
import { MealRow } from './MealRow';
import { OpenSlot } from './OpenSlot';

export interface WeekContent {
  meals: PlannedMeal[];
  hiddenEntries?: HiddenEntry[];
  onPressSlot: (address: SlotAddress) => void;
}

interface DayCardProps extends WeekContent {
  day: number;
  isToday: boolean;
  drag: MealDrag;
}

export function DayCard({
  day,
  isToday,
  meals,
  hiddenEntries = [],
  drag,
  onPressSlot,
}: DayCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const totals = computeDayTotals(meals, day);
  const totalLabels = (['kcal', 'protein'] as const).map(key =>
    t(`amounts.${key}`, {
      amount: markLowerBound(formatNumber(totals[key], 0), totals.incomplete),
    }),
  );

  function renderSlot(address: SlotAddress) {
    const meal = findAtSlot(meals, address);
    const onPress = () => onPressSlot(address);
    return (
      <View
        key={address.slot}
        collapsable={false}
        ref={view => {
          drag.slotViews.set(address, view);
        }}
        style={[
          styles.slot,
          drag.target === address && styles.target,
          drag.source && isSameSlot(drag.source, address) && styles.source,
        ]}>
        {meal ? (
          <MealRow meal={meal} meals={meals} drag={drag} onPress={onPress} />
        ) : (
          drag.isEnabled && (
            <OpenSlot
              address={address}
              excludedId={findAtSlot(hiddenEntries, address)?.excludedId}
              onPress={onPress}
            />
          )
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Row wrap spread style={styles.header}>
        <Row wrap style={styles.name}>
          <Heading variant="strong">{formatWeekday(day)}</Heading>
          {isToday && <Badge tone="brand" label={t('planner.today')} />}
        </Row>
        {totals.kcal > 0 && <Caption>{joinParts(totalLabels)}</Caption>}
      </Row>
      {WEEK_SLOTS.filter(address => address.day === day).map(renderSlot)}
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { gap: 0, padding: spacing.sm },
    header: { rowGap: 0, padding: spacing.xs },
    name: { flexShrink: 1 },
    slot: { paddingHorizontal: spacing.xs, borderRadius: radius.card },
    source: { opacity: 0.3 },
    target: { backgroundColor: colors.brandTint },
  }),
);
