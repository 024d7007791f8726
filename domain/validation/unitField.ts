import { UNITS } from '../ingredients/units';
import { LIMITS } from '../limits';
import { readUnit } from '../parsing/readUnit';
import { createTextField } from './fields';

/** Accepts any common spelling of a unit, such as "Grams" or "tins". */
export const unitField = createTextField(LIMITS.tagLength)
  .transform(value => {
    const unit = typeof value === 'string' ? readUnit(value) : null;
    return unit?.rest === '' ? unit.value : value;
  })
  .oneOf(UNITS);
