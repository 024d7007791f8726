import { useTranslation } from 'react-i18next';
import { toggleItem } from '@domain/collections';
import { Column, Row, ScrollRow } from '@/components/layout';
import { AppText, Chip, type ChoiceProps } from '@/components/ui';

export function SingleChoice<Value extends string | number>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceProps<Value> & { label: string }) {
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Column>
  );
}

interface MultipleChoiceProps<Value, Option extends Value> {
  label: string;
  options: readonly Option[];
  /** May also hold values that are not among `options`; they are kept. */
  values: Value[];
  getLabel: (option: Option) => string;
  onChange: (values: Value[]) => void;
}

export function MultipleChoice<
  Value extends string | number,
  Option extends Value,
>({
  label,
  options,
  values,
  getLabel,
  onChange,
}: MultipleChoiceProps<Value, Option>) {
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <Row wrap role="group" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option}
            role="checkbox"
            label={getLabel(option)}
            isSelected={values.includes(option)}
            onPress={() => onChange(toggleItem(values, option))}
          />
        ))}
      </Row>
    </Column>
  );
}

interface FilterChipBarProps<Value> {
  label: string;
  options: readonly Value[];
  /** Undefined selects "All". */
  value: Value | undefined;
  getLabel: (option: Value) => string;
  onChange: (option: Value | undefined) => void;
}

export function FilterChipBar<Value extends string>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: FilterChipBarProps<Value>) {
  const { t } = useTranslation();
  return (
    <ScrollRow>
      <Row role="radiogroup" aria-label={label}>
        {[undefined, ...options].map(option => (
          <Chip
            key={option ?? ''}
            role="radio"
            label={option ? getLabel(option) : t('common.all')}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </ScrollRow>
  );
}
