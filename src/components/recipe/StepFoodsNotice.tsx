import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { expandLinks } from '@domain/ingredients/links';
import { deriveDiet, isWiderDiet } from '@domain/recipes/diet';
import type { Recipe } from '@domain/recipes/types';
import { Notice } from '@/components/feedback';
import { useExcludedNames } from '@/hooks/useExcludedNames';
import { useNamedFoods } from '@/hooks/useNamedFoods';
import { dietAtom } from '@/store/atoms/account';
import { ingredientTableAtom } from '@/store/atoms/ingredients';

/** Diet and allergens come from the lines, so this warns of a food that only a step adds. */
export function StepFoodsNotice({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const table = useAtomValue(ingredientTableAtom);
  const diet = useAtomValue(dietAtom);
  const ids = useNamedFoods(
    useCallback(matcher => matcher.listStepOnlyIds(recipe), [recipe]),
  );
  const excludedNames = useExcludedNames()(ids);
  const unsuitableNames = ids
    .flatMap(id => table.get(id) ?? [])
    .filter(({ id }) => {
      const foods = expandLinks([id], table).flatMap(
        linkedId => table.get(linkedId) ?? [],
      );
      return isWiderDiet(deriveDiet(foods), diet);
    })
    .map(({ name }) => name)
    .join(', ');

  return (
    <>
      {excludedNames !== '' && (
        <Notice
          tone="error"
          icon="alert-triangle"
          message={t('recipe.excludedInSteps', { name: excludedNames })}
        />
      )}
      {unsuitableNames !== '' && !isWiderDiet(recipe.diet, diet) && (
        <Notice
          message={t('recipe.unsuitableInSteps', { name: unsuitableNames })}
        />
      )}
    </>
  );
}
