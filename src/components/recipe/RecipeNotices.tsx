import { useTranslation } from 'react-i18next';
import type { IngredientLine, RecipeFacts } from '@domain/recipes/types';
import { Notice } from '@/components/feedback';
import { Card } from '@/components/layout';
import { AppText, Caption } from '@/components/ui';
import { useExcludedNames } from '@/hooks/useExcludedNames';
import { useIngredientName } from '@/hooks/useIngredientName';

export function ExclusionNotice({ facts }: { facts: RecipeFacts }) {
  const { t } = useTranslation();
  const name = useExcludedNames()(facts.containedIds);
  return name ? (
    <Notice
      tone="error"
      icon="alert-triangle"
      message={t('recipe.containsExcluded', { name })}
    />
  ) : null;
}

/** Warns of an unchecked line and incomplete nutrients. */
export function RecipeNotices({
  recipe,
}: {
  recipe: RecipeFacts & { ingredients: IngredientLine[] };
}) {
  const { t } = useTranslation();

  const uncheckedLines = recipe.ingredients
    .filter(line => line.ingredientId === null)
    .map(line => `“${line.text}”`);
  return (
    <>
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
