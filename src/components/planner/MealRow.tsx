import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import {
  findLeftoverPartner,
  type PlannedMeal,
} from '@domain/plans/plannedMeals';
import { RecipeRow } from '@/components/recipe/RecipeRow';
import { Icon } from '@/components/ui';
import type { MealDrag } from '@/hooks/useMealDrag';
import { i18n } from '@/i18n';
import { formatSlot, formatWeekday } from '@/i18n/formatDate';
import {
  formatDietWarning,
  formatRecipeTime,
  formatServings,
} from '@/i18n/formatRecipe';
import { joinParts } from '@/i18n/formatText';
import { dietAtom } from '@/store/atoms/account';

const LONG_PRESS_MS = 300;

function describeMeal(meal: PlannedMeal, meals: PlannedMeal[]): string {
  const partner = findLeftoverPartner(meal, meals);
  if (!partner) {
    return joinParts([
      formatRecipeTime(meal.recipe),
      formatServings(meal.servings),
    ]);
  }
  const day = formatWeekday(partner.day);
  if (meal.slot === 'lunch') {
    return i18n.t('planner.leftoversFrom', { day });
  }
  const amounts = {
    total: meal.servings + partner.servings,
    kept: partner.servings,
    day,
  };
  return joinParts([
    formatRecipeTime(meal.recipe),
    i18n.t('planner.cookAhead', amounts),
  ]);
}

/** Having a long-press handler keeps the end of a drag from counting as a tap. */
function ignoreLongPress() {}

interface MealRowProps {
  meal: PlannedMeal;
  meals: PlannedMeal[];
  drag: MealDrag;
  onPress: () => void;
}

export function MealRow({ meal, meals, drag, onPress }: MealRowProps) {
  const { t } = useTranslation();
  const gesture = usePanGesture({
    enabled: drag.isEnabled,
    disableReanimated: true,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: event => drag.startDrag(meal, event.absoluteY),
    onUpdate: event => drag.moveDrag(event.absoluteY),
    onDeactivate: event => drag.endDrag(meal, event.canceled),
  });
  const detail = describeMeal(meal, meals);
  const replacedLabel = meal.replaced && t('planner.replaced');
  const dietWarning = formatDietWarning(meal.recipe, useAtomValue(dietAtom));
  const lockedLabel = meal.locked && t('planner.locked');
  const actionIcon = drag.isEnabled ? 'more-vertical' : 'chevron-right';

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <RecipeRow
          recipe={meal.recipe}
          overline={joinParts([t(`meals.${meal.slot}`), replacedLabel])}
          detail={detail}
          warning={dietWarning}
          aria-label={joinParts([
            `${formatSlot(meal)}: ${meal.recipe.title}`,
            detail,
            dietWarning,
            replacedLabel,
            lockedLabel,
          ])}
          accessory={
            meal.locked ? (
              <Icon name="lock" color="brand" />
            ) : (
              <Icon name={actionIcon} color="quietText" />
            )
          }
          delayLongPress={LONG_PRESS_MS}
          onLongPress={drag.isEnabled ? ignoreLongPress : undefined}
          onPress={onPress}
        />
      </View>
    </GestureDetector>
  );
}
