import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WEIGHT_KEYS, type IngredientDraft } from '@domain/editor/schemas';
import { NUTRIENT_KEYS, NUTRIENTS } from '@domain/nutrition/nutrients';
import { FormField } from '@/components/forms';
import { Column, Row } from '@/components/layout';
import { Caption, Heading, TextLink } from '@/components/ui';
import { formatUnit } from '@/i18n/formatAmount';
import { capitalizeText } from '@/i18n/formatText';
import { useIsLargeText } from '@/theme';
import type { FieldsProps } from './documentForm';

function useCellStyle() {
  return useIsLargeText() ? styles.wideCell : styles.cell;
}

export function WeightFields({ control }: FieldsProps<IngredientDraft>) {
  const { t } = useTranslation();
  const cellStyle = useCellStyle();
  // The weights at the start, so that a field stays while it is cleared.
  const [weights] = useState(useWatch({ control, name: 'weights' }));
  const [isExpanded, setIsExpanded] = useState(false);
  const keys = WEIGHT_KEYS.filter(
    key => isExpanded || key === 'each' || weights[key],
  );
  return (
    <Column gap="sm">
      <Heading>{t('editor.weights')}</Heading>
      <Row wrap gap="md" style={styles.grid}>
        <FormField
          control={control}
          name="density"
          label={t('editor.gramsPer', { unit: formatUnit('ml') })}
          inputMode="decimal"
          style={cellStyle}
        />
        {keys.map(key => (
          <FormField
            key={key}
            control={control}
            name={`weights.${key}`}
            label={
              key === 'each'
                ? t('editor.gramsEach')
                : t('editor.gramsPer', { unit: formatUnit(key) })
            }
            inputMode="decimal"
            style={cellStyle}
          />
        ))}
      </Row>
      {!isExpanded && (
        <TextLink
          label={t('editor.allUnits')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

export function NutrientFields({ control }: FieldsProps<IngredientDraft>) {
  const { t } = useTranslation();
  const cellStyle = useCellStyle();
  return (
    <Column gap="sm">
      <Heading>{t('editor.nutrients')}</Heading>
      <Caption>{t('editor.nutrientsHint')}</Caption>
      <Row wrap gap="md" style={styles.grid}>
        {NUTRIENT_KEYS.map(key => (
          <FormField
            key={key}
            control={control}
            name={`nutrientsPer100g.${key}`}
            label={`${capitalizeText(t(`nutrients.${key}`))}, ${NUTRIENTS[key].unit}`}
            inputMode="decimal"
            style={cellStyle}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { width: '47%' },
  wideCell: { width: '100%' },
});
