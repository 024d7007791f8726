import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FilterChips } from '@/components/discover/FilterChips';
import { NextMealCard } from '@/components/discover/NextMealCard';
import { CHIP_PRESETS, type PresetName } from '@/components/discover/presets';
import { Rails } from '@/components/discover/Rails';
import { SearchResults } from '@/components/discover/SearchResults';
import { FilterSheet } from '@/components/filters/FilterSheet';
import { SearchField } from '@/components/forms';
import { Column, Screen, ScrollRow, TabHeader } from '@/components/layout';
import { Chip, IconButton, LinkCard } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useSearchText } from '@/hooks/useSearchText';
import type { SearchParameters } from '@/services/recipesApi';
import { appliedFiltersAtom } from '@/store/atoms/filters';
import { spacing } from '@/theme';
import type { DiscoverRoutes, ScreenProps } from '@/types/navigation';

function TextSearch({
  parameters,
  onLeave,
}: {
  parameters: SearchParameters;
  onLeave: () => void;
}) {
  useBackButton(onLeave, useIsFocused());
  return <SearchResults parameters={parameters} />;
}

export function DiscoverScreen({
  navigation,
}: ScreenProps<DiscoverRoutes, 'Discover'>) {
  const { t } = useTranslation();
  const filters = useAtomValue(appliedFiltersAtom);
  const [isFiltering, setIsFiltering] = useState(false);
  const { q, fieldProps } = useSearchText();
  const openFilters = () => setIsFiltering(true);
  const openArticles = () => navigation.navigate('Articles');
  const openPreset = (preset: PresetName) =>
    navigation.navigate('Results', { preset });

  return (
    <Screen>
      <TabHeader title={t('common.appName')} color="brand">
        <IconButton
          icon="book-open"
          label={t('articles.title')}
          onPress={openArticles}
        />
      </TabHeader>
      <Column gap="md" style={styles.controls}>
        <Column inset>
          <SearchField label={t('discover.search')} {...fieldProps} />
        </Column>
        <ScrollRow>
          <Chip
            icon="sliders"
            label={t('filters.title')}
            onPress={openFilters}
          />
          <FilterChips onPress={openFilters} />
          {q === '' &&
            CHIP_PRESETS.map(preset => (
              <Chip
                key={preset}
                label={t(`discover.presets.${preset}`)}
                onPress={() => openPreset(preset)}
              />
            ))}
        </ScrollRow>
      </Column>
      {q === '' ? (
        <ScrollView
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.feed}>
          <NextMealCard />
          <Rails onSeeAll={openPreset} onOpenFilters={openFilters} />
          <Column inset>
            <LinkCard
              icon="book-open"
              tone="quiet"
              title={t('discover.articlesTitle')}
              detail={t('discover.articlesDetail')}
              onPress={openArticles}
            />
          </Column>
        </ScrollView>
      ) : (
        <TextSearch
          parameters={{ ...filters, q }}
          onLeave={() => fieldProps.onChangeText('')}
        />
      )}
      {isFiltering && (
        <FilterSheet
          toSearch={draft => ({ ...draft, q: q || undefined })}
          onApply={() => q === '' && navigation.navigate('Results')}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.md },
  feed: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
});
