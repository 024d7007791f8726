import { useTranslation } from 'react-i18next';
import type { RecipeFacts } from '@domain/recipes/types';
import { Badge } from '@/components/ui';

/** An unverified recipe is never labelled vegan or vegetarian. */
export function DietBadge({
  recipe,
}: {
  recipe: Pick<RecipeFacts, 'diet' | 'dietVerified'>;
}) {
  const { t } = useTranslation();
  if (recipe.diet === 'flexitarian') {
    return <Badge label={t('diets.flexitarian.name')} />;
  }
  return recipe.dietVerified ? (
    <Badge tone="brand" label={t(`diets.${recipe.diet}.name`)} />
  ) : (
    <Badge tone="notice" label={t('recipe.dietUnchecked')} />
  );
}
