import { useAtomValue } from 'jotai';
import { StyleSheet } from 'react-native';
import { DAY_INDEXES } from '@domain/plans/slots';
import { getDayDate } from '@domain/plans/weekDates';
import { Column, Row } from '@/components/layout';
import { AppText, Touchable } from '@/components/ui';
import { formatWeekday } from '@/i18n/formatDate';
import { topDayAtom } from '@/store/atoms/planner';
import { createStylesHook, radius, spacing } from '@/theme';

interface DayPillsProps {
  weekStart: string;
  todayIndex: number | undefined;
  onSelect: (day: number) => void;
}

export function DayPills({ weekStart, todayIndex, onSelect }: DayPillsProps) {
  const styles = useStyles();
  const selectedDay = useAtomValue(topDayAtom) ?? todayIndex ?? 0;
  return (
    <Row role="tablist" style={styles.pills}>
      {DAY_INDEXES.map(day => {
        const isSelected = day === selectedDay;
        const textProps = {
          color: isSelected ? 'onBrand' : 'text',
          maxFontSizeMultiplier: 1.2,
        } as const;
        return (
          <Touchable
            key={day}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(day)}
            style={styles.target}>
            <Column
              style={[
                styles.pill,
                day === todayIndex && styles.today,
                isSelected && styles.selected,
              ]}>
              <AppText variant="caption" {...textProps}>
                {formatWeekday(day, 'short')}
              </AppText>
              <AppText variant="strong" {...textProps}>
                {getDayDate(weekStart, day).getDate()}
              </AppText>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    // The targets touch each other, so that seven fit a 320 px screen.
    pills: {
      gap: 0,
      justifyContent: 'center',
      paddingHorizontal: spacing.md + 1,
    },
    target: { flex: 1, paddingHorizontal: 3 },
    pill: {
      alignItems: 'center',
      paddingVertical: spacing.xs + 1,
      borderWidth: 1,
      borderColor: colors.quietSurface,
      borderRadius: radius.control,
      backgroundColor: colors.quietSurface,
    },
    today: { borderColor: colors.brand },
    selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  }),
);
