import type { Nutrients } from '@domain/nutrition/nutrients';
import { RETAINED_NUTRIENTS } from '@domain/plans/plannable';
import type { Column } from './column';
import { DictionaryColumn } from './dictionaryColumn';

type AmountColumns = Record<
  (typeof RETAINED_NUTRIENTS)[number],
  DictionaryColumn<number | undefined>
>;

/** One dictionary column per nutrient: amounts are rounded, so they recur. */
export class NutrientsColumn implements Column<Nutrients> {
  readonly amounts = Object.fromEntries(
    RETAINED_NUTRIENTS.map(key => [key, new DictionaryColumn()]),
  ) as AmountColumns;

  appendValue(nutrients: Nutrients): void {
    for (const key of RETAINED_NUTRIENTS) {
      this.amounts[key].appendValue(nutrients[key]);
    }
  }

  getValue(index: number): Nutrients {
    const nutrients: Nutrients = {};
    for (const key of RETAINED_NUTRIENTS) {
      nutrients[key] = this.amounts[key].getValue(index);
    }
    return nutrients;
  }
}
