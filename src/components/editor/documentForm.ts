import type { ComponentType, PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import type { FormControl } from '@/hooks/useSchemaForm';

/** `children` is the document's status, which scrolls above the fields. */
export type FieldsProps<Values extends FieldValues> = PropsWithChildren<{
  control: FormControl<Values>;
}>;

/** What the shared editor screen needs to know about one kind of record. */
export interface DocumentForm<Draft, Values extends FieldValues> {
  schema: AnyObjectSchema;
  titleKey: keyof Values & string;
  /** Without `draft`, returns the values of a new record. */
  toValues(draft?: Draft): Values;
  toDraft(values: Values): Draft;
  Fields: ComponentType<FieldsProps<Values>>;
  Preview?: ComponentType<{ draft: Draft }>;
}

function isEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Merges two edits of `base` by field. Returns null when both changed one field. */
export function mergeEdits<Values extends FieldValues>(
  base: Values,
  ours: Values,
  theirs: Values,
): Values | null {
  const ourChanges = Object.entries(ours).filter(
    ([key, value]) => !isEqual(value, base[key]),
  );
  const hasOverlap = ourChanges.some(
    ([key, value]) =>
      !isEqual(theirs[key], base[key]) && !isEqual(theirs[key], value),
  );
  return hasOverlap ? null : { ...theirs, ...Object.fromEntries(ourChanges) };
}
