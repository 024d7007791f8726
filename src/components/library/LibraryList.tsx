import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Recipe } from '@domain/recipes/types';
import { compareText } from '@domain/text/foldText';
import { matchesQuery } from '@domain/text/matchesQuery';
import { StateView, SyncNotice } from '@/components/feedback';
import { SearchField } from '@/components/forms';
import { CardList, Column, Row } from '@/components/layout';
import { RecipeListCard } from '@/components/recipe/RecipeListCard';
import { Button, Chip, LinkCard } from '@/components/ui';
import { libraryAtom } from '@/store/atoms/library';
import { recipeDraftsAtom } from '@/store/atoms/settings';
import { spacing } from '@/theme';
import { HiddenRecipes } from './HiddenRecipes';

function getSearchableText({ title, tags, ingredients }: Recipe): string {
  return [title, ...tags, ...ingredients.map(({ name }) => name)].join(' ');
}

function LibraryNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = Object.entries(useAtomValue(recipeDraftsAtom));
  const hasHiddenRecipes = useAtomValue(libraryAtom).hiddenRecipes.length > 0;
  return (
    <Column
      gap="md"
      style={(drafts.length > 0 || hasHiddenRecipes) && styles.notices}>
      {drafts.map(([id, { title }]) => (
        <LinkCard
          key={id}
          icon="edit-3"
          tone="notice"
          title={title.trim() || t('library.untitled')}
          detail={t('library.continueDraft')}
          onPress={() => navigation.navigate('OwnRecipe', { id })}
        />
      ))}
      {hasHiddenRecipes && <HiddenRecipes />}
    </Column>
  );
}

export function LibraryList({ emptyState }: { emptyState: ReactElement }) {
  const { t } = useTranslation();
  const { visibleRecipes } = useAtomValue(libraryAtom);
  const [query, setQuery] = useState('');
  const [isAlphabetical, setIsAlphabetical] = useState(false);
  const recipes = visibleRecipes.filter(
    recipe => query === '' || matchesQuery(getSearchableText(recipe), query),
  );
  if (isAlphabetical) {
    recipes.sort((left, right) => compareText(left.title, right.title));
  }

  const noMatches = (
    <StateView icon="search" title={t('discover.noResults')}>
      <Button
        variant="outline"
        label={t('library.showAll')}
        onPress={() => setQuery('')}
      />
    </StateView>
  );

  return (
    <>
      <Column inset gap="sm" style={styles.controls}>
        <SyncNotice />
        {visibleRecipes.length > 0 && (
          <Row>
            <SearchField
              label={t('library.search')}
              value={query}
              onChangeText={setQuery}
              style={styles.search}
            />
            <Chip
              role="checkbox"
              label={t('library.alphabetical')}
              isSelected={isAlphabetical}
              onPress={() => setIsAlphabetical(!isAlphabetical)}
            />
          </Row>
        )}
      </Column>
      <CardList
        data={recipes}
        renderItem={({ item }) => <RecipeListCard recipe={item} />}
        ListHeaderComponent={LibraryNotices}
        ListEmptyComponent={visibleRecipes.length > 0 ? noMatches : emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.xs },
  search: { flex: 1 },
  notices: { marginBottom: spacing.md },
});
