import { useMutation } from '@tanstack/react-query';
import { useRuntime } from './useRuntime';

export function useResetCodeRequest(onSent: (email: string) => void) {
  return useMutation({
    mutationFn: useRuntime().api.signIn.requestResetCode,
    onSuccess: (_result, email) => onSent(email),
  });
}

export function usePasswordReplacement(onSuccess: () => void) {
  return useMutation({
    mutationFn: useRuntime().api.account.replacePassword,
    onSuccess,
  });
}
