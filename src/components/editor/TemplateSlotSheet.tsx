import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlannedMeal } from '@domain/plans/plannedMeals';
import { findAtSlot } from '@domain/plans/slots';
import type { SlotAddress } from '@domain/plans/types';
import { Column } from '@/components/layout';
import { MoveSheet } from '@/components/planner/MoveSheet';
import { RecipeChooser } from '@/components/recipe/RecipeChooser';
import { Sheet } from '@/components/sheets';
import { MenuRow } from '@/components/ui';
import { formatSlot } from '@/i18n/formatDate';

interface TemplateSlotSheetProps {
  address: SlotAddress;
  meals: PlannedMeal[];
  /** Without `recipeId`, empties the slot. */
  onAssign: (recipeId?: string) => void;
  onMove: (source: SlotAddress, target: SlotAddress) => void;
  onClose: () => void;
}

/** The actions for one slot of a themed plan. */
export function TemplateSlotSheet({
  address,
  meals,
  onAssign,
  onMove,
  onClose,
}: TemplateSlotSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [mode, setMode] = useState<'actions' | 'swap' | 'move'>('actions');
  const recipe = findAtSlot(meals, address)?.recipe;

  function openRecipe(id: string) {
    onClose();
    navigation.navigate('Recipe', { id });
  }

  if (!recipe || mode === 'swap') {
    return (
      <RecipeChooser
        title={formatSlot(address)}
        parameters={{}}
        initialTag={address.slot}
        onChoose={({ id }) => onAssign(id)}
        onClose={onClose}
      />
    );
  }
  if (mode === 'move') {
    return (
      <MoveSheet
        source={address}
        meals={meals}
        onMove={onMove}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={recipe.title} onClose={onClose}>
      <Column>
        <MenuRow
          icon="book-open"
          label={t('planner.openRecipe')}
          onPress={() => openRecipe(recipe.id)}
        />
        <MenuRow
          icon="repeat"
          label={t('planner.swap')}
          onPress={() => setMode('swap')}
        />
        <MenuRow
          icon="move"
          label={t('planner.move')}
          onPress={() => setMode('move')}
        />
        <MenuRow
          isDestructive
          icon="trash-2"
          label={t('common.remove')}
          onPress={() => onAssign()}
        />
      </Column>
    </Sheet>
  );
}
