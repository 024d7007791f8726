import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RecipeSummary } from '@domain/recipes/types';
import { Column, Row } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { formatRecipeEnergy, formatRecipeTime } from '@/i18n/formatRecipe';
import { joinParts } from '@/i18n/formatText';
import { createStylesHook } from '@/theme';
import { RecipeRow } from './RecipeRow';

interface RecipeOptionProps {
  recipe: RecipeSummary;
  onChoose: () => void;
}

/** The row opens the recipe, and the button beside it chooses it. */
export function RecipeOption({ recipe, onChoose }: RecipeOptionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, nutrientsIncomplete, nutrientsPerServing } = recipe;
  const amount = nutrientsIncomplete ? undefined : nutrientsPerServing.protein;

  return (
    <Row gap="xs">
      <Column fill>
        <RecipeRow
          recipe={recipe}
          detail={joinParts([
            formatRecipeEnergy(recipe),
            amount !== undefined && t('amounts.protein', { amount }),
          ])}
          overline={joinParts([
            recipe.dietVerified
              ? t(`diets.${recipe.diet}.name`)
              : t('recipe.dietUnchecked'),
            formatRecipeTime(recipe),
          ])}
          onPress={() => navigation.navigate('Recipe', { id })}
        />
      </Column>
      <IconButton
        icon="plus"
        color="brand"
        label={t('planner.chooseNamed', { title })}
        onPress={onChoose}
        style={useStyles().button}
      />
    </Row>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: { backgroundColor: colors.brandTint },
  }),
);
