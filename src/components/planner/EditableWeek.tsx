import { useAtomValue, useSetAtom } from 'jotai';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SlotAddress } from '@domain/plans/types';
import { AwaitingSyncView, Notice } from '@/components/feedback';
import { Column } from '@/components/layout';
import { useAccessGates } from '@/hooks/useAccessGates';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { openSlotAtom, topDayAtom } from '@/store/atoms/planner';
import {
  currentWeekAtom,
  todayIndexAtom,
  type Week,
} from '@/store/atoms/weeks';
import { spacing, useIsLargeText } from '@/theme';
import { DayPills } from './DayPills';
import { WeekView, type WeekViewHandle } from './WeekView';

/** `summary` stays below the day pills unless the text is large; `children` scroll above Monday. */
export function EditableWeek({
  week,
  summary,
  isFilling,
  children,
}: PropsWithChildren<{ week: Week; summary: ReactNode; isFilling: boolean }>) {
  const { t } = useTranslation();
  const { requireAccount } = useAccessGates();
  const { moveMeal } = usePlanEditor(week.weekStart);
  const dayIndex = useAtomValue(todayIndexAtom);
  const todayIndex =
    useAtomValue(currentWeekAtom) === week.weekStart ? dayIndex : undefined;
  const isLargeText = useIsLargeText();
  const weekViewRef = useRef<WeekViewHandle>(null);
  const setTopDay = useSetAtom(topDayAtom);
  const setOpenSlot = useSetAtom(openSlotAtom);

  async function openSlot(address: SlotAddress) {
    if (await requireAccount('plan')) {
      setOpenSlot(address);
    }
  }

  return (
    <>
      <DayPills
        weekStart={week.weekStart}
        todayIndex={todayIndex}
        onSelect={day => weekViewRef.current?.scrollToDay(day)}
      />
      {week.isStored ? (
        <>
          <Column inset gap="sm" style={styles.summary}>
            {isFilling && (
              <Notice isBusy tone="brand" message={t('planner.filling')} />
            )}
            {!isLargeText && summary}
          </Column>
          <WeekView
            key={week.weekStart}
            ref={weekViewRef}
            meals={week.meals}
            hiddenEntries={week.hiddenEntries}
            todayIndex={todayIndex}
            initialDay={week.entries.length > 0 ? (todayIndex ?? 0) : undefined}
            onPressSlot={openSlot}
            onMove={moveMeal}
            onTopDayChange={setTopDay}>
            {isLargeText && summary}
            {children}
          </WeekView>
        </>
      ) : (
        <AwaitingSyncView />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
