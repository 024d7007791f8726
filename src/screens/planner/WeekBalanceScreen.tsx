import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { B12_ARTICLE_ID } from '@domain/articles/types';
import { computeWeekBalance, isLowShare } from '@domain/plans/balance';
import { WEEK_SLOTS } from '@domain/plans/slots';
import { Notice } from '@/components/feedback';
import { BackHeader, Column, Screen, ScrollBody } from '@/components/layout';
import {
  BalanceTiles,
  NutrientBars,
} from '@/components/planner/BalanceFigures';
import { BestSwapCard } from '@/components/planner/BestSwapCard';
import { GoalList } from '@/components/planner/GoalList';
import { Caption, Heading, LinkCard } from '@/components/ui';
import { selectedWeekPlanAtom } from '@/store/atoms/weeks';
import type { PlannerRoutes, ScreenProps } from '@/types/navigation';

export function WeekBalanceScreen({
  navigation,
}: ScreenProps<PlannerRoutes, 'WeekBalance'>) {
  const { t } = useTranslation();
  const balance = computeWeekBalance(useAtomValue(selectedWeekPlanAtom).meals);
  return (
    <Screen>
      <BackHeader title={t('balance.title')} />
      <ScrollBody>
        {balance.partlyFilled && (
          <Notice
            message={t('balance.partlyFilled', {
              planned: balance.mealCount,
              total: WEEK_SLOTS.length,
            })}
          />
        )}
        <BalanceTiles balance={balance} />
        <GoalList balance={balance} />
        <Column>
          <Heading>{t('balance.dailyAverage')}</Heading>
          <Caption>{t('balance.shareOfIntake')}</Caption>
        </Column>
        <NutrientBars balance={balance} />
        {balance.nutrientsIncomplete && (
          <Caption>{t('balance.incomplete')}</Caption>
        )}
        {balance.weakestNutrient && (
          <BestSwapCard nutrient={balance.weakestNutrient} />
        )}
        {isLowShare(balance.nutrients.vitaminB12.share) && (
          <LinkCard
            tone="notice"
            icon="book-open"
            title={t('balance.b12Title')}
            detail={t('balance.b12Detail')}
            onPress={() =>
              navigation.navigate('Article', { id: B12_ARTICLE_ID })
            }
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
