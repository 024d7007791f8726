import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Recipe } from '@domain/recipes/types';
import { Row } from '@/components/layout';
import { OwnRecipeMenu } from '@/components/library/OwnRecipeMenu';
import { AppText, IconButton } from '@/components/ui';
import { useShareRecipe } from '@/hooks/useShareRecipe';
import { createStylesHook, spacing, TOUCH_TARGET } from '@/theme';
import { SaveButton } from './SaveButton';

interface RecipeToolbarProps {
  recipe: Recipe;
  servings: number;
  /** True once the picture has scrolled away. */
  isSolid: boolean;
}

export function RecipeToolbar({
  recipe,
  servings,
  isSolid,
}: RecipeToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const shareRecipe = useShareRecipe(recipe, servings);
  return (
    <Row style={[styles.toolbar, isSolid && styles.solid, { paddingTop }]}>
      <IconButton
        isRaised
        icon="arrow-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <AppText
        variant="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {isSolid ? recipe.title : ''}
      </AppText>
      <IconButton
        isRaised
        icon="share"
        size={20}
        label={t('recipe.share')}
        onPress={shareRecipe}
      />
      <SaveButton recipe={recipe} diameter={TOUCH_TARGET} />
      {recipe.ownerUid !== null && recipe.status === 'published' && (
        <OwnRecipeMenu recipe={recipe} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    toolbar: {
      position: 'absolute',
      zIndex: 1,
      top: 0,
      left: 0,
      right: 0,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.sm,
    },
    solid: {
      borderBottomWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    title: { flex: 1 },
  }),
);
