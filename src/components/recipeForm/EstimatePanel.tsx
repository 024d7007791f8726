import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/feedback';
import { Column, Row } from '@/components/layout';
import { DietBadge } from '@/components/recipe/DietBadge';
import { MacroRings } from '@/components/recipe/MacroRings';
import {
  AllergenSummary,
  RecipeNotices,
} from '@/components/recipe/RecipeNotices';
import { AppText } from '@/components/ui';
import { useEstimate } from '@/hooks/useEstimate';
import { useFieldBinding, type FormControl } from '@/hooks/useSchemaForm';
import type { RecipeFormValues } from '@/types/recipeForm';
import { LineMatches } from './LineMatches';

export function EstimatePanel({
  control,
}: {
  control: FormControl<RecipeFormValues>;
}) {
  const { t } = useTranslation();
  const { query, estimate, hasServings } = useEstimate(control);
  const corrections = useFieldBinding(control, 'corrections');
  if (!estimate) {
    return (
      <ErrorNotice error={query.error} tone="notice" onRetry={query.refetch} />
    );
  }

  function correctLine(text: string, ingredientId: string | null) {
    const others = corrections.value.filter(
      correction => correction.text !== text,
    );
    corrections.onChange([...others, { text, ingredientId }]);
  }

  return (
    <Column gap="md">
      <LineMatches estimate={estimate} onCorrect={correctLine} />
      <Row wrap spread>
        <AppText variant="label">
          {hasServings
            ? t('recipeForm.estimate')
            : t('recipeForm.estimateWhole')}
        </AppText>
        <DietBadge recipe={estimate} />
      </Row>
      <MacroRings nutrients={estimate.nutrientsPerServing} />
      <RecipeNotices recipe={estimate} />
      <AllergenSummary facts={estimate} />
    </Column>
  );
}
