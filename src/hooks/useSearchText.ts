import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

/** The text of a search field, and the query `q` that follows it once typing pauses. */
export function useSearchText() {
  const [value, onChangeText] = useState('');
  return {
    q: useDebouncedValue(value.trim()),
    fieldProps: { value, onChangeText },
  };
}
