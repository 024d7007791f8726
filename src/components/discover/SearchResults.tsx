import type { FlashListProps, ListRenderItemInfo } from '@shopify/flash-list';
import { useDeferredValue, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RecipeSummary } from '@domain/recipes/types';
import { AdSlot, isFollowedByAd } from '@/components/ads/AdSlot';
import { Notice, QueryView } from '@/components/feedback';
import { CardList } from '@/components/layout';
import { RecipeListCard } from '@/components/recipe/RecipeListCard';
import { LiveText } from '@/components/ui';
import { useRelaxedSearch } from '@/hooks/useRelaxedSearch';
import type { SearchParameters } from '@/services/recipesApi';
import { spacing } from '@/theme';
import { NoResults } from './NoResults';

const DRAW_DISTANCE = 600;

function renderCard({ item, index }: ListRenderItemInfo<RecipeSummary>) {
  return (
    <>
      <RecipeListCard recipe={item} />
      {isFollowedByAd(index) && <AdSlot style={styles.advertisement} />}
    </>
  );
}

function ResultList(props: Omit<FlashListProps<RecipeSummary>, 'renderItem'>) {
  // The cards beyond the screen's edge render after the visible ones have been drawn.
  const drawDistance = useDeferredValue<number>(DRAW_DISTANCE, 0);
  return (
    <CardList renderItem={renderCard} drawDistance={drawDistance} {...props} />
  );
}

/** `children` stand beside the count. */
export function SearchResults({
  parameters,
  children,
}: PropsWithChildren<{ parameters: SearchParameters }>) {
  const { t } = useTranslation();
  const { query, ignoredFilter, setIgnoredFilter } =
    useRelaxedSearch(parameters);
  const notice = ignoredFilter && (
    <Notice
      message={t(`discover.loosened.${ignoredFilter}`)}
      action={{ label: t('common.undo'), onPress: setIgnoredFilter }}
      style={styles.notice}
    />
  );

  return (
    <QueryView query={query}>
      {({ items, total, relaxations }) => (
        <>
          <View style={styles.summary}>
            <LiveText variant="label">
              {t('discover.recipeCount', { count: total })}
            </LiveText>
            <View style={styles.accessory}>{children}</View>
          </View>

          {total === 0 ? (
            <NoResults relaxations={relaxations} onRelax={setIgnoredFilter} />
          ) : (
            // The key starts each new result at the top.
            <ResultList
              key={`${total}:${items[0]?.id}`}
              data={items}
              ListHeaderComponent={notice}
              {...query.listProps}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingBottom: spacing.xs,
  },
  notice: { marginBottom: spacing.md },
  accessory: { flex: 1 },
  advertisement: { marginTop: spacing.md },
});
