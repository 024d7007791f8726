import { useTranslation } from 'react-i18next';
import {
  ingredientDraftSchema,
  WEIGHT_KEYS,
  type IngredientDraft,
} from '@domain/editor/schemas';
import { AISLES, DEFAULT_AISLE } from '@domain/ingredients/aisles';
import { FOOTPRINT_CLASSES } from '@domain/nutrition/footprint';
import { NUTRIENT_KEYS } from '@domain/nutrition/nutrients';
import { IngredientChips } from '@/components/filters/IngredientChips';
import {
  FormField,
  PickerField,
  ToggleRow,
  WordListField,
} from '@/components/forms';
import { Column, ScrollBody } from '@/components/layout';
import { useFieldBinding } from '@/hooks/useSchemaForm';
import { capitalizeText } from '@/i18n/formatText';
import type { DocumentForm, FieldsProps } from './documentForm';
import { NutrientFields, WeightFields } from './IngredientAmounts';

const FLAGS = [
  'containsMeat',
  'containsFish',
  'animalProduct',
  'staple',
  'family',
] as const;

function FlagField({
  control,
  name,
}: FieldsProps<IngredientDraft> & {
  name: (typeof FLAGS)[number] | 'nutrientsEstimated';
}) {
  const { t } = useTranslation();
  return (
    <ToggleRow
      label={t(`editor.flags.${name}.label`)}
      detail={t(`editor.flags.${name}.detail`)}
      {...useFieldBinding(control, name)}
    />
  );
}

function Fields({ control, children }: FieldsProps<IngredientDraft>) {
  const { t } = useTranslation();
  const links = useFieldBinding(control, 'linkedIds');
  const footprint = useFieldBinding(control, 'footprintClass');
  return (
    <ScrollBody>
      {children}
      <FormField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="none"
      />
      <FormField
        control={control}
        name="plural"
        label={t('editor.plural')}
        autoCapitalize="none"
      />
      <WordListField
        label={t('editor.aliases')}
        placeholder={t('editor.aliasesPlaceholder')}
        {...useFieldBinding(control, 'aliases')}
      />
      <PickerField
        label={t('shopping.aisle')}
        options={AISLES}
        getLabel={aisle => t(`aisles.${aisle}`)}
        {...useFieldBinding(control, 'aisle')}
      />
      <IngredientChips
        label={t('editor.links')}
        ids={links.value}
        onChange={links.onChange}
      />
      <Column>
        {FLAGS.map(name => (
          <FlagField key={name} control={control} name={name} />
        ))}
      </Column>
      <FormField
        control={control}
        name="plant"
        label={t('editor.plant')}
        autoCapitalize="none"
      />
      <PickerField
        label={t('editor.footprintClass')}
        options={['', ...FOOTPRINT_CLASSES]}
        value={footprint.value ?? ''}
        getLabel={option =>
          capitalizeText(option.replace(/-/g, ' ')) || t('common.none')
        }
        onChange={option => footprint.onChange(option || null)}
      />
      <WeightFields control={control} />
      <NutrientFields control={control} />
      <FlagField control={control} name="nutrientsEstimated" />
      <FormField
        control={control}
        name="fdcId"
        label={t('editor.fdcId')}
        inputMode="numeric"
      />
    </ScrollBody>
  );
}

/** The form shows a field's first value again when a later one is undefined. */
function fillBlanks<Amounts>(
  keys: readonly string[],
  amounts: Amounts,
): Amounts {
  return { ...Object.fromEntries(keys.map(key => [key, ''])), ...amounts };
}

function toValues(draft?: IngredientDraft): IngredientDraft {
  const values = ingredientDraftSchema.cast(
    draft ?? { name: '', aisle: DEFAULT_AISLE },
    { stripUnknown: true },
  );
  return {
    ...values,
    nutrientsPer100g: fillBlanks(NUTRIENT_KEYS, values.nutrientsPer100g),
    weights: fillBlanks(WEIGHT_KEYS, values.weights),
  };
}

export const ingredientDocument: DocumentForm<
  IngredientDraft,
  IngredientDraft
> = {
  schema: ingredientDraftSchema,
  titleKey: 'name',
  toValues,
  toDraft: values => ingredientDraftSchema.cast(values),
  Fields,
};
