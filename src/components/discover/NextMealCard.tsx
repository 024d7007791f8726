import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findServingsToCook } from '@domain/plans/plannedMeals';
import { DAYS_PER_WEEK } from '@domain/plans/types';
import { shiftWeek } from '@domain/plans/weekDates';
import { Column } from '@/components/layout';
import {
  AppText,
  Caption,
  Decoration,
  Icon,
  Picture,
  Touchable,
} from '@/components/ui';
import { formatSlot } from '@/i18n/formatDate';
import { formatRecipeTime, formatServings } from '@/i18n/formatRecipe';
import { joinParts } from '@/i18n/formatText';
import {
  currentWeekAtom,
  hourAtom,
  readWeek,
  todayIndexAtom,
} from '@/store/atoms/weeks';
import { createStylesHook, radius, spacing } from '@/theme';

const END_HOURS = { breakfast: 10, lunch: 14, dinner: 22 };

const nextMealAtom = atom(get => {
  const upcomingMeals = [0, 1].flatMap(weekOffset => {
    const { meals } = readWeek(
      get,
      shiftWeek(get(currentWeekAtom), weekOffset),
    );
    return meals.map(meal => ({
      ...meal,
      servings: findServingsToCook(meal, meals),
      daysAhead: weekOffset * DAYS_PER_WEEK + meal.day - get(todayIndexAtom),
    }));
  });
  return upcomingMeals.find(({ daysAhead, slot }) =>
    daysAhead === 0
      ? get(hourAtom) < END_HOURS[slot]
      : daysAhead > 0 && daysAhead < DAYS_PER_WEEK,
  );
});

export function NextMealCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const meal = useAtomValue(nextMealAtom);
  if (!meal) {
    return null;
  }
  const { recipe, servings } = meal;
  return (
    <Touchable
      onPress={() => navigation.navigate('Recipe', { id: recipe.id, servings })}
      style={styles.card}>
      <Decoration>
        <Picture path={recipe.thumbnailUrl} style={styles.picture} />
      </Decoration>
      <Column fill style={styles.text}>
        <AppText variant="captionStrong" color="brand">
          {meal.daysAhead === 0
            ? t(`discover.today.${meal.slot}`)
            : formatSlot(meal)}
        </AppText>
        <AppText variant="subheading" numberOfLines={2}>
          {recipe.title}
        </AppText>
        <Caption>
          {joinParts([formatRecipeTime(recipe), formatServings(servings)])}
        </Caption>
      </Column>
      <Icon name="chevron-right" color="brand" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      minHeight: 92,
      flexDirection: 'row',
      alignItems: 'center',
      overflow: 'hidden',
      marginHorizontal: spacing.lg,
      paddingRight: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.brandTint,
    },
    picture: { width: 92, alignSelf: 'stretch' },
    text: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  }),
);
