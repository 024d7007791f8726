import type { Column } from './column';

const INITIAL_CAPACITY = 256;
const MAX_UINT16 = 0xffff;

/** Unsigned integers, in 16 bits each until a value needs 32. */
export class IntegerColumn implements Column<number> {
  length = 0;
  private array: Uint16Array | Uint32Array = new Uint16Array(INITIAL_CAPACITY);

  appendValue(value: number): void {
    if (value > MAX_UINT16 && this.array instanceof Uint16Array) {
      this.array = new Uint32Array(this.array);
    }
    if (this.length === this.array.length) {
      this.doubleCapacity();
    }
    this.array[this.length++] = value;
  }

  getValue(index: number): number {
    return this.array[index] ?? 0;
  }

  /** Returns a view of the values, not a copy. */
  getArray(): Uint16Array | Uint32Array {
    return this.array.subarray(0, this.length);
  }

  private doubleCapacity(): void {
    const { array } = this;
    const TypedArray = array instanceof Uint16Array ? Uint16Array : Uint32Array;
    this.array = new TypedArray(2 * array.length);
    this.array.set(array);
  }
}
