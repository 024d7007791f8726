import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { getDailyGoals } from '@domain/nutrition/nutrientRange';
import type { WeekBalance } from '@domain/plans/balance';
import { Card, Row } from '@/components/layout';
import { AppText, Caption, Heading } from '@/components/ui';
import { formatNumber } from '@/i18n/formatNumber';
import { formatNutrient } from '@/i18n/formatRecipe';
import { appliedFiltersAtom } from '@/store/atoms/filters';

const GOAL_KEYS = ['kcal', 'protein'] as const;
// Bounds per serving are whole numbers, so a goal of 1,600 kcal is stored as 1,599.
const KCAL_STEP = 5;

/** Compares the daily averages with the goals that the user's filters imply. */
export function GoalList({ balance }: { balance: WeekBalance }) {
  const { t } = useTranslation();
  const goals = getDailyGoals(useAtomValue(appliedFiltersAtom));
  const rows = GOAL_KEYS.flatMap(key => {
    const goal = goals[key];
    const step = key === 'kcal' ? KCAL_STEP : 1;
    return goal === null
      ? []
      : {
          key,
          goal: Math.round(goal / step) * step,
          ...balance.nutrients[key],
        };
  });
  if (rows.length === 0 || balance.partlyFilled) {
    return null;
  }

  return (
    <Card role="group" aria-label={t('balance.goalsTitle')}>
      <Row wrap spread>
        <Heading variant="strong">{t('balance.goalsTitle')}</Heading>
        <Caption>{t('balance.average')}</Caption>
      </Row>
      {rows.map(({ key, goal, dailyAverage, incomplete }) => (
        <Row key={key} wrap spread accessible>
          <AppText variant="secondary" color="quietText">
            {t(`balance.goals.${key}`, { amount: formatNumber(goal) })}
          </AppText>
          <AppText variant="label">
            {formatNutrient(key, Math.round(dailyAverage), incomplete)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
