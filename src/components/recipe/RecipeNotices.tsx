import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { findExcludedId } from '@domain/recipes/filters';
import type { IngredientLine, RecipeFacts } from '@domain/recipes/types';
import { Notice } from '@/components/feedback';
import { Card } from '@/components/layout';
import { AppText, Caption } from '@/components/ui';
import { useIngredientName } from '@/hooks/useIngredientName';
import { excludedIdsAtom } from '@/store/atoms/account';

/** Warns of an excluded ingredient, an unchecked line and incomplete nutrients. */
export function RecipeNotices({
  recipe,
}: {
  recipe: RecipeFacts & { ingredients: IngredientLine[] };
}) {
  const { t } = useTranslation();
  const getName = useIngredientName();
  const excludedNames = useAtomValue(excludedIdsAtom)
    .filter(id => findExcludedId(recipe, [id]))
    .map(getName);
  const uncheckedLines = recipe.ingredients
    .filter(line => line.ingredientId === null)
    .map(line => `“${line.text}”`);
  return (
    <>
      {excludedNames.length > 0 && (
        <Notice
          tone="error"
          icon="alert-triangle"
          message={t('recipe.containsExcluded', {
            name: excludedNames.join(', '),
          })}
        />
      )}
      {!recipe.dietVerified && (
        <Notice
          icon="help-circle"
          message={t('recipe.uncheckedLines', {
            lines: uncheckedLines.join(', '),
          })}
        />
      )}
      {recipe.nutrientsIncomplete && (
        <Notice message={t('recipe.incompleteDetail')} />
      )}
    </>
  );
}

export function AllergenSummary({ facts }: { facts: RecipeFacts }) {
  const { t } = useTranslation();
  const names = facts.allergens.map(useIngredientName()).join(', ');
  return (
    <Card isFilled>
      <AppText variant="label">
        {names ? t('recipe.allergens', { names }) : t('recipe.noAllergens')}
      </AppText>
      <Caption>{t('recipe.checkLabels')}</Caption>
    </Card>
  );
}
