import { useAtomValue, useStore } from 'jotai';
import { useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IngredientSummary } from '@domain/ingredients/types';
import { matchesQuery } from '@domain/text/matchesQuery';
import { SearchField } from '@/components/forms';
import { Card, Column, ScrollToViewContext } from '@/components/layout';
import { AppText, Caption, Icon, Touchable } from '@/components/ui';
import { capitalizeText } from '@/i18n/formatText';
import {
  ingredientIndexAtom,
  ingredientSearchAtom,
} from '@/store/atoms/ingredients';
import { spacing } from '@/theme';

const SUGGESTION_COUNT = 5;

interface SuggestionsProps {
  query: string;
  onSelect: (ingredient: IngredientSummary) => void;
}

function Suggestions({ query, onSelect }: SuggestionsProps) {
  const { t } = useTranslation();
  const hasIndex = useAtomValue(ingredientIndexAtom) !== null;
  const matches = useAtomValue(ingredientSearchAtom).search(
    query,
    SUGGESTION_COUNT,
  );
  if (matches.length === 0) {
    return (
      <Caption>
        {hasIndex ? t('filters.noIngredient') : t('filters.noIndex')}
      </Caption>
    );
  }
  return (
    <Card style={styles.list}>
      {matches.map(ingredient => {
        const alias =
          !matchesQuery(ingredient.name, query) &&
          ingredient.aliases.find(name => matchesQuery(name, query));
        return (
          <Touchable
            key={ingredient.id}
            onPress={() => onSelect(ingredient)}
            style={styles.suggestion}>
            <Icon name="plus" size={18} color="brand" />
            <Column fill>
              <AppText>{capitalizeText(ingredient.name)}</AppText>
              {alias ? (
                <Caption>{t('filters.alsoCalled', { alias })}</Caption>
              ) : null}
            </Column>
          </Touchable>
        );
      })}
    </Card>
  );
}

interface IngredientAutocompleteProps extends Pick<
  SuggestionsProps,
  'onSelect'
> {
  label: string;
  initialQuery?: string;
  /** Reports whether text is typed that has not become a selection. */
  onPendingChange?: (isPending: boolean) => void;
}

/** Searches the on-device index, so it works offline. */
export function IngredientAutocomplete({
  label,
  initialQuery = '',
  onSelect,
  onPendingChange,
}: IngredientAutocompleteProps) {
  const store = useStore();
  const [query, setQuery] = useState(initialQuery);

  const containerRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  const isPending = query.trim() !== '';

  useEffect(() => {
    onPendingChange?.(isPending);
    return () => onPendingChange?.(false);
  }, [isPending, onPendingChange]);

  function selectIngredient(ingredient: IngredientSummary | undefined) {
    if (ingredient) {
      setQuery('');
      onSelect(ingredient);
    }
  }

  /** The keyboard would cover suggestions below a field near the foot of the screen. */
  function revealSuggestions() {
    if (isPending && containerRef.current) {
      scrollToView?.(containerRef.current);
    }
  }

  return (
    <View
      ref={containerRef}
      onLayout={revealSuggestions}
      style={styles.container}>
      <SearchField
        label={label}
        isFilled={false}
        value={query}
        onChangeText={setQuery}
        enterKeyHint="done"
        onSubmitEditing={() =>
          selectIngredient(store.get(ingredientSearchAtom).findByName(query))
        }
      />
      {isPending && <Suggestions query={query} onSelect={selectIngredient} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  list: { gap: 0, paddingVertical: 0 },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
