import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { findExcludedId } from '@domain/recipes/filters';
import { MAX_SERVINGS } from '@domain/recipes/scaling';
import type { Recipe } from '@domain/recipes/types';
import { QueryView } from '@/components/feedback';
import { ActionBar, BackHeader, Screen } from '@/components/layout';
import { AddToWeekSheet } from '@/components/recipe/AddToWeekSheet';
import { RecipeContent } from '@/components/recipe/RecipeContent';
import { RecipeToolbar } from '@/components/recipe/RecipeToolbar';
import { Button, Picture } from '@/components/ui';
import { useRecipe } from '@/hooks/useRecipe';
import { preferencesAtom } from '@/store/atoms/account';
import { createStylesHook, radius, spacing } from '@/theme';
import type { RootRoutes, ScreenProps } from '@/types/navigation';

const HERO_HEIGHT = 270;
// The toolbar and the rounded edge of the content cover this much of the picture.
const COVERED_HERO_HEIGHT = 84;

function LoadedRecipe({
  recipe,
  plannedServings,
}: {
  recipe: Recipe;
  plannedServings?: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { householdSize, excludedIngredientIds } =
    useAtomValue(preferencesAtom);
  const solidOffset =
    HERO_HEIGHT - COVERED_HERO_HEIGHT - useSafeAreaInsets().top;
  const [chosenServings, setChosenServings] = useState(plannedServings);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const servings = chosenServings ?? recipe.servings;
  const { id, sourceUrl } = recipe;

  return (
    <>
      <RecipeToolbar recipe={recipe} servings={servings} isSolid={isScrolled} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > solidOffset)
        }>
        <Picture path={recipe.imageUrl} style={styles.hero} />
        <View style={styles.content}>
          <RecipeContent
            recipe={recipe}
            servings={servings}
            onServingsChange={setChosenServings}
          />
          {sourceUrl && (
            <Button
              variant="plain"
              icon="external-link"
              label={t('recipe.openSource')}
              onPress={() => navigation.navigate('WebPage', { url: sourceUrl })}
            />
          )}
        </View>
      </ScrollView>
      <ActionBar>
        <Button
          variant="outline"
          icon="calendar"
          label={t('recipe.addToWeek')}
          disabled={findExcludedId(recipe, excludedIngredientIds) !== undefined}
          onPress={() => setIsAdding(true)}
        />
        {recipe.steps.length > 0 && (
          <Button
            icon="play"
            label={t('recipe.startCooking')}
            onPress={() => navigation.navigate('Cooking', { id, servings })}
          />
        )}
      </ActionBar>
      {isAdding && (
        <AddToWeekSheet
          recipe={recipe}
          initialServings={Math.min(
            MAX_SERVINGS,
            chosenServings ?? householdSize,
          )}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

export function RecipeScreen({ route }: ScreenProps<RootRoutes, 'Recipe'>) {
  const query = useRecipe(route.params.id);
  return (
    <Screen isFullBleed={query.data !== undefined}>
      {!query.data && <BackHeader title="" />}
      <QueryView query={query}>
        {recipe => (
          <LoadedRecipe
            recipe={recipe}
            plannedServings={route.params.servings}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    hero: { height: HERO_HEIGHT },
    content: {
      gap: spacing.sm,
      marginTop: -radius.sheet,
      padding: spacing.lg,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
  }),
);
