import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import {
  createSlotEdit,
  listExchangeEdits,
  type SlotEdit,
} from '@domain/plans/slotEdits';
import { findAtSlot } from '@domain/plans/slots';
import type { SlotAddress } from '@domain/plans/types';
import type { Recipe } from '@domain/recipes/types';
import { formatSlot } from '@/i18n/formatDate';
import { preferencesAtom } from '@/store/atoms/account';
import { readWeek } from '@/store/atoms/weeks';
import { enqueueEdits } from '@/sync/changeQueue';
import { storeRecipes } from '@/sync/storedRecipes';
import { useFeedback } from './useFeedback';

/** Edits one week through the change queue, so every edit works offline. */
export function usePlanEditor(weekStart: string) {
  const { t } = useTranslation();
  const store = useStore();
  const { offerUndo } = useFeedback();

  function applyEdits(edits: SlotEdit[]) {
    enqueueEdits(
      store,
      'slots',
      edits.map(edit => ({ ...edit, weekStart })),
    );
  }

  /** Returns a function that restores the current content of `addresses`. */
  function captureSlots(addresses: readonly SlotAddress[]) {
    const { entries } = readWeek(store.get, weekStart);
    return () =>
      applyEdits(
        addresses.map(address =>
          createSlotEdit(address, findAtSlot(entries, address)),
        ),
      );
  }

  function applyWithUndo(edits: SlotEdit[], message: string) {
    offerUndo(message, captureSlots(edits));
    applyEdits(edits);
  }

  /** Without `servings`, a slot keeps its servings or takes the household size. */
  function assignRecipe(
    recipe: Recipe,
    addresses: SlotAddress[],
    { message, servings }: { message: string; servings?: number },
  ) {
    const { entries } = readWeek(store.get, weekStart);
    const { householdSize } = store.get(preferencesAtom);
    storeRecipes(store, [recipe]);
    const edits = addresses.map(address => {
      const previous = findAtSlot(entries, address);
      return createSlotEdit(address, {
        recipeId: recipe.id,
        servings: servings ?? previous?.servings ?? householdSize,
        locked: previous?.locked,
      });
    });
    applyWithUndo(edits, message);
  }

  function moveMeal(source: SlotAddress, target: SlotAddress) {
    const edits = listExchangeEdits(
      readWeek(store.get, weekStart).entries,
      source,
      target,
    );
    applyWithUndo(edits, t('planner.moved', { slot: formatSlot(target) }));
  }

  return { applyEdits, applyWithUndo, assignRecipe, moveMeal, captureSlots };
}
