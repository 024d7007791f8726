import { yupResolver } from '@hookform/resolvers/yup';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type Mode,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

export type FormControl<Values extends FieldValues> = Control<
  Values,
  unknown,
  FieldValues
>;

/** A form whose fields hold text, and whose submit handler gets the parsed values. */
export function useSchemaForm<
  Values extends FieldValues,
  Schema extends AnyObjectSchema,
>(schema: Schema, defaultValues: Values, mode: Mode = 'onSubmit') {
  return useForm<Values, unknown, InferType<Schema>>({
    mode,
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<
      Values,
      unknown,
      InferType<Schema>
    >,
  });
}

/** Returns `value` and `onChange` of a field, for a control that is not a text input. */
export function useFieldBinding<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>(
  control: Control<Values, unknown, Output>,
  name: Name,
): {
  value: FieldPathValue<Values, Name>;
  onChange: (value: FieldPathValue<Values, Name>) => void;
} {
  const { value, onChange } = useController({ control, name }).field;
  return { value, onChange };
}
