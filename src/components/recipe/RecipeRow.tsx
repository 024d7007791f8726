import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RecipeSummary } from '@domain/recipes/types';
import { Column } from '@/components/layout';
import {
  AppText,
  Caption,
  Decoration,
  Picture,
  Touchable,
  type TouchableProps,
} from '@/components/ui';
import { radius, spacing } from '@/theme';

interface RecipeRowProps extends TouchableProps {
  recipe: Pick<RecipeSummary, 'title' | 'thumbnailUrl'>;
  overline?: string;
  detail: string;
  warning?: string;
  accessory?: ReactNode;
}

export function RecipeRow({
  recipe,
  overline,
  detail,
  warning,
  accessory,
  ...touchableProps
}: RecipeRowProps) {
  return (
    <Touchable style={styles.row} {...touchableProps}>
      <Decoration>
        <Picture path={recipe.thumbnailUrl} style={styles.picture} />
      </Decoration>
      <Column fill>
        {overline ? (
          <Caption variant="captionStrong">{overline}</Caption>
        ) : null}
        <AppText variant="label" numberOfLines={2}>
          {recipe.title}
        </AppText>
        <Caption>{detail}</Caption>
        {warning ? (
          <Caption variant="captionStrong" color="accent">
            {warning}
          </Caption>
        ) : null}
      </Column>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  picture: { width: 56, height: 56, borderRadius: radius.control },
});
