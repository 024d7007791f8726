import type { Column } from './column';
import { Offsets } from './offsets';

/** Strings that rarely recur, such as ids or titles, stored as UTF-8. */
export class TextColumn implements Column<string> {
  private bytes = Buffer.alloc(0);
  private readonly offsets = new Offsets();

  get length(): number {
    return this.offsets.length;
  }

  appendValue(text: string): void {
    const start = this.offsets.getStart(this.length);
    const end = start + Buffer.byteLength(text);
    if (end > this.bytes.length) {
      const largerBytes = Buffer.alloc(2 * end);
      this.bytes.copy(largerBytes);
      this.bytes = largerBytes;
    }
    this.bytes.write(text, start);
    this.offsets.appendEnd(end);
  }

  getValue(index: number): string {
    const { bytes, offsets } = this;
    return bytes.toString(
      'utf8',
      offsets.getStart(index),
      offsets.getEnd(index),
    );
  }
}
