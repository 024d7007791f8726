import { useEffect, useState } from 'react';

const DEFAULT_DELAY_MS = 150;

/** Follows `value` once it has stopped changing. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs = DEFAULT_DELAY_MS,
): Value {
  const [debounced, setDebounced] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debounced;
}
