import { useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';
import { ErrorNotice, Notice } from '@/components/feedback';
import {
  ActionBar,
  BackHeader,
  Column,
  Screen,
  ScrollBody,
} from '@/components/layout';
import { ExclusionNotice } from '@/components/recipe/RecipeNotices';
import {
  recipeFormSchema,
  toRecipeDraft,
  toRecipeFormValues,
} from '@/components/recipeForm/formValues';
import { RecipeFields } from '@/components/recipeForm/RecipeFields';
import { Button, IconButton } from '@/components/ui';
import { useEstimate } from '@/hooks/useEstimate';
import { useFeedback } from '@/hooks/useFeedback';
import { useSaveOwnRecipe } from '@/hooks/useOwnRecipes';
import { useSchemaForm, type FormControl } from '@/hooks/useSchemaForm';
import { storedRecipesAtom } from '@/store/atoms/localCopy';
import { recipeDraftsAtom, setRecipeDraftAtom } from '@/store/atoms/settings';
import type { RootRoutes, ScreenProps } from '@/types/navigation';
import type { RecipeFormValues } from '@/types/recipeForm';

function DraftExclusionNotice({
  control,
}: {
  control: FormControl<RecipeFormValues>;
}) {
  const { estimate } = useEstimate(control);
  return estimate ? <ExclusionNotice facts={estimate} /> : null;
}

export function OwnRecipeScreen({
  navigation,
  route,
}: ScreenProps<RootRoutes, 'OwnRecipe'>) {
  const { t } = useTranslation();
  const store = useStore();
  const { offerUndo } = useFeedback();
  const { id, notice } = route.params;
  const [savedRecipe] = useState(() => store.get(storedRecipesAtom).get(id));
  const [initialValues] = useState(
    () => store.get(recipeDraftsAtom)[id] ?? toRecipeFormValues(savedRecipe),
  );
  const { control, getValues, handleSubmit, subscribe } = useSchemaForm<
    RecipeFormValues,
    AnyObjectSchema
  >(recipeFormSchema, initialValues);
  const save = useSaveOwnRecipe(id);

  // Every keystroke is stored, so leaving the screen or the app loses nothing.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          store.set(setRecipeDraftAtom, id, { ...values }),
      }),
    [id, store, subscribe],
  );

  function discardDraft() {
    const values = store.get(recipeDraftsAtom)[id];
    if (values) {
      store.set(setRecipeDraftAtom, id, null);
      offerUndo(t('library.draftDiscarded'), () =>
        store.set(setRecipeDraftAtom, id, values),
      );
    }
    navigation.goBack();
  }

  const showRecipe = () =>
    savedRecipe ? navigation.goBack() : navigation.replace('Recipe', { id });
  const submitForm = handleSubmit(() =>
    save.mutate(toRecipeDraft(getValues()), { onSuccess: showRecipe }),
  );

  return (
    <Screen>
      <BackHeader
        title={savedRecipe ? t('library.edit') : t('library.newRecipe')}>
        <IconButton
          icon="trash-2"
          size={20}
          color="quietText"
          label={t('library.discardDraft')}
          onPress={discardDraft}
        />
      </BackHeader>
      <ScrollBody>
        {notice ? <Notice message={notice} /> : null}
        <RecipeFields control={control} />
      </ScrollBody>
      <ActionBar>
        <Column gap="sm">
          <DraftExclusionNotice control={control} />
          <ErrorNotice error={save.error} />
          <Button
            label={t('library.saveRecipe')}
            isBusy={save.isPending}
            onPress={submitForm}
          />
        </Column>
      </ActionBar>
    </Screen>
  );
}
