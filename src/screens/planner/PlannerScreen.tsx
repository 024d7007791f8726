import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WEEK_SLOTS } from '@domain/plans/slots';
import { Notice, SyncNotice } from '@/components/feedback';
import { FilterSheet } from '@/components/filters/FilterSheet';
import { Screen } from '@/components/layout';
import { BalanceLink } from '@/components/planner/BalanceLink';
import { EditableWeek } from '@/components/planner/EditableWeek';
import { EmptyWeekCard, PlanMenu } from '@/components/planner/PlanMenu';
import { PlanOptionsSheet } from '@/components/planner/PlanOptionsSheet';
import { WeekHeader } from '@/components/planner/WeekHeader';
import { usePlanFilling } from '@/hooks/usePlanFilling';
import { useRuntime } from '@/hooks/useRuntime';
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
  const [sheet, setSheet] = useState<'menu' | 'options' | 'filters' | null>(
    null,
  );
  const closeSheet = () => setSheet(null);
  const openFilters = () => setSheet('filters');
  const openOptions = () => setSheet('options');
  const fillActions = {
    onFill: fillWeek,
    onChooseTheme: () => navigation.navigate('ThemedPlans'),
  };
  useFocusEffect(useRuntime().scheduler.startPolling);

  const summary = (
    <>
      <SyncNotice />
      {isFilling && (
        <Notice isBusy tone="brand" message={t('planner.filling')} />
      )}
      {isUnfilled && (
        <Notice
          message={t('planner.loosenFilters')}
          action={{ label: t('filters.title'), onPress: openFilters }}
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
      <EditableWeek key={fillCount} week={week} summary={summary}>
        {week.entries.length === 0 && !isFilling && (
          <EmptyWeekCard {...fillActions} />
        )}
      </EditableWeek>
      {sheet === 'menu' && (
        <PlanMenu
          {...fillActions}
          onCopyLastWeek={copyLastWeek}
          onOpenOptions={openOptions}
          onClose={closeSheet}
        />
      )}
      {sheet === 'options' && (
        <PlanOptionsSheet
          onOpenFilters={openFilters}
          onGenerate={() => fillWeek({ kind: 'personal' })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'filters' && (
        <FilterSheet onApply={openOptions} onClose={closeSheet} />
      )}
    </Screen>
  );
}
