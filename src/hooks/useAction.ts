import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/i18n/describeError';
import { isRejection } from '@/services/requestError';
import { useFeedback } from './useFeedback';

/** A mutation that reports a failure in a toast, with Retry where that may help. */
export function useAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const mutation: UseMutationResult<unknown, Error, Input> = useMutation({
    mutationFn: input => action(input),
    onError(error, input) {
      const retry = {
        label: t('common.retry'),
        onPress: () => mutation.mutate(input),
      };
      showToast(describeError(error), isRejection(error) ? undefined : retry);
    },
  });
  return mutation;
}
