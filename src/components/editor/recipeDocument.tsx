import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { RecipeDraft } from '@domain/recipes/schemas';
import { QueryView } from '@/components/feedback';
import { ScrollBody } from '@/components/layout';
import { RecipeContent } from '@/components/recipe/RecipeContent';
import {
  recipeFormSchema,
  toRecipeDraft,
  toRecipeFormValues,
} from '@/components/recipeForm/formValues';
import { RecipeFields } from '@/components/recipeForm/RecipeFields';
import { Picture } from '@/components/ui';
import { useDraftPreview } from '@/hooks/useEditorQueries';
import { radius } from '@/theme';
import type { RecipeFormValues } from '@/types/recipeForm';
import type { DocumentForm, FieldsProps } from './documentForm';

function Fields({ control, children }: FieldsProps<RecipeFormValues>) {
  return (
    <ScrollBody>
      {children}
      <RecipeFields isCatalogue control={control} />
    </ScrollBody>
  );
}

function Preview({ draft }: { draft: RecipeDraft }) {
  const [servings, setServings] = useState(draft.servings);
  return (
    <QueryView query={useDraftPreview(draft)}>
      {recipe => (
        <ScrollBody>
          <Picture path={recipe.imageUrl} style={styles.picture} />
          <RecipeContent
            recipe={recipe}
            servings={servings}
            onServingsChange={setServings}
          />
        </ScrollBody>
      )}
    </QueryView>
  );
}

export const recipeDocument: DocumentForm<RecipeDraft, RecipeFormValues> = {
  schema: recipeFormSchema,
  titleKey: 'title',
  toValues: toRecipeFormValues,
  toDraft: toRecipeDraft,
  Fields,
  Preview,
};

const styles = StyleSheet.create({
  picture: { height: 240, borderRadius: radius.card },
});
