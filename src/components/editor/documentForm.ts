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
