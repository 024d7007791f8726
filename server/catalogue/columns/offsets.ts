import { IntegerColumn } from './integerColumn';

/** Locates variable-length values that are stored back to back. */
export class Offsets {
  private readonly ends = new IntegerColumn();

  get length(): number {
    return this.ends.length;
  }

  appendEnd(end: number): void {
    this.ends.appendValue(end);
  }

  getStart(index: number): number {
    return index === 0 ? 0 : this.ends.getValue(index - 1);
  }

  /** The end is exclusive. */
  getEnd(index: number): number {
    return this.ends.getValue(index);
  }
}
