import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WEEK_SLOTS } from '@domain/plans/slots';
import { Notice, SyncNotice } from '@/components/feedback';
import { Screen } from '@/components/layout';
import { BalanceLink } from '@/components/planner/BalanceLink';
import { EditableWeek } from '@/components/planner/EditableWeek';
import { EmptyWeekCard } from '@/components/planner/EmptyWeekCard';
import { ExcludedMealsNotice } from '@/components/planner/ExcludedMealsNotice';
import { PlannerSheets } from '@/components/planner/PlannerSheets';
import { WeekHeader } from '@/components/planner/WeekHeader';
import { usePlanFilling } from '@/hooks/usePlanFilling';
import { useRuntime } from '@/hooks/useRuntime';
import { planSheetAtom } from '@/store/atoms/planner';
import { selectedWeekPlanAtom, unfilledWeekAtom } from '@/store/atoms/weeks';
import type { PlannerRoutes, ScreenProps } from '@/types/navigation';

export function PlannerScreen({
  navigation,
}: ScreenProps<PlannerRoutes, 'Planner'>) {
  const { t } = useTranslation();
  const week = useAtomValue(selectedWeekPlanAtom);
  const isUnfilled =
    useAtomValue(unfilledWeekAtom) === week.weekStart &&
    week.entries.length < WEEK_SLOTS.length;
  const [fillCount, setFillCount] = useState(0);
  const { fillWeek, isFilling, copyLastWeek } = usePlanFilling(() =>
    setFillCount(count => count + 1),
  );
  const setSheet = useSetAtom(planSheetAtom);
  const fillActions = {
    onFill: fillWeek,
    onChooseTheme: () => navigation.navigate('ThemedPlans'),
  };
  useFocusEffect(useRuntime().scheduler.startPolling);

  const summary = (
    <>
      <SyncNotice />
      <ExcludedMealsNotice week={week} />
      {isUnfilled && (
        <Notice
          message={t('planner.loosenFilters')}
          action={{
            label: t('filters.title'),
            onPress: () => setSheet('filters'),
          }}
        />
      )}
      {week.meals.length > 0 && (
        <BalanceLink
          meals={week.meals}
          onPress={() => navigation.navigate('WeekBalance')}
        />
      )}
    </>
  );

  return (
    <Screen>
      <WeekHeader onOpenMenu={() => setSheet('menu')} />
      {/* The key opens a newly filled week at today. */}
      <EditableWeek
        key={fillCount}
        week={week}
        summary={summary}
        isFilling={isFilling}>
        {week.entries.length === 0 && !isFilling && (
          <EmptyWeekCard {...fillActions} />
        )}
      </EditableWeek>
      <PlannerSheets {...fillActions} onCopyLastWeek={copyLastWeek} />
    </Screen>
  );
}
