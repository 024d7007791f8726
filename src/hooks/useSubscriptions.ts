import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { uidAtom } from '@/store/atoms/account';
import { useRuntime } from './useRuntime';

/** Undefined for a guest, and in a build without a store. */
export function useSubscriptions() {
  const { device, createSubscriptions } = useRuntime();
  const uid = useAtomValue(uidAtom);
  return useMemo(
    () => (uid ? createSubscriptions?.(uid, device.storage) : undefined),
    [createSubscriptions, device, uid],
  );
}
