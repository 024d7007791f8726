import { useMemo, useState } from 'react';
import type { AnyObjectSchema, InferType } from 'yup';
import { validateInput } from '@domain/validation/validateInput';
import { translateValidationMessage } from '@/i18n';

type Numbers = Partial<Record<string, number | null>>;

function convertToTexts(numbers: Numbers): Record<string, string> {
  return Object.fromEntries(
    Object.entries(numbers).map(([key, value]) => [key, String(value ?? '')]),
  );
}

export type NumberInputs<Schema extends AnyObjectSchema> = ReturnType<
  typeof useNumberInputs<Schema>
>;

/** Number fields that are validated together on each keystroke. */
export function useNumberInputs<Schema extends AnyObjectSchema>(
  schema: Schema,
  initial: Partial<InferType<Schema>> = {},
) {
  type Key = keyof InferType<Schema> & string;
  const [texts, setTexts] = useState(() => convertToTexts(initial));
  const result = useMemo(() => validateInput(schema, texts), [schema, texts]);
  return {
    /** Null while a field is invalid. */
    values: result.isValid ? result.value : null,
    setValues: (values: Partial<InferType<Schema>>) =>
      setTexts({ ...texts, ...convertToTexts(values) }),
    getError(key: Key) {
      const message = result.isValid ? undefined : result.fields[key];
      return message && translateValidationMessage(message);
    },
    getInputProps: (key: Key) => ({
      inputMode: 'decimal' as const,
      value: texts[key] ?? '',
      onChangeText: (text: string) =>
        setTexts(current => ({ ...current, [key]: text })),
    }),
  };
}
