import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecipeSummary } from '@domain/recipes/types';
import { QueryView, StateView } from '@/components/feedback';
import { RecipeRail } from '@/components/recipe/RecipeRail';
import { Button } from '@/components/ui';
import { useRails, type RailName } from '@/hooks/useRails';
import { RAIL_PRESETS, type PresetName } from './presets';

const VISIBLE_RAIL_COUNT = 2;

interface RailsProps {
  onSeeAll: (preset: PresetName) => void;
  onOpenFilters: () => void;
}

function RailList({
  rails,
  onSeeAll,
}: { rails: Record<RailName, RecipeSummary[]> } & Pick<
  RailsProps,
  'onSeeAll'
>) {
  const { t } = useTranslation();
  // A rail below the screen's edge renders after the visible ones have been drawn.
  const railCount = useDeferredValue<number>(
    RAIL_PRESETS.length,
    VISIBLE_RAIL_COUNT,
  );
  return RAIL_PRESETS.slice(0, railCount).map(preset => (
    <RecipeRail
      key={preset}
      title={t(`discover.presets.${preset}`)}
      recipes={rails[preset]}
      link={{ label: t('discover.seeAll'), onPress: () => onSeeAll(preset) }}
    />
  ));
}

export function Rails({ onSeeAll, onOpenFilters }: RailsProps) {
  const { t } = useTranslation();

  return (
    <QueryView query={useRails()}>
      {rails =>
        rails.new.length === 0 ? (
          <StateView icon="search" title={t('discover.noResults')}>
            <Button
              variant="outline"
              label={t('filters.change')}
              onPress={onOpenFilters}
            />
          </StateView>
        ) : (
          <RailList rails={rails} onSeeAll={onSeeAll} />
        )
      }
    </QueryView>
  );
}
