import { useAtom, useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '@/components/forms';
import { Sheet } from '@/components/sheets';
import { Button, MenuGroup, MenuRow } from '@/components/ui';
import { useFilterLabels } from '@/hooks/useFilterLabels';
import { joinParts } from '@/i18n/formatText';
import { planFiltersAtom } from '@/store/atoms/filters';
import { leftoversAtom } from '@/store/atoms/settings';

interface PlanOptionsSheetProps {
  onOpenFilters: () => void;
  onGenerate: () => void;
  onClose: () => void;
}

export function PlanOptionsSheet({
  onOpenFilters,
  onGenerate,
  onClose,
}: PlanOptionsSheetProps) {
  const { t } = useTranslation();
  const [leftovers, setLeftovers] = useAtom(leftoversAtom);
  const filterLabels = useFilterLabels(useAtomValue(planFiltersAtom));
  return (
    <Sheet title={t('planner.options')} onClose={onClose}>
      <MenuGroup>
        <MenuRow
          icon="sliders"
          label={t('planner.filtersAndGoals')}
          detail={joinParts(filterLabels) || t('common.none')}
          onPress={onOpenFilters}
        />
      </MenuGroup>
      <ToggleRow
        label={t('planner.leftovers')}
        detail={t('planner.leftoversDetail')}
        value={leftovers}
        onChange={setLeftovers}
      />
      <Button
        label={t('planner.generate')}
        onPress={() => {
          onClose();
          onGenerate();
        }}
      />
    </Sheet>
  );
}
