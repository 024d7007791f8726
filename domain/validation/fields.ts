import * as yup from 'yup';
import { listUnique } from '../collections';
import { LIMITS } from '../limits';
import { isWeekStart } from '../plans/weekDates';
import { parseDecimal } from '../text/parseDecimal';

const REQUIRED_MESSAGE = 'Fill in this field';

// yup's default messages echo the value, which may be a password.
yup.setLocale({
  mixed: {
    required: REQUIRED_MESSAGE,
    defined: REQUIRED_MESSAGE,
    notNull: REQUIRED_MESSAGE,
    notType: ({ type }) =>
      type === 'number' ? 'Enter a number' : `Must be of type ${type}`,
    oneOf: 'Must be one of: ${values}',
  },
  string: {
    min: 'Use at least ${min} characters',
    max: 'Use at most ${max} characters',
  },
  number: {
    min: 'Enter ${min} or more',
    max: 'Enter ${max} or less',
    moreThan: 'Enter more than ${more}',
    integer: 'Enter a whole number',
  },
  array: { min: 'Add at least ${min}', max: 'Use at most ${max} entries' },
});

// Schemas import these from here so that the locale is set before they are built.
export { array, boolean, object, type InferType } from 'yup';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
// The time that `parseDecimal` takes grows with the square of its input.
const MAX_NUMBER_LENGTH = 40;
// Earlier years have zone offsets in seconds, which `Date` cannot read back.
const TIMESTAMP_PATTERN =
  /^(19[7-9]\d|2\d{3})-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

export function createTextField(maxLength: number) {
  return yup
    .string()
    .transform(value =>
      typeof value === 'string'
        ? value.replace(UNSTORABLE_CHARACTERS, '').trim()
        : value,
    )
    .max(maxLength);
}

export function createLowerCaseField(maxLength: number) {
  return createTextField(maxLength).transform(value =>
    typeof value === 'string' ? value.toLowerCase() : value,
  );
}

/** Accepts a number or typed text with a decimal comma. Blank text is null. */
export function createNumberField(min: number, max: number) {
  return yup
    .number()
    .transform((_parsed, original: unknown) => {
      if (typeof original === 'string') {
        return original.length > MAX_NUMBER_LENGTH
          ? NaN
          : parseDecimal(original);
      }
      return typeof original === 'number' || original === null ? original : NaN;
    })
    .min(min)
    .max(max);
}

export function createIntegerField(min: number, max: number) {
  return createNumberField(min, max).integer();
}

export function createEnumField<Value extends string>(
  values: readonly Value[],
) {
  return createLowerCaseField(LIMITS.idLength).oneOf(values);
}

export const idField = createTextField(LIMITS.idLength).matches(
  /^[\w-]+$/,
  'Use only letters, digits and hyphens',
);

export const uuidField = yup.string().matches(UUID_PATTERN, 'Must be a UUID');

export const emailField = createLowerCaseField(LIMITS.emailLength).email(
  'Enter an e-mail address, such as name@example.com',
);

const tagField = createLowerCaseField(LIMITS.tagLength).required();

export const tagsField = yup
  .array(tagField)
  .transform(tags =>
    Array.isArray(tags)
      ? listUnique(tags.map(tag => tagField.cast(tag, { assert: false })))
      : tags,
  )
  .max(LIMITS.tagCount)
  .default([]);

export const weekStartField = yup
  .string()
  .required()
  .test(
    'week-start',
    'Must be a Monday as YYYY-MM-DD',
    value => value === undefined || isWeekStart(value),
  );

export const timestampField = yup
  .string()
  .required()
  .test(
    'timestamp',
    'Must be an ISO 8601 time with a zone',
    value => TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value)),
  );

export const imageDataField = yup
  .string()
  .matches(/^data:image\/[\w.+-]+;base64,/, 'Must be an image data URI');

export const pageFields = {
  limit: createIntegerField(1, LIMITS.pageSize).default(20),
  cursor: createIntegerField(0, 10_000_000).default(0),
};
