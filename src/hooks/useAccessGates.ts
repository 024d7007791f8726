import { useStore } from 'jotai';
import { useMemo } from 'react';
import { isPlusAtom, uidAtom } from '@/store/atoms/account';
import {
  paywallPromptAtom,
  signInPromptAtom,
  type PaywallReason,
  type SignInReason,
} from '@/store/atoms/overlays';
import { openPrompt } from '@/store/openPrompt';

/** Each gate resolves to true when the action that asked may go on. */
export function useAccessGates() {
  const store = useStore();
  return useMemo(() => {
    const requireAccount = async (reason: SignInReason) =>
      store.get(uidAtom) !== null ||
      openPrompt(store, signInPromptAtom, reason);
    const openPaywall = (reason: PaywallReason) =>
      openPrompt(store, paywallPromptAtom, reason);
    return {
      requireAccount,
      openPaywall,
      hasPlus: () => store.get(isPlusAtom),
    };
  }, [store]);
}
