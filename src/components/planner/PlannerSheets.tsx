import { useAtom } from 'jotai';
import { FilterSheet } from '@/components/filters/FilterSheet';
import type { FillActions } from '@/hooks/useFillMenu';
import { openSlotAtom, planSheetAtom } from '@/store/atoms/planner';
import { PlanMenu } from './PlanMenu';
import { PlanOptionsSheet } from './PlanOptionsSheet';
import { SlotSheet } from './SlotSheet';

export function PlannerSheets(
  actions: FillActions & { onCopyLastWeek: () => void },
) {
  const [sheet, setSheet] = useAtom(planSheetAtom);
  const [openSlot, setOpenSlot] = useAtom(openSlotAtom);
  const dismissSheet = () => setSheet(null);
  const openOptions = () => setSheet('options');
  return (
    <>
      {sheet === 'menu' && (
        <PlanMenu
          {...actions}
          onOpenOptions={openOptions}
          onClose={dismissSheet}
        />
      )}
      {sheet === 'options' && (
        <PlanOptionsSheet
          onOpenFilters={() => setSheet('filters')}
          onGenerate={() => actions.onFill({ kind: 'personal' })}
          onClose={dismissSheet}
        />
      )}
      {sheet === 'filters' && (
        <FilterSheet onApply={openOptions} onClose={dismissSheet} />
      )}
      {openSlot && (
        <SlotSheet address={openSlot} onClose={() => setOpenSlot(null)} />
      )}
    </>
  );
}
