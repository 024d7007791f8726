import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Recipe, RecipeSummary } from '@domain/recipes/types';
import { Touchable } from '@/components/ui';
import { useSaveActions } from '@/hooks/useSaveActions';
import { libraryIdsAtom } from '@/store/atoms/library';
import { createStylesHook, radius, useColors } from '@/theme';

// The icon font has no filled heart.
const HEART_PATH = 'M12 21L4 13A5.4 5.4 0 0 1 12 5.8A5.4 5.4 0 0 1 20 13Z';

interface SaveButtonProps {
  recipe: Recipe | RecipeSummary;
  diameter?: number;
  style?: StyleProp<ViewStyle>;
}

export function SaveButton({ recipe, diameter = 36, style }: SaveButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = useColors();
  const { saveRecipe, removeSave } = useSaveActions();
  const isSaved = useAtomValue(libraryIdsAtom).includes(recipe.id);
  if (recipe.source !== 'catalogue') {
    return null;
  }
  const { title } = recipe;
  return (
    <Touchable
      aria-label={
        isSaved ? t('recipe.unsave', { title }) : t('recipe.save', { title })
      }
      onPress={() => (isSaved ? removeSave(recipe) : saveRecipe(recipe))}
      style={[styles.centred, style]}>
      <View
        style={[
          styles.centred,
          styles.disc,
          { width: diameter, height: diameter },
        ]}>
        <Svg width={diameter / 1.8} height={diameter / 1.8} viewBox="0 0 24 24">
          <Path
            d={HEART_PATH}
            fill={isSaved ? accent : 'none'}
            stroke={accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    centred: { alignItems: 'center', justifyContent: 'center' },
    disc: { borderRadius: radius.round, backgroundColor: colors.surface },
  }),
);
