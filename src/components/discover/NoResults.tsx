import { useAtom, useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { removeFilter } from '@domain/recipes/filters';
import type { Relaxation } from '@domain/recipes/responses';
import { StateView } from '@/components/feedback';
import { Button } from '@/components/ui';
import { excludedIdsAtom } from '@/store/atoms/account';
import { appliedFiltersAtom } from '@/store/atoms/filters';

export function NoResults({ relaxations }: { relaxations: Relaxation[] }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useAtom(appliedFiltersAtom);
  const profileExclusions = useAtomValue(excludedIdsAtom);
  // A guest's own exclusions arrive as a filter, but only the profile can remove them.
  const options = relaxations.filter(
    ({ filter }) =>
      filter !== 'excluded' ||
      filters.excluded.length > profileExclusions.length,
  );
  const advice =
    profileExclusions.length > 0
      ? t('discover.tryOtherWithExclusions')
      : t('discover.tryOther');
  return (
    <StateView
      icon="search"
      title={t('discover.noResults')}
      message={options.length > 0 ? t('discover.loosenOne') : advice}>
      {options.map(({ filter, total }) => (
        <Button
          key={filter}
          variant="outline"
          label={`${t(`discover.loosen.${filter}`)} (${total})`}
          onPress={() =>
            setFilters(removeFilter(filters, filter, profileExclusions))
          }
        />
      ))}
    </StateView>
  );
}
