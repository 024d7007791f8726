import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildSteps } from '@domain/parsing/buildSteps';
import { splitStepBlock } from '@domain/parsing/pastedText';
import { listStepTimers } from '@domain/parsing/stepTimer';
import { MEAL_SLOTS, SEASONS } from '@domain/recipes/tags';
import {
  FormField,
  MultilineField,
  MultipleChoice,
  WordListField,
} from '@/components/forms';
import { Cell, StackingRow } from '@/components/layout';
import { useFieldBinding, type FormControl } from '@/hooks/useSchemaForm';
import { joinParts } from '@/i18n/formatText';
import type { RecipeFormValues } from '@/types/recipeForm';
import { EstimatePanel } from './EstimatePanel';
import { PhotoField } from './PhotoField';

const CHIP_TAGS = [...MEAL_SLOTS, ...SEASONS];

interface RecipeFieldsProps {
  control: FormControl<RecipeFormValues>;
  isCatalogue?: boolean;
}

function StepsField({ control }: RecipeFieldsProps) {
  const { t } = useTranslation();
  const steps = buildSteps(
    splitStepBlock(useWatch({ control, name: 'stepsText' })),
    [],
  );
  const timerCount = steps.flatMap(listStepTimers).length;
  const summary = joinParts([
    steps.length > 0 && t('recipeForm.stepCount', { count: steps.length }),
    timerCount > 0 && t('recipeForm.timerCount', { count: timerCount }),
  ]);
  return (
    <MultilineField
      control={control}
      name="stepsText"
      label={t('recipe.tabs.steps')}
      placeholder={t('recipeForm.stepsPlaceholder')}
      hint={summary}
    />
  );
}

/** The one recipe form, for creating, reviewing an import, and the Editor. */
export function RecipeFields({
  control,
  isCatalogue = false,
}: RecipeFieldsProps) {
  const { t } = useTranslation();
  const tags = useFieldBinding(control, 'tags');
  return (
    <>
      <FormField control={control} name="title" label={t('recipeForm.title')} />
      <PhotoField
        isCatalogue={isCatalogue}
        {...useFieldBinding(control, 'imageUrl')}
      />
      <StackingRow gap="md" style={styles.numbers}>
        <Cell>
          <FormField
            control={control}
            name="servings"
            label={t('recipe.servings')}
            inputMode="numeric"
          />
        </Cell>
        <Cell>
          <FormField
            control={control}
            name="prepMinutes"
            label={t('recipeForm.minutes')}
            inputMode="numeric"
          />
        </Cell>
      </StackingRow>
      <MultilineField
        control={control}
        name="linesText"
        label={t('recipe.tabs.ingredients')}
        placeholder={t('recipeForm.linesPlaceholder')}
        autoCapitalize="none"
      />
      <EstimatePanel control={control} />
      <StepsField control={control} />
      <MultilineField
        control={control}
        name="description"
        label={t('recipeForm.description')}
      />
      <MultipleChoice
        label={t('recipeForm.meals')}
        options={MEAL_SLOTS}
        values={tags.value}
        getLabel={slot => t(`meals.${slot}`)}
        onChange={tags.onChange}
      />
      {isCatalogue && (
        <>
          <MultipleChoice
            label={t('recipeForm.seasons')}
            options={SEASONS}
            values={tags.value}
            getLabel={season => t(`seasons.${season}`)}
            onChange={tags.onChange}
          />
          <WordListField
            label={t('recipeForm.tags')}
            placeholder={t('recipeForm.tagsPlaceholder')}
            hiddenWords={CHIP_TAGS}
            {...tags}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { alignItems: 'stretch' },
});
