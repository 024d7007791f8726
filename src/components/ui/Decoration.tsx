import type { PropsWithChildren } from 'react';
import { useIsLargeText } from '@/theme';

/** A picture or icon beside text. It is left out when large text needs its width. */
export function Decoration({ children }: PropsWithChildren) {
  return useIsLargeText() ? null : children;
}
