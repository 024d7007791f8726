import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { Fragment, memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecipeSummary } from '@domain/recipes/types';
import { AdSlot, isFollowedByAd } from '@/components/ads/AdSlot';
import { Column, ScrollRow, SectionHeader } from '@/components/layout';
import {
  AppText,
  Caption,
  Picture,
  Touchable,
  type LabelledAction,
} from '@/components/ui';
import { formatDietWarning, formatTimeAndEnergy } from '@/i18n/formatRecipe';
import { dietAtom } from '@/store/atoms/account';
import { radius, spacing, useIsLargeText } from '@/theme';
import { SaveButton } from './SaveButton';

export const VISIBLE_TILE_COUNT = 3;
const TILE_WIDTH = 158;
const LARGE_TEXT_TILE_WIDTH = 256;
const PICTURE_HEIGHT = 148;

const RecipeTile = memo(({ recipe }: { recipe: RecipeSummary }) => {
  const navigation = useNavigation();
  const dietWarning = formatDietWarning(recipe, useAtomValue(dietAtom));
  const width = useIsLargeText() ? LARGE_TEXT_TILE_WIDTH : TILE_WIDTH;
  return (
    <View role="article" aria-label={recipe.title} style={{ width }}>
      <Touchable
        onPress={() => navigation.navigate('Recipe', { id: recipe.id })}>
        <Picture path={recipe.thumbnailUrl} style={styles.picture} />
        <AppText variant="label" numberOfLines={2}>
          {recipe.title}
        </AppText>
        <Caption>{formatTimeAndEnergy(recipe)}</Caption>
        {dietWarning ? (
          <Caption variant="captionStrong" color="accent">
            {dietWarning}
          </Caption>
        ) : null}
      </Touchable>
      <SaveButton recipe={recipe} style={styles.save} />
    </View>
  );
});

interface RecipeRailProps {
  title: string;
  recipes: RecipeSummary[];
  link: LabelledAction;
}

export function RecipeRail({ title, recipes, link }: RecipeRailProps) {
  // The tiles beyond the screen's edge render after the visible ones have been drawn.
  const tileCount = useDeferredValue(recipes.length, VISIBLE_TILE_COUNT);
  if (recipes.length === 0) {
    return null;
  }
  return (
    <View role="region" aria-label={title}>
      <Column inset>
        <SectionHeader title={title} link={link} />
      </Column>
      <ScrollRow gap="md">
        {recipes.slice(0, tileCount).map((recipe, index) => (
          <Fragment key={recipe.id}>
            <RecipeTile recipe={recipe} />
            {isFollowedByAd(index) && <AdSlot style={styles.advertisement} />}
          </Fragment>
        ))}
      </ScrollRow>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    height: PICTURE_HEIGHT,
    marginBottom: spacing.sm,
    borderRadius: radius.card,
  },
  save: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  advertisement: { width: TILE_WIDTH, height: PICTURE_HEIGHT },
});
