import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_INDEXES, findAtSlot, isSameSlot } from '@domain/plans/slots';
import type { Meal, SlotAddress } from '@domain/plans/types';
import { MEAL_SLOTS } from '@domain/recipes/tags';
import { SingleChoice } from '@/components/forms';
import { Sheet } from '@/components/sheets';
import { Button, Caption } from '@/components/ui';
import { formatSlot, formatWeekday } from '@/i18n/formatDate';

interface MoveSheetProps {
  source: SlotAddress;
  meals: Meal[];
  onMove: (source: SlotAddress, target: SlotAddress) => void;
  onClose: () => void;
}

/** Does by tapping what dragging does. */
export function MoveSheet({ source, meals, onMove, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const [target, setTarget] = useState(source);
  const isUnmoved = isSameSlot(source, target);
  const title = isUnmoved ? undefined : findAtSlot(meals, target)?.recipe.title;
  return (
    <Sheet title={t('planner.moveTitle')} onClose={onClose}>
      <SingleChoice
        label={t('planner.day')}
        options={DAY_INDEXES}
        value={target.day}
        getLabel={day => formatWeekday(day, 'short')}
        onChange={day => setTarget({ ...target, day })}
      />
      <SingleChoice
        label={t('planner.meal')}
        options={MEAL_SLOTS}
        value={target.slot}
        getLabel={slot => t(`meals.${slot}`)}
        onChange={slot => setTarget({ ...target, slot })}
      />
      <Caption numberOfLines={1}>
        {title ? t('planner.exchangesWith', { title }) : ' '}
      </Caption>
      <Button
        label={t('planner.moveTo', { slot: formatSlot(target) })}
        disabled={isUnmoved}
        onPress={() => {
          onClose();
          onMove(source, target);
        }}
      />
    </Sheet>
  );
}
