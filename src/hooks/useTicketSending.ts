import { useMutation } from '@tanstack/react-query';
import { supportMessageAtom } from '@/store/atoms/overlays';
import { useRuntime } from './useRuntime';

export function useTicketSending() {
  const { api, store } = useRuntime();
  return useMutation({
    mutationFn: api.support.sendTicket,
    onSuccess: () => store.set(supportMessageAtom, ''),
  });
}
