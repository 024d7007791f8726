import type { PlannedMeal } from '@domain/plans/plannedMeals';
import { findAtSlot } from '@domain/plans/slots';
import type { SlotAddress } from '@domain/plans/types';
import { MealSheet } from '@/components/planner/MealSheet';
import { RecipeChooser } from '@/components/recipe/RecipeChooser';
import { formatSlot } from '@/i18n/formatDate';

interface TemplateSlotSheetProps {
  address: SlotAddress;
  meals: PlannedMeal[];
  /** Without `recipeId`, empties the slot. */
  onAssign: (recipeId?: string) => void;
  onMove: (source: SlotAddress, target: SlotAddress) => void;
  onClose: () => void;
}

/** The actions for one slot of a themed plan. */
export function TemplateSlotSheet({
  address,
  meals,
  onAssign,
  onMove,
  onClose,
}: TemplateSlotSheetProps) {
  const meal = findAtSlot(meals, address);
  const swapSheet = (
    <RecipeChooser
      title={formatSlot(address)}
      scope="editor"
      initialTag={address.slot}
      onChoose={({ id }) => onAssign(id)}
      onClose={onClose}
    />
  );
  if (!meal) {
    return swapSheet;
  }
  return (
    <MealSheet
      meal={meal}
      meals={meals}
      swapSheet={swapSheet}
      onMove={onMove}
      onRemove={onAssign}
      onClose={onClose}
    />
  );
}
