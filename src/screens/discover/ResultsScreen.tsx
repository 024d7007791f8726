import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchFilters } from '@domain/recipes/filters';
import { FilterChips } from '@/components/discover/FilterChips';
import { applyPreset } from '@/components/discover/presets';
import { SearchResults } from '@/components/discover/SearchResults';
import { FilterSheet } from '@/components/filters/FilterSheet';
import { BackHeader, Screen, ScrollRow } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { appliedFiltersAtom } from '@/store/atoms/filters';
import { todayAtom } from '@/store/atoms/weeks';
import type { DiscoverRoutes, ScreenProps } from '@/types/navigation';

export function ResultsScreen({
  route,
}: ScreenProps<DiscoverRoutes, 'Results'>) {
  const { t } = useTranslation();
  const today = useAtomValue(todayAtom);
  const appliedFilters = useAtomValue(appliedFiltersAtom);
  const [isFiltering, setIsFiltering] = useState(false);
  const preset = route.params?.preset;
  const toSearch = (filters: SearchFilters) =>
    applyPreset(preset, filters, today);
  const openFilters = () => setIsFiltering(true);

  return (
    <Screen>
      <BackHeader
        title={
          preset ? t(`discover.presets.${preset}`) : t('discover.results')
        }>
        <IconButton
          icon="sliders"
          label={t('filters.title')}
          onPress={openFilters}
        />
      </BackHeader>
      <SearchResults parameters={toSearch(appliedFilters)}>
        <ScrollRow>
          <FilterChips onPress={openFilters} />
        </ScrollRow>
      </SearchResults>
      {isFiltering && (
        <FilterSheet
          toSearch={toSearch}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
