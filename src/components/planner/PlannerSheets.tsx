import { useAtom } from 'jotai';
import { FilterSheet } from '@/components/filters/FilterSheet';
import { openSlotAtom, planSheetAtom } from '@/store/atoms/planner';
import { PlanMenu, type FillActions } from './PlanMenu';
import { PlanOptionsSheet } from './PlanOptionsSheet';
import { SlotSheet } from './SlotSheet';

export function PlannerSheets(
  actions: FillActions & { onCopyLastWeek: () => void },
) {
  const [sheet, setSheet] = useAtom(planSheetAtom);
  const [openSlot, setOpenSlot] = useAtom(openSlotAtom);
  const closeSheet = () => setSheet(null);
  const openOptions = () => setSheet('options');
  return (
    <>
      {sheet === 'menu' && (
        <PlanMenu
          {...actions}
          onOpenOptions={openOptions}
          onClose={closeSheet}
        />
      )}
      {sheet === 'options' && (
        <PlanOptionsSheet
          onOpenFilters={() => setSheet('filters')}
          onGenerate={() => actions.onFill({ kind: 'personal' })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'filters' && (
        <FilterSheet onApply={openOptions} onClose={closeSheet} />
      )}
      {openSlot && (
        <SlotSheet address={openSlot} onClose={() => setOpenSlot(null)} />
      )}
    </>
  );
}
