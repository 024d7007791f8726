import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { SignInResult } from '@domain/account/types';
import type { Credentials } from '@/services/accountApi';
import { guestPreferencesAtom } from '@/store/atoms/account';
import { signInPromptAtom } from '@/store/atoms/overlays';
import { useRuntime } from './useRuntime';

/** Signs in with `request`, then returns to the action that asked for an account. */
function useSessionStart<Input>(
  request: (input: Input) => Promise<SignInResult>,
) {
  const { session, store, synchronize } = useRuntime();
  const navigation = useNavigation();
  return useMutation({
    async mutationFn(input: Input) {
      await session.signIn(await request(input));
      // The action needs the account's data. After an expiry it is there, and
      // the running sync is itself waiting for this sign-in.
      if (store.get(signInPromptAtom)?.request !== 'expired') {
        await Promise.allSettled([synchronize()]);
      }
      const prompt = store.get(signInPromptAtom);
      if (prompt) {
        prompt.resolve(true);
        navigation.getParent()?.goBack();
      }
    },
  });
}

/** A new account takes over the guest's preferences. */
export function useSignIn(isRegistering: boolean) {
  const { api, store } = useRuntime();
  return useSessionStart((credentials: Credentials) =>
    isRegistering
      ? api.signIn.registerAccount({
          ...credentials,
          preferences: store.get(guestPreferencesAtom),
        })
      : api.signIn.logIn(credentials),
  );
}

export function useSignInByCode() {
  return useSessionStart(useRuntime().api.signIn.redeemResetCode);
}
