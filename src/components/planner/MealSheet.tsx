import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findServingsToCook,
  type PlannedMeal,
} from '@domain/plans/plannedMeals';
import type { SlotAddress } from '@domain/plans/types';
import { Column } from '@/components/layout';
import { Sheet } from '@/components/sheets';
import { MenuRow, type MenuAction } from '@/components/ui';
import { MoveSheet } from './MoveSheet';

interface MealSheetProps {
  meal: PlannedMeal;
  meals: PlannedMeal[];
  /** Replaces this sheet when the user taps Swap. */
  swapSheet: ReactElement;
  extraActions?: MenuAction[];
  onMove: (source: SlotAddress, target: SlotAddress) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** The actions for a meal of a week or a themed plan. `children` stand above them. */
export function MealSheet({
  meal,
  meals,
  swapSheet,
  extraActions = [],
  onMove,
  onRemove,
  onClose,
  children,
}: PropsWithChildren<MealSheetProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [mode, setMode] = useState<'actions' | 'swap' | 'move'>('actions');
  if (mode === 'swap') {
    return swapSheet;
  }
  if (mode === 'move') {
    return (
      <MoveSheet
        source={meal}
        meals={meals}
        onMove={onMove}
        onClose={onClose}
      />
    );
  }

  function openRecipe() {
    navigation.navigate('Recipe', {
      id: meal.recipeId,
      servings: findServingsToCook(meal, meals),
    });
    onClose();
  }

  function removeMeal() {
    onRemove();
    onClose();
  }

  const actions: MenuAction[] = [
    { icon: 'book-open', label: t('planner.openRecipe'), onPress: openRecipe },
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
    ...extraActions,
    {
      icon: 'trash-2',
      label: t('common.remove'),
      isDestructive: true,
      onPress: removeMeal,
    },
  ];
  return (
    <Sheet title={meal.recipe.title} onClose={onClose}>
      <Column>
        {children}
        {actions.map(action => (
          <MenuRow key={action.icon} hasChevron={false} {...action} />
        ))}
      </Column>
    </Sheet>
  );
}
