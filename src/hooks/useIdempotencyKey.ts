import { useRef } from 'react';
import uuid from 'react-native-uuid';

/** Returns the same id while `text` is unchanged, so a retry is stored once. */
export function useIdempotencyKey(): (text: string) => string {
  const lastRef = useRef<{ text: string; id: string }>(null);
  return text => {
    if (lastRef.current?.text !== text) {
      lastRef.current = { text, id: uuid.v4() };
    }
    return lastRef.current.id;
  };
}
