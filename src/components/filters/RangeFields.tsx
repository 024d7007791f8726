import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BOUNDED_NUTRIENTS,
  convertDailyGoals,
  type BoundedNutrient,
  type NutrientRange,
} from '@domain/nutrition/nutrientRange';
import {
  dailyGoalsSchema,
  type nutrientRangeSchema,
} from '@domain/nutrition/schemas';
import { FieldError, TextField } from '@/components/forms';
import { Card, Cell, Column, Row, StackingRow } from '@/components/layout';
import { AppText, Caption, TextLink } from '@/components/ui';
import { useNumberInputs, type NumberInputs } from '@/hooks/useNumberInputs';
import { useIsLargeText } from '@/theme';

type RangeInputs = NumberInputs<typeof nutrientRangeSchema>;

function DailyGoalFields({
  onApply,
}: {
  onApply: (range: Partial<NutrientRange>) => void;
}) {
  const { t } = useTranslation();
  const { values, getError, getInputProps } = useNumberInputs(dailyGoalsSchema);
  const applyRange = useEffectEvent(onApply);
  useEffect(() => {
    if (values) {
      applyRange(convertDailyGoals(values));
    }
  }, [values]);
  return (
    <Card>
      <TextField
        label={t('filters.dailyKcal')}
        error={getError('kcal')}
        {...getInputProps('kcal')}
      />
      <TextField
        label={t('filters.dailyProtein')}
        error={getError('protein')}
        {...getInputProps('protein')}
      />
      <Caption>{t('filters.goalsHint')}</Caption>
    </Card>
  );
}

function BoundsRow({
  nutrient,
  inputs,
}: {
  nutrient: BoundedNutrient;
  inputs: RangeInputs;
}) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = t(`filters.bounds.${nutrient}`);
  const error =
    inputs.getError(`${nutrient}Min`) ?? inputs.getError(`${nutrient}Max`);
  return (
    <Column gap="xs">
      <StackingRow>
        <Cell>
          <AppText variant="secondary">{name}</AppText>
        </Cell>
        <Row style={!isLargeText && styles.bounds}>
          {(['Min', 'Max'] as const).map(end => (
            <TextField
              key={end}
              isLabelHidden
              label={`${name}: ${t(`filters.ends.${end}`)}`}
              placeholder={t(`filters.ends.${end}`)}
              isInvalid={error !== undefined}
              style={styles.cell}
              {...inputs.getInputProps(`${nutrient}${end}`)}
            />
          ))}
        </Row>
      </StackingRow>
      {error && (
        <Column style={!isLargeText && styles.error}>
          <FieldError message={error} />
        </Column>
      )}
    </Column>
  );
}

export function RangeFields({ inputs }: { inputs: RangeInputs }) {
  const { t } = useTranslation();
  const [isGoalsOpen, setIsGoalsOpen] = useState(false);
  return (
    <Column gap="sm">
      <Row wrap spread>
        <AppText variant="label">{t('recipe.perServing')}</AppText>
        <TextLink
          label={t('filters.setFromGoals')}
          aria-expanded={isGoalsOpen}
          onPress={() => setIsGoalsOpen(!isGoalsOpen)}
        />
      </Row>
      {isGoalsOpen && <DailyGoalFields onApply={inputs.setValues} />}
      {BOUNDED_NUTRIENTS.map(nutrient => (
        <BoundsRow key={nutrient} nutrient={nutrient} inputs={inputs} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bounds: { width: '66%' },
  cell: { flex: 1 },
  error: { marginLeft: '34%' },
});
