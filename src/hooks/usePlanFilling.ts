import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { listSlotReplacements } from '@domain/plans/slotEdits';
import { WEEK_SLOTS } from '@domain/plans/slots';
import { shiftWeek } from '@domain/plans/weekDates';
import { NO_FILTERS } from '@domain/recipes/filters';
import { hasErrorCode } from '@/services/requestError';
import { dietaryRulesAtom, planFiltersAtom } from '@/store/atoms/filters';
import { leftoversAtom } from '@/store/atoms/settings';
import {
  readWeek,
  selectedWeekAtom,
  unfilledWeekAtom,
} from '@/store/atoms/weeks';
import { useAccessGates } from './useAccessGates';
import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { usePlanEditor } from './usePlanEditor';
import { useRuntime } from './useRuntime';

export type FillRequest =
  { kind: 'standard' | 'personal' } | { kind: 'themed'; themedPlanId: string };

/** Fills the selected week. Every way keeps locked meals and offers Undo. */
export function usePlanFilling(onFilled?: () => void) {
  const { t } = useTranslation();
  const { api, store, synchronize } = useRuntime();
  const { requireAccount, openPaywall } = useAccessGates();
  const { offerUndo, showToast } = useFeedback();
  const weekStart = useAtomValue(selectedWeekAtom);
  const { applyWithUndo, captureSlots } = usePlanEditor(weekStart);

  async function generatePlan(request: FillRequest) {
    // Queued locks must reach the server first.
    await synchronize();
    const undo = captureSlots(WEEK_SLOTS);
    const plan = await api.plans.generatePlan({
      ...request,
      weekStart,
      leftovers: store.get(leftoversAtom),
      filters:
        request.kind === 'personal'
          ? store.get(planFiltersAtom)
          : { ...NO_FILTERS, ...store.get(dietaryRulesAtom) },
    });
    await synchronize();
    if (
      plan.entries.length < WEEK_SLOTS.length &&
      plan.entries.every(({ locked }) => locked)
    ) {
      undo();
      store.set(unfilledWeekAtom, weekStart);
      showToast(t('planner.nothingMatches'));
      return;
    }
    store.set(
      unfilledWeekAtom,
      plan.entries.length < WEEK_SLOTS.length ? weekStart : null,
    );
    offerUndo(t('planner.filled', { count: plan.entries.length }), undo);
    onFilled?.();
  }

  async function offerPlus(request: FillRequest) {
    if (
      await openPaywall(
        request.kind === 'themed' ? 'themedPlan' : 'personalPlan',
      )
    ) {
      showToast(t('paywall.welcome'), {
        label: t('planner.fillNow'),
        onPress: () => filling.mutate(request),
      });
    }
  }

  const filling = useAction(async (request: FillRequest): Promise<void> => {
    try {
      if (await requireAccount('plan')) {
        await generatePlan(request);
      }
    } catch (error) {
      if (!hasErrorCode(error, 'plus_required')) {
        throw error;
      }
      await offerPlus(request);
    }
  });

  function copyLastWeek() {
    const { meals } = readWeek(store.get, shiftWeek(weekStart, -1));
    const lockedMeals = readWeek(store.get, weekStart).meals.filter(
      ({ locked }) => locked,
    );
    if (meals.length === 0) {
      showToast(t('planner.nothingToCopy'));
    } else {
      applyWithUndo(
        listSlotReplacements(meals, lockedMeals),
        t('planner.copied'),
      );
    }
  }

  return {
    fillWeek: filling.mutate,
    isFilling: filling.isPending,
    copyLastWeek,
  };
}
