import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '@domain/collections';
import {
  getDailyShare,
  listRichNutrients,
  NUTRIENT_KEYS,
  NUTRIENTS,
  type NutrientKey,
} from '@domain/nutrition/nutrients';
import type { RecipeFacts } from '@domain/recipes/types';
import { Cell, Column, Row, StackingRow } from '@/components/layout';
import { AppText, Caption, Heading } from '@/components/ui';
import { formatPercent } from '@/i18n/formatNumber';
import { formatNutrient } from '@/i18n/formatRecipe';
import { capitalizeText } from '@/i18n/formatText';
import { createStylesHook, spacing } from '@/theme';

const GROUPS = [...groupBy(NUTRIENT_KEYS, key => NUTRIENTS[key].group)];

function NutrientRow({
  nutrient,
  facts,
}: {
  nutrient: NutrientKey;
  facts: RecipeFacts;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const amount = facts.nutrientsPerServing[nutrient];
  const isLowerBound =
    facts.nutrientsIncomplete || facts.partialNutrients.includes(nutrient);
  return (
    <StackingRow role="listitem" accessible style={styles.row}>
      <Cell>
        <AppText variant="secondary">
          {capitalizeText(t(`nutrients.${nutrient}`))}
        </AppText>
      </Cell>
      <Row spread>
        <AppText variant="label">
          {formatNutrient(nutrient, amount, isLowerBound)}
        </AppText>
        <Caption style={styles.share}>
          {amount === undefined
            ? ''
            : formatPercent(getDailyShare(nutrient, amount))}
        </Caption>
      </Row>
    </StackingRow>
  );
}

export function NutrientTable({ facts }: { facts: RecipeFacts }) {
  const { t } = useTranslation();
  const richNames = listRichNutrients(facts.nutrientsPerServing)
    .map(key => t(`nutrients.${key}`))
    .join(', ');
  return (
    <Column gap="lg">
      {richNames !== '' && (
        <AppText variant="label" color="brand">
          {t('recipe.richIn', { nutrient: richNames })}
        </AppText>
      )}
      <Caption>{t('recipe.nutrientsIntro')}</Caption>
      {GROUPS.map(([group, keys]) => (
        <View key={group}>
          <Heading variant="strong">
            {t(`recipe.nutrientGroups.${group}`)}
          </Heading>
          <View role="list">
            {keys.map(key => (
              <NutrientRow key={key} nutrient={key} facts={facts} />
            ))}
          </View>
        </View>
      ))}
      <Caption>{t('recipe.nutrientsSource')}</Caption>
    </Column>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      rowGap: 0,
      paddingVertical: spacing.sm,
      borderBottomWidth: 1,
      borderColor: colors.line,
    },

    share: { minWidth: 52, textAlign: 'right' },
  }),
);
