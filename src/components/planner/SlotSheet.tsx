import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { createSlotEdit } from '@domain/plans/slotEdits';
import { findAtSlot } from '@domain/plans/slots';
import type { PlanEntry, SlotAddress } from '@domain/plans/types';
import { ServingsStepper } from '@/components/forms';
import type { MenuAction } from '@/components/ui';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useSuggestionQuery } from '@/hooks/useSwapSuggestions';
import { selectedWeekPlanAtom } from '@/store/atoms/weeks';
import { MealSheet } from './MealSheet';
import { SwapSheet } from './SwapSheet';

/** The sheet of one slot of the selected week. An open slot goes straight to choosing a recipe. */
export function SlotSheet({
  address,
  onClose,
}: {
  address: SlotAddress;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { weekStart, meals } = useAtomValue(selectedWeekPlanAtom);
  const { applyEdits, applyWithUndo, moveMeal } = usePlanEditor(weekStart);
  useSuggestionQuery(address);
  const meal = findAtSlot(meals, address);
  const swapSheet = <SwapSheet address={address} onClose={onClose} />;
  if (!meal) {
    return swapSheet;
  }

  const updateMeal = (changes: Partial<PlanEntry>) =>
    applyEdits([createSlotEdit(address, { ...meal, ...changes })]);
  const lockAction: MenuAction = {
    icon: meal.locked ? 'unlock' : 'lock',
    label: meal.locked ? t('planner.unlock') : t('planner.lock'),
    detail: t('planner.lockDetail'),
    onPress() {
      updateMeal({ locked: !meal.locked });
      onClose();
    },
  };
  return (
    <MealSheet
      meal={meal}
      meals={meals}
      swapSheet={swapSheet}
      extraActions={[lockAction]}
      onMove={moveMeal}
      onRemove={() =>
        applyWithUndo([createSlotEdit(address)], t('planner.removed'))
      }
      onClose={onClose}>
      <ServingsStepper
        label={t('recipe.servings')}
        value={meal.servings}
        onChange={servings => updateMeal({ servings })}
      />
    </MealSheet>
  );
}
