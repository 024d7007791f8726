import { listUnique } from '@domain/collections';
import { BOUNDED_NUTRIENTS } from '@domain/nutrition/nutrientRange';
import type { Nutrients } from '@domain/nutrition/nutrients';
import { BALANCE_NUTRIENTS } from '@domain/plans/planNutrients';
import type { Column } from './column';
import { DictionaryColumn } from './dictionaryColumn';

const STORED_KEYS = listUnique([...BOUNDED_NUTRIENTS, ...BALANCE_NUTRIENTS]);

type AmountColumns = Record<
  (typeof STORED_KEYS)[number],
  DictionaryColumn<number | undefined>
>;

/** One dictionary column per nutrient: amounts are rounded, so they recur. */
export class NutrientsColumn implements Column<Nutrients> {
  readonly amounts = Object.fromEntries(
    STORED_KEYS.map(key => [key, new DictionaryColumn()]),
  ) as AmountColumns;

  appendValue(nutrients: Nutrients): void {
    for (const key of STORED_KEYS) {
      this.amounts[key].appendValue(nutrients[key]);
    }
  }

  getValue(index: number): Nutrients {
    const nutrients: Nutrients = {};
    for (const key of STORED_KEYS) {
      nutrients[key] = this.amounts[key].getValue(index);
    }
    return nutrients;
  }
}
