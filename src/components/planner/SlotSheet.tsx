import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findServingsToCook } from '@domain/plans/plannedMeals';
import { createSlotEdit } from '@domain/plans/slotEdits';
import { findAtSlot } from '@domain/plans/slots';
import type { PlanEntry, SlotAddress } from '@domain/plans/types';
import { ServingsStepper } from '@/components/forms';
import { Column } from '@/components/layout';
import { Sheet } from '@/components/sheets';
import { MenuRow, type MenuItem } from '@/components/ui';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { selectedWeekPlanAtom } from '@/store/atoms/weeks';
import { MoveSheet } from './MoveSheet';
import { SwapSheet } from './SwapSheet';

/** The actions for a planned meal. An open slot goes straight to choosing a recipe. */
export function SlotSheet({
  address,
  onClose,
}: {
  address: SlotAddress;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { weekStart, meals } = useAtomValue(selectedWeekPlanAtom);
  const { applyEdits, applyWithUndo, moveMeal } = usePlanEditor(weekStart);
  const [mode, setMode] = useState<'actions' | 'swap' | 'move'>('actions');
  const meal = findAtSlot(meals, address);

  if (!meal || mode === 'swap') {
    return <SwapSheet address={address} onClose={onClose} />;
  }
  if (mode === 'move') {
    return (
      <MoveSheet
        source={address}
        meals={meals}
        onMove={moveMeal}
        onClose={onClose}
      />
    );
  }

  const updateMeal = (changes: Partial<PlanEntry>) =>
    applyEdits([createSlotEdit(address, { ...meal, ...changes })]);
  const closeAfter = (action: () => void) => () => {
    action();
    onClose();
  };
  const actions: MenuItem[] = [
    {
      icon: 'book-open',
      label: t('planner.openRecipe'),
      onPress: closeAfter(() =>
        navigation.navigate('Recipe', {
          id: meal.recipeId,
          servings: findServingsToCook(meal, meals),
        }),
      ),
    },
    {
      icon: 'repeat',
      label: t('planner.swap'),
      onPress: () => setMode('swap'),
    },
    {
      icon: 'move',
      label: t('planner.move'),
      detail: t('planner.moveDetail'),
      onPress: () => setMode('move'),
    },
    {
      icon: meal.locked ? 'unlock' : 'lock',
      label: meal.locked ? t('planner.unlock') : t('planner.lock'),
      detail: t('planner.lockDetail'),
      onPress: closeAfter(() => updateMeal({ locked: !meal.locked })),
    },
    {
      icon: 'trash-2',
      label: t('common.remove'),
      isDestructive: true,
      onPress: closeAfter(() =>
        applyWithUndo([createSlotEdit(address)], t('planner.removed')),
      ),
    },
  ];

  return (
    <Sheet title={meal.recipe.title} onClose={onClose}>
      <Column>
        <ServingsStepper
          label={t('recipe.servings')}
          value={meal.servings}
          onChange={servings => updateMeal({ servings })}
        />
        {actions.map(action => (
          <MenuRow key={action.icon} hasChevron={false} {...action} />
        ))}
      </Column>
    </Sheet>
  );
}
