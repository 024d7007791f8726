import { useAtom, useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_NUTRIENT_RANGE } from '@domain/nutrition/nutrientRange';
import { nutrientRangeSchema } from '@domain/nutrition/schemas';
import { DIETS, isWiderDiet } from '@domain/recipes/diet';
import { NO_FILTERS, type SearchFilters } from '@domain/recipes/filters';
import { Notice } from '@/components/feedback';
import { SingleChoice } from '@/components/forms';
import { ActionBar } from '@/components/layout';
import { SheetBody, SheetHeader, TallSheet } from '@/components/sheets';
import { TextLink } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useNumberInputs } from '@/hooks/useNumberInputs';
import { useRecipeSearch } from '@/hooks/useRecipeSearch';
import { joinParts } from '@/i18n/formatText';
import type { SearchParameters } from '@/services/recipesApi';
import { dietAtom, excludedIdsAtom } from '@/store/atoms/account';
import { appliedFiltersAtom } from '@/store/atoms/filters';
import { ConfirmExclusionsButton } from './ConfirmExclusionsButton';
import { IngredientChips } from './IngredientChips';
import { RangeFields } from './RangeFields';
import { TimeSlider } from './TimeSlider';

interface FilterSheetProps {
  /** Adds what else narrows the list beneath, so that the live count matches it. */
  toSearch?: (filters: SearchFilters) => SearchParameters;
  onApply?: () => void;
  onClose: () => void;
}

function FilterForm({
  toSearch = filters => filters,
  onApply,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const profileExclusions = useAtomValue(excludedIdsAtom);
  const ownDiet = useAtomValue(dietAtom);
  const [applied, setApplied] = useAtom(appliedFiltersAtom);
  const [choices, setChoices] = useState(applied);
  const [hasPendingFood, setHasPendingFood] = useState(false);
  const range = useNumberInputs(nutrientRangeSchema, applied);
  const filters = useMemo(
    () => ({ ...choices, ...range.values }),
    [choices, range.values],
  );
  const count = useRecipeSearch(toSearch(useDebouncedValue(filters))).data
    ?.total;
  const isValid = range.values !== null;
  const updateChoices = (changes: Partial<SearchFilters>) =>
    setChoices(current => ({ ...current, ...changes }));

  function resetFilters() {
    setChoices({ ...NO_FILTERS, excluded: profileExclusions });
    range.setValues(EMPTY_NUTRIENT_RANGE);
  }

  function commitFilters() {
    setApplied(filters);
    onClose();
    onApply?.();
  }

  return (
    <>
      <SheetHeader title={t('filters.title')} onClose={onClose}>
        <TextLink label={t('filters.reset')} onPress={resetFilters} />
      </SheetHeader>
      <SheetBody>
        <SingleChoice
          label={t('filters.diet')}
          options={DIETS}
          value={choices.diet}
          getLabel={diet => t(`diets.${diet}.name`)}
          onChange={diet => updateChoices({ diet })}
        />
        {isWiderDiet(choices.diet, ownDiet) && (
          <Notice
            message={t('filters.widerDiet', {
              diet: t(`diets.${ownDiet}.name`).toLowerCase(),
            })}
          />
        )}
        <TimeSlider
          maxMinutes={choices.maxMinutes}
          onChange={maxMinutes => updateChoices({ maxMinutes })}
        />
        <IngredientChips
          label={t('filters.leaveOut')}
          ids={choices.excluded}
          lockedIds={profileExclusions}
          onPendingChange={setHasPendingFood}
          onChange={excluded => updateChoices({ excluded })}
        />
        <RangeFields inputs={range} />
      </SheetBody>
      <ActionBar>
        <ConfirmExclusionsButton
          hasPendingFood={hasPendingFood}
          label={joinParts([
            t('filters.apply'),
            !isValid && t('filters.checkLimits'),
            isValid &&
              count !== undefined &&
              t('discover.recipeCount', { count }),
          ])}
          disabled={!isValid}
          onPress={commitFilters}
        />
      </ActionBar>
    </>
  );
}

export function FilterSheet(props: FilterSheetProps) {
  const { t } = useTranslation();
  return (
    <TallSheet title={t('filters.title')} onClose={props.onClose}>
      <FilterForm {...props} />
    </TallSheet>
  );
}
