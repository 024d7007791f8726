import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listUnique, toggleItem } from '@domain/collections';
import { articleDraftSchema, type ArticleDraft } from '@domain/editor/schemas';
import { ArticleBody } from '@/components/articles/ArticleBody';
import { ErrorNotice } from '@/components/feedback';
import { FormField, MultilineField, WordListField } from '@/components/forms';
import { Column, ScrollBody } from '@/components/layout';
import { RecipeChooser } from '@/components/recipe/RecipeChooser';
import { RecipeRow } from '@/components/recipe/RecipeRow';
import { AppText, Button, Icon } from '@/components/ui';
import { useRecipesById } from '@/hooks/useRecipesById';
import { useFieldBinding } from '@/hooks/useSchemaForm';
import type { DocumentForm, FieldsProps } from './documentForm';

function LinkedRecipesField({
  value,
  onChange,
}: {
  value: string[];
  onChange: (ids: string[]) => void;
}) {
  const { t } = useTranslation();
  const { recipesById, error, refetch } = useRecipesById(value);
  const [isChoosing, setIsChoosing] = useState(false);
  const linkLabel = t('editor.linkRecipe');
  return (
    <Column gap="sm">
      <AppText variant="label">{t('editor.linkedRecipes')}</AppText>
      <ErrorNotice error={error} onRetry={refetch} />
      {value
        .flatMap(id => recipesById.get(id) ?? [])
        .map(recipe => (
          <RecipeRow
            key={recipe.id}
            recipe={recipe}
            detail={t(`editor.statuses.${recipe.status}`)}
            aria-label={t('common.removeNamed', { name: recipe.title })}
            accessory={<Icon name="x" color="quietText" />}
            onPress={() => onChange(toggleItem(value, recipe.id))}
          />
        ))}
      <Button
        variant="outline"
        icon="plus"
        label={linkLabel}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <RecipeChooser
          title={linkLabel}
          scope="editor"
          onChoose={({ id }) => {
            onChange(listUnique([...value, id]));
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Column>
  );
}

function Fields({ control, children }: FieldsProps<ArticleDraft>) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      {children}
      <FormField control={control} name="title" label={t('recipeForm.title')} />
      <MultilineField
        control={control}
        name="summary"
        label={t('editor.summary')}
      />
      <WordListField
        label={t('recipeForm.tags')}
        placeholder={t('editor.articleTagsPlaceholder')}
        {...useFieldBinding(control, 'tags')}
      />
      <LinkedRecipesField {...useFieldBinding(control, 'linkedRecipeIds')} />
      <MultilineField
        control={control}
        name="body"
        label={t('editor.body')}
        hint={t('editor.markdownHint')}
      />
    </ScrollBody>
  );
}

function Preview({ draft }: { draft: ArticleDraft }) {
  const { recipesById } = useRecipesById(draft.linkedRecipeIds);
  const linkedRecipes = draft.linkedRecipeIds
    .flatMap(id => recipesById.get(id) ?? [])
    .filter(({ status }) => status === 'published');
  return (
    <ScrollBody tabIndex={0}>
      <ArticleBody article={{ ...draft, linkedRecipes }} />
    </ScrollBody>
  );
}

export const articleDocument: DocumentForm<ArticleDraft, ArticleDraft> = {
  schema: articleDraftSchema,
  titleKey: 'title',
  toValues: draft =>
    articleDraftSchema.cast(draft ?? { title: '' }, { stripUnknown: true }),
  toDraft: values => articleDraftSchema.cast(values),
  Fields,
  Preview,
};
