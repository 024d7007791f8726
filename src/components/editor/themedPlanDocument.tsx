import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_PREFERENCES } from '@domain/account/types';
import {
  themedPlanDraftSchema,
  type ThemedPlanDraft,
} from '@domain/editor/schemas';
import { resolveMeals } from '@domain/plans/plannedMeals';
import {
  createSlotEdit,
  listExchangeEdits,
  type SlotEdit,
} from '@domain/plans/slotEdits';
import { findAtSlot, WEEK_SLOTS } from '@domain/plans/slots';
import type { SlotAddress, TemplateEntry } from '@domain/plans/types';
import { ErrorNotice, Notice } from '@/components/feedback';
import { FormField, MultilineField } from '@/components/forms';
import { ThemedWeek } from '@/components/planner/ThemedWeek';
import { WeekView } from '@/components/planner/WeekView';
import { useRecipesById } from '@/hooks/useRecipesById';
import { useFieldBinding } from '@/hooks/useSchemaForm';
import { formatSlot } from '@/i18n/formatDate';
import type { DocumentForm, FieldsProps } from './documentForm';
import { TemplateSlotSheet } from './TemplateSlotSheet';

const ENTRY_DEFAULTS = {
  servings: DEFAULT_PREFERENCES.householdSize,
  locked: false,
  replaced: false,
};

function useTemplateMeals(template: TemplateEntry[]) {
  const { recipesById, error, refetch } = useRecipesById(
    template.map(({ recipeId }) => recipeId),
  );
  const entries = template.map(entry => ({ ...entry, ...ENTRY_DEFAULTS }));
  return {
    entries,
    meals: resolveMeals(entries, recipesById, []).meals,
    error,
    refetch,
  };
}

function Fields({ control, children }: FieldsProps<ThemedPlanDraft>) {
  const { t } = useTranslation();
  const template = useFieldBinding(control, 'entries');
  const { entries, meals, error, refetch } = useTemplateMeals(template.value);
  const [openAddress, setOpenAddress] = useState<SlotAddress | null>(null);

  function applyEdits(edits: SlotEdit[]) {
    setOpenAddress(null);
    template.onChange(
      WEEK_SLOTS.flatMap(address => {
        const recipeId = findAtSlot([...edits, ...entries], address)?.recipeId;
        return recipeId ? { ...address, recipeId } : [];
      }),
    );
  }

  function moveMeal(source: SlotAddress, target: SlotAddress) {
    applyEdits(listExchangeEdits(entries, source, target));
  }

  return (
    <>
      <WeekView meals={meals} onPressSlot={setOpenAddress} onMove={moveMeal}>
        {children}
        {meals
          .filter(({ recipe }) => recipe.status !== 'published')
          .map(meal => (
            <Notice
              key={formatSlot(meal)}
              message={t('editor.archivedMeal', {
                slot: formatSlot(meal),
                title: meal.recipe.title,
              })}
            />
          ))}
        <FormField
          control={control}
          name="title"
          label={t('recipeForm.title')}
        />
        <MultilineField
          control={control}
          name="description"
          label={t('recipeForm.description')}
        />
        <ErrorNotice error={error} onRetry={refetch} />
      </WeekView>
      {openAddress && (
        <TemplateSlotSheet
          address={openAddress}
          meals={meals}
          onAssign={recipeId =>
            applyEdits([createSlotEdit(openAddress, { recipeId })])
          }
          onMove={moveMeal}
          onClose={() => setOpenAddress(null)}
        />
      )}
    </>
  );
}

function Preview({ draft }: { draft: ThemedPlanDraft }) {
  return (
    <ThemedWeek
      title={draft.title}
      description={draft.description}
      meals={useTemplateMeals(draft.entries).meals}
    />
  );
}

export const themedPlanDocument: DocumentForm<
  ThemedPlanDraft,
  ThemedPlanDraft
> = {
  schema: themedPlanDraftSchema,
  titleKey: 'title',
  toValues: draft =>
    themedPlanDraftSchema.cast(draft ?? { title: '' }, { stripUnknown: true }),
  toDraft: values => themedPlanDraftSchema.cast(values),
  Fields,
  Preview,
};
