/** An append-only sequence that stores its values outside the JavaScript heap. */
export interface Column<Value> {
  appendValue(value: Value): void;
  getValue(index: number): Value;
}
