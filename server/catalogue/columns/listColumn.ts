import type { Column } from './column';
import { DictionaryColumn } from './dictionaryColumn';
import { Offsets } from './offsets';

/** Lists of strings that recur, such as ingredient ids or tags. */
export class ListColumn implements Column<string[]> {
  /** The items of all lists, back to back. */
  readonly items = new DictionaryColumn<string>();
  readonly offsets = new Offsets();

  appendValue(list: readonly string[]): void {
    for (const item of list) {
      this.items.appendValue(item);
    }
    this.offsets.appendEnd(this.items.codes.length);
  }

  getValue(index: number): string[] {
    const list: string[] = [];
    const end = this.offsets.getEnd(index);
    for (let offset = this.offsets.getStart(index); offset < end; offset++) {
      list.push(this.items.getValue(offset));
    }
    return list;
  }
}
