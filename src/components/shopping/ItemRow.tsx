import { useAtomValue } from 'jotai';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listNamedIds } from '@domain/parsing/resolveLine';
import type { ShoppingItem } from '@domain/shopping/types';
import { Cell, StackingRow } from '@/components/layout';
import { ExclusionCaption } from '@/components/recipe/ExclusionCaption';
import { AppText, Caption, IconButton } from '@/components/ui';
import { useNamedFoods } from '@/hooks/useNamedFoods';
import { capitalizeText } from '@/i18n/formatText';
import { excludedIdsAtom } from '@/store/atoms/account';
import { createStylesHook, spacing, useIsLargeText } from '@/theme';
import { formatItemAmount } from './formatListText';
import { TickTarget } from './TickTarget';

const MAX_NAMED_RECIPES = 2;

interface ItemRowProps {
  item: ShoppingItem;
  onChange: (item: ShoppingItem) => void;
  onEdit: (id: string) => void;
}

function TypedItemWarning({ name }: { name: string }) {
  const ids = useNamedFoods(
    useCallback(matcher => listNamedIds(name, matcher), [name]),
  );
  return <ExclusionCaption ids={ids} />;
}

export const ItemRow = memo(({ item, onChange, onEdit }: ItemRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { checked, extraQuantity, recipeTitles } = item;
  const name = capitalizeText(item.name);
  const color = checked ? 'quietText' : 'text';
  const hasExclusions = useAtomValue(excludedIdsAtom).length > 0;
  const isLargeText = useIsLargeText();
  const titles = recipeTitles.join(', ');
  return (
    <View style={styles.row}>
      <TickTarget
        isChecked={checked}
        onChange={isChecked => onChange({ ...item, checked: isChecked })}
        style={[styles.target, !item.manual && styles.lastInRow]}>
        <StackingRow fill gap="md" style={styles.content}>
          <Cell>
            <AppText color={color} style={checked && styles.struck}>
              {name}
            </AppText>
            {extraQuantity !== null && (
              <Caption variant="captionStrong" color="notice">
                {t('shopping.moreNeeded', {
                  total: formatItemAmount({ ...item, extraQuantity: null }),
                })}
              </Caption>
            )}
            {item.ingredientId === null && !item.manual && (
              <Caption color="notice">{t('shopping.unchecked')}</Caption>
            )}
            {item.manual && hasExclusions && (
              <TypedItemWarning name={item.name} />
            )}
            {titles !== '' && (
              <Caption numberOfLines={1}>
                {recipeTitles.length > MAX_NAMED_RECIPES
                  ? t('shopping.manyRecipes', {
                      total: recipeTitles.length,
                      titles,
                    })
                  : titles}
              </Caption>
            )}
          </Cell>
          <AppText
            variant="label"
            color={color}
            style={!isLargeText && styles.amount}>
            {`${extraQuantity === null ? '' : '+ '}${formatItemAmount(item)}`}
          </AppText>
        </StackingRow>
      </TickTarget>
      {item.manual && (
        <IconButton
          icon="edit-2"
          size={18}
          color="quietText"
          label={t('shopping.editNamed', { name })}
          onPress={() => onEdit(item.id)}
        />
      )}
    </View>
  );
});

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderColor: colors.line,
    },
    target: {
      flex: 1,
      minHeight: 54,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.lg,
      paddingVertical: spacing.xs + 2,
    },
    lastInRow: { paddingRight: spacing.lg },
    content: { rowGap: 0 },
    amount: { maxWidth: '40%', textAlign: 'right' },
    struck: { textDecorationLine: 'line-through' },
  }),
);
