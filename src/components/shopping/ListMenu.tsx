import { useAtom, useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { getItemWeekStart } from '@domain/shopping/deriveItems';
import { ToggleRow } from '@/components/forms';
import { ActionSheet } from '@/components/sheets';
import { formatWeekday } from '@/i18n/formatDate';
import { recordAtoms } from '@/store/atoms/localCopy';
import { listStartAtom } from '@/store/atoms/settings';
import { firstListedDayAtom } from '@/store/atoms/shopping';
import {
  selectedWeekAtom,
  todayIndexAtom,
  weekOffsetAtom,
} from '@/store/atoms/weeks';
import { enqueueEdits } from '@/sync/changeQueue';

export function ListMenu({
  onOrderAisles,
  onClose,
}: {
  onOrderAisles: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const store = useStore();
  const weekStart = useAtomValue(selectedWeekAtom);
  const [weekOffset, setWeekOffset] = useAtom(weekOffsetAtom);
  const todayIndex = useAtomValue(todayIndexAtom);
  const firstDay = useAtomValue(firstListedDayAtom);
  const restorations = [...useAtomValue(recordAtoms.items).values()]
    .filter(({ id, removed }) => removed && getItemWeekStart(id) === weekStart)
    .map(record => ({ ...record, removed: false }));
  return (
    <ActionSheet
      title={t('shopping.menuTitle')}
      onClose={onClose}
      actions={[
        weekOffset !== 0 && {
          icon: 'calendar',
          label: t('shopping.showThisWeek'),
          onPress: () => setWeekOffset(0),
        },
        weekOffset !== 1 && {
          icon: 'calendar',
          label: t('shopping.showNextWeek'),
          onPress: () => setWeekOffset(1),
        },
        restorations.length > 0 && {
          icon: 'rotate-ccw',
          label: t('shopping.restore'),
          onPress: () => enqueueEdits(store, 'items', restorations),
        },
        {
          icon: 'list',
          label: t('shopping.orderAisles'),
          onPress: onOrderAisles,
        },
      ]}>
      {weekOffset === 0 && todayIndex > 0 && (
        <ToggleRow
          label={t('shopping.skipPast', {
            day: formatWeekday(firstDay || todayIndex),
          })}
          detail={t('shopping.skipPastDetail')}
          value={firstDay > 0}
          onChange={isOn =>
            store.set(
              listStartAtom,
              isOn ? { weekStart, day: todayIndex } : null,
            )
          }
        />
      )}
    </ActionSheet>
  );
}
