import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import type { RelaxableFilter, Relaxation } from '@domain/recipes/responses';
import { StateView } from '@/components/feedback';
import { Button } from '@/components/ui';
import { joinParts } from '@/i18n/formatText';
import { excludedIdsAtom } from '@/store/atoms/account';
import { appliedFiltersAtom } from '@/store/atoms/filters';

interface NoResultsProps {
  relaxations: Relaxation[];
  onRelax: (filter: RelaxableFilter) => void;
}

export function NoResults({ relaxations, onRelax }: NoResultsProps) {
  const { t } = useTranslation();
  const filters = useAtomValue(appliedFiltersAtom);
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
          label={joinParts([
            t(`discover.loosen.${filter}`),
            t('discover.recipeCount', { count: total }),
          ])}
          onPress={() => onRelax(filter)}
        />
      ))}
    </StateView>
  );
}
