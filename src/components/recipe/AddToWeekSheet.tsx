import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_INDEXES, findAtSlot } from '@domain/plans/slots';
import { getDayDate, shiftWeek } from '@domain/plans/weekDates';
import { MEAL_SLOTS, type MealSlot } from '@domain/recipes/tags';
import type { Recipe } from '@domain/recipes/types';
import { Notice } from '@/components/feedback';
import {
  MultipleChoice,
  ServingsStepper,
  SingleChoice,
} from '@/components/forms';
import { Sheet } from '@/components/sheets';
import { Button, SegmentTabs } from '@/components/ui';
import { useAccessGates } from '@/hooks/useAccessGates';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { formatWeekday } from '@/i18n/formatDate';
import { currentWeekAtom, readWeek } from '@/store/atoms/weeks';

const WEEKS = ['thisWeek', 'nextWeek'] as const;

interface AddToWeekSheetProps {
  recipe: Recipe;
  initialServings: number;
  onClose: () => void;
}

export function AddToWeekSheet({
  recipe,
  initialServings,
  onClose,
}: AddToWeekSheetProps) {
  const { t } = useTranslation();
  const store = useStore();
  const { requireAccount } = useAccessGates();
  const [week, setWeek] = useState<(typeof WEEKS)[number]>('thisWeek');
  const [days, setDays] = useState<number[]>([]);
  const [slot, setSlot] = useState<MealSlot>(
    recipe.tags.includes('breakfast') ? 'breakfast' : 'dinner',
  );
  const [servings, setServings] = useState(initialServings);
  const weekStart = shiftWeek(
    useAtomValue(currentWeekAtom),
    WEEKS.indexOf(week),
  );
  const { assignRecipe } = usePlanEditor(weekStart);
  const addresses = days.map(day => ({ day, slot }));
  const replacedTitles = readWeek(store.get, weekStart)
    .meals.filter(meal => findAtSlot(addresses, meal))
    .map(meal => meal.recipe.title);

  async function addMeals() {
    onClose();
    if (await requireAccount('plan')) {
      const message = t('planner.added', { count: days.length });
      assignRecipe(recipe, addresses, { message, servings });
    }
  }

  return (
    <Sheet title={t('recipe.addToWeek')} onClose={onClose}>
      <SegmentTabs
        options={WEEKS}
        value={week}
        getLabel={name => t(`planner.${name}`)}
        onChange={setWeek}
      />
      <MultipleChoice
        label={t('planner.days')}
        options={DAY_INDEXES}
        values={days}
        getLabel={day =>
          `${formatWeekday(day, 'short')} ${getDayDate(weekStart, day).getDate()}`
        }
        onChange={setDays}
      />
      <SingleChoice
        label={t('planner.meal')}
        options={MEAL_SLOTS}
        value={slot}
        getLabel={name => t(`meals.${name}`)}
        onChange={setSlot}
      />
      <ServingsStepper
        label={t('recipe.servings')}
        value={servings}
        onChange={setServings}
      />
      <Button
        label={
          days.length === 0
            ? t('planner.chooseDay')
            : t(
                replacedTitles.length > 0
                  ? 'planner.addAndReplace'
                  : 'planner.addMeals',
                { count: days.length },
              )
        }
        disabled={days.length === 0}
        onPress={addMeals}
      />
      {replacedTitles.length > 0 && (
        <Notice
          message={t('planner.replaces', { titles: replacedTitles.join(', ') })}
        />
      )}
    </Sheet>
  );
}
