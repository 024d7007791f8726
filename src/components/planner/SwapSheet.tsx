import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listSwappedSlots } from '@domain/plans/slotEdits';
import type { SlotAddress } from '@domain/plans/types';
import type { Recipe } from '@domain/recipes/types';
import { LoadingView } from '@/components/feedback';
import {
  RecipeChooser,
  RecipeOptions,
} from '@/components/recipe/RecipeChooser';
import { SegmentTabs } from '@/components/ui';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useRecipeLoader } from '@/hooks/useRecipe';
import { useSwapSuggestions } from '@/hooks/useSwapSuggestions';
import { formatSlot } from '@/i18n/formatDate';
import { planFiltersAtom } from '@/store/atoms/filters';
import { libraryAtom } from '@/store/atoms/library';
import { selectedWeekPlanAtom } from '@/store/atoms/weeks';

const SOURCES = ['suggested', 'library'] as const;

function SwapOptions({
  address,
  onChoose,
}: {
  address: SlotAddress;
  onChoose: (recipe: Recipe) => void;
}) {
  const { t } = useTranslation();
  const [source, setSource] = useState<(typeof SOURCES)[number]>('suggested');
  const recipes = {
    suggested: useSwapSuggestions(address),
    library: useAtomValue(libraryAtom).visibleRecipes,
  }[source];
  return (
    <>
      <SegmentTabs
        options={SOURCES}
        value={source}
        getLabel={name => t(`planner.sources.${name}.tab`)}
        onChange={setSource}
      />
      {recipes ? (
        <RecipeOptions
          recipes={recipes}
          emptyMessage={t(`planner.sources.${source}.empty`)}
          onChoose={onChoose}
        />
      ) : (
        <LoadingView />
      )}
    </>
  );
}

export function SwapSheet({
  address,
  onClose,
}: {
  address: SlotAddress;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const filters = useAtomValue(planFiltersAtom);
  const { weekStart, entries } = useAtomValue(selectedWeekPlanAtom);
  const { assignRecipe } = usePlanEditor(weekStart);
  const slot = formatSlot(address);

  function chooseRecipe(recipe: Recipe) {
    onClose();
    assignRecipe(recipe, listSwappedSlots(entries, address), {
      message: t('planner.slotChanged', { slot }),
    });
  }
  const chooseById = useRecipeLoader(chooseRecipe);

  return (
    <RecipeChooser
      title={slot}
      parameters={filters}
      onChoose={({ id }) => chooseById(id)}
      onClose={onClose}>
      <SwapOptions address={address} onChoose={chooseRecipe} />
    </RecipeChooser>
  );
}
