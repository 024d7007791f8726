import type { Column } from './column';
import { IntegerColumn } from './integerColumn';

/** Stores each distinct value once, and a code for each occurrence. */
export class DictionaryColumn<Value> implements Column<Value> {
  readonly dictionary: Value[] = [];
  /** Indexes into `dictionary`. */
  readonly codes = new IntegerColumn();
  private readonly codesByValue = new Map<Value, number>();

  appendValue(value: Value): void {
    let code = this.findCode(value);
    if (code === undefined) {
      code = this.dictionary.length;
      this.dictionary.push(value);
      this.codesByValue.set(value, code);
    }
    this.codes.appendValue(code);
  }

  getValue(index: number): Value {
    return this.dictionary[this.codes.getValue(index)] as Value;
  }

  findCode(value: Value): number | undefined {
    return this.codesByValue.get(value);
  }
}
