import { useTranslation } from 'react-i18next';
import { QueryView, StateView } from '@/components/feedback';
import { RecipeRail } from '@/components/recipe/RecipeRail';
import { Button } from '@/components/ui';
import { useRails } from '@/hooks/useRails';
import { RAIL_PRESETS, type PresetName } from './presets';

interface RailsProps {
  onSeeAll: (preset: PresetName) => void;
  onOpenFilters: () => void;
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
          RAIL_PRESETS.map(preset => (
            <RecipeRail
              key={preset}
              title={t(`discover.presets.${preset}`)}
              recipes={rails[preset]}
              link={{
                label: t('discover.seeAll'),
                onPress: () => onSeeAll(preset),
              }}
            />
          ))
        )
      }
    </QueryView>
  );
}
