import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PlannedMeal } from '@domain/plans/plannedMeals';
import { findAtSlot } from '@domain/plans/slots';
import type { SlotAddress } from '@domain/plans/types';
import { Notice } from '@/components/feedback';
import { AppText, Heading } from '@/components/ui';
import { WeekView } from './WeekView';

interface ThemedWeekProps {
  title: string;
  description: string;
  meals: PlannedMeal[];
}

export function ThemedWeek({ title, description, meals }: ThemedWeekProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = meals.filter(({ replaced }) => replaced).length;

  function openRecipe(address: SlotAddress) {
    const meal = findAtSlot(meals, address);
    if (meal) {
      navigation.navigate('Recipe', {
        id: meal.recipeId,
        servings: meal.servings,
      });
    }
  }

  return (
    <WeekView meals={meals} onPressSlot={openRecipe}>
      <Heading variant="title">{title}</Heading>
      <AppText color="quietText">{description}</AppText>
      {count > 0 && (
        <Notice icon="repeat" message={t('planner.replacedCount', { count })} />
      )}
    </WeekView>
  );
}
