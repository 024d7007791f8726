import { useDeferredValue, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RecipeSummary } from '@domain/recipes/types';
import { QueryView } from '@/components/feedback';
import { SearchField } from '@/components/forms';
import { Column } from '@/components/layout';
import { SheetBody, SheetHeader, TallSheet } from '@/components/sheets';
import { AppText, Button } from '@/components/ui';
import { useRecipeSearch, type SearchScope } from '@/hooks/useRecipeSearch';
import { useSearchText } from '@/hooks/useSearchText';
import type { SearchParameters } from '@/services/recipesApi';
import { RecipeOption } from './RecipeOption';

const VISIBLE_ROW_COUNT = 7;

interface RecipeOptionsProps<Option> {
  recipes: Option[];
  emptyMessage: string;
  onChoose: (recipe: Option) => void;
}

export function RecipeOptions<Option extends RecipeSummary>({
  recipes,
  emptyMessage,
  onChoose,
}: RecipeOptionsProps<Option>) {
  const { t } = useTranslation();
  // The rows below the screen's edge render after the visible ones have been drawn.
  const rowCount = useDeferredValue(recipes.length, VISIBLE_ROW_COUNT);
  if (recipes.length === 0) {
    return <AppText color="quietText">{emptyMessage}</AppText>;
  }
  return (
    <View role="group" aria-label={t('editor.kinds.recipes.tab')}>
      {recipes.slice(0, rowCount).map(recipe => (
        <RecipeOption
          key={recipe.id}
          recipe={recipe}
          onChoose={() => onChoose(recipe)}
        />
      ))}
    </View>
  );
}

interface RecipeChooserProps {
  title: string;
  parameters?: SearchParameters;
  scope?: SearchScope;
  /** Narrows the list until a search is typed. */
  initialTag?: string;
  onChoose: (recipe: RecipeSummary) => void;
  onClose: () => void;
}

function SearchOptions({
  parameters = {},
  scope,
  onChoose,
}: Pick<RecipeChooserProps, 'parameters' | 'scope' | 'onChoose'>) {
  const { t } = useTranslation();
  const query = useRecipeSearch(parameters, scope);
  return (
    <QueryView query={query}>
      {({ items, total }) => (
        <>
          <RecipeOptions
            recipes={items}
            emptyMessage={t('discover.tryOther')}
            onChoose={onChoose}
          />
          {items.length < total && (
            <Button
              variant="plain"
              label={t('common.showMore')}
              isBusy={query.isFetching}
              onPress={query.listProps.onEndReached}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function ChooserContent({
  title,
  parameters,
  initialTag,
  scope,
  onChoose,
  onClose,
  children,
}: PropsWithChildren<RecipeChooserProps>) {
  const { t } = useTranslation();
  const { q, fieldProps } = useSearchText();
  return (
    <>
      <SheetHeader title={title} onClose={onClose} />
      <Column inset>
        <SearchField label={t('planner.searchRecipes')} {...fieldProps} />
      </Column>
      <SheetBody>
        {q === '' && children ? (
          children
        ) : (
          <SearchOptions
            scope={scope}
            parameters={{
              ...parameters,
              q,
              tag: q === '' ? initialTag : undefined,
            }}
            onChoose={onChoose}
          />
        )}
      </SheetBody>
    </>
  );
}

/** A sheet that searches the catalogue. `children` show until a search is typed. */
export function RecipeChooser(props: PropsWithChildren<RecipeChooserProps>) {
  return (
    <TallSheet title={props.title} onClose={props.onClose}>
      <ChooserContent {...props} />
    </TallSheet>
  );
}
