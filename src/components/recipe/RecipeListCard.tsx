import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RecipeSummary } from '@domain/recipes/types';
import { Cell, Row } from '@/components/layout';
import {
  AppText,
  Badge,
  Caption,
  Icon,
  Picture,
  Touchable,
} from '@/components/ui';
import { formatNutrient, formatTimeAndEnergy } from '@/i18n/formatRecipe';
import {
  createStylesHook,
  radius,
  spacing,
  useColors,
  useIsLargeText,
} from '@/theme';
import { DietBadge } from './DietBadge';
import { MACROS } from './MacroRings';
import { SaveButton } from './SaveButton';

function MacroLine({ recipe }: { recipe: RecipeSummary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  if (recipe.nutrientsIncomplete) {
    return <Caption color="notice">{t('recipe.nutrientsIncomplete')}</Caption>;
  }
  return (
    <Row wrap style={styles.macros}>
      {MACROS.map(macro => (
        <Row key={macro} gap="xs">
          <View style={[styles.dot, { backgroundColor: colors[macro] }]} />
          <Caption>{`${t(`macroInitials.${macro}`)} ${formatNutrient(macro, recipe.nutrientsPerServing[macro])}`}</Caption>
        </Row>
      ))}
    </Row>
  );
}

export const RecipeListCard = memo(({ recipe }: { recipe: RecipeSummary }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View role="article" aria-label={recipe.title}>
      <Touchable
        onPress={() => navigation.navigate('Recipe', { id: recipe.id })}
        style={[styles.card, isLargeText && styles.stacked]}>
        <Cell gap="xs" style={styles.text}>
          <AppText variant="strong" numberOfLines={3}>
            {recipe.title}
          </AppText>
          <Row wrap gap="xs">
            <DietBadge recipe={recipe} />
            {recipe.source !== 'catalogue' && (
              <Badge label={t(`library.sources.${recipe.source}`)} />
            )}
          </Row>
          <Row gap="xs" style={styles.facts}>
            {recipe.prepMinutes > 0 && (
              <Icon name="clock" size={14} color="quietText" />
            )}
            <Caption style={styles.shrink}>
              {formatTimeAndEnergy(recipe)}
            </Caption>
          </Row>
          <MacroLine recipe={recipe} />
        </Cell>
        <Picture
          path={recipe.thumbnailUrl}
          style={isLargeText ? styles.topPicture : styles.picture}
        />
      </Touchable>
      <SaveButton recipe={recipe} style={styles.save} />
    </View>
  );
});

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      minHeight: 134,
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.line,
    },
    stacked: { flexDirection: 'column-reverse' },
    text: { padding: spacing.md },
    facts: { marginTop: 'auto', paddingTop: spacing.xs },
    shrink: { flexShrink: 1 },
    macros: { rowGap: 0 },
    dot: { width: 8, height: 8, borderRadius: radius.round },
    picture: { width: '38%' },
    topPicture: { height: 134 },
    save: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  }),
);
