import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SERVINGS, scaleLines } from '@domain/recipes/scaling';
import type { Recipe } from '@domain/recipes/types';
import { ServingsStepper } from '@/components/forms';
import { Column } from '@/components/layout';
import { AppText, Heading, SegmentTabs } from '@/components/ui';
import { LineList } from './LineList';
import { MacroRings } from './MacroRings';
import { NutrientTable } from './NutrientTable';
import { RecipeBadges } from './RecipeBadges';
import {
  AllergenSummary,
  ExclusionNotice,
  RecipeNotices,
} from './RecipeNotices';
import { StepFoodsNotice } from './StepFoodsNotice';
import { StepList } from './StepList';

const TABS = ['ingredients', 'steps', 'nutrients'] as const;

interface RecipeContentProps {
  recipe: Recipe;
  servings: number;
  onServingsChange: (servings: number) => void;
}

/** Everything below the picture. The Editor's preview shows it too. */
export function RecipeContent({
  recipe,
  servings,
  onServingsChange,
}: RecipeContentProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('ingredients');
  return (
    <Column gap="md">
      <Column gap="sm">
        <Heading variant="title">{recipe.title}</Heading>
        <RecipeBadges recipe={recipe} />
        {recipe.description ? (
          <AppText variant="secondary" color="quietText">
            {recipe.description}
          </AppText>
        ) : null}
        <ExclusionNotice facts={recipe} />
        {recipe.source !== 'catalogue' && <StepFoodsNotice recipe={recipe} />}
        <RecipeNotices recipe={recipe} />
      </Column>
      <MacroRings nutrients={recipe.nutrientsPerServing} />
      <SegmentTabs
        options={TABS}
        value={tab}
        getLabel={name => t(`recipe.tabs.${name}`)}
        onChange={setTab}
      />
      {tab === 'ingredients' && (
        <Column gap="sm">
          <ServingsStepper
            label={t('recipe.servings')}
            value={servings}
            max={Math.max(MAX_SERVINGS, recipe.servings)}
            onChange={onServingsChange}
          />
          <LineList lines={scaleLines(recipe, servings)} />
          <AllergenSummary facts={recipe} />
        </Column>
      )}
      {tab === 'steps' &&
        (recipe.steps.length > 0 ? (
          <StepList steps={recipe.steps} />
        ) : (
          <AppText color="quietText">{t('recipe.noSteps')}</AppText>
        ))}
      {tab === 'nutrients' && <NutrientTable facts={recipe} />}
    </Column>
  );
}
