import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { SupportTicket, TicketStatus } from '@domain/support/tickets';
import { useAction } from './useAction';
import { useIdempotencyKey } from './useIdempotencyKey';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useRuntime } from './useRuntime';

export function useInbox(status: TicketStatus) {
  const { api } = useRuntime();
  useRefetchOnFocus('inbox');
  return usePagedQuery(['inbox', status], cursor =>
    api.support.listTickets(status, cursor),
  );
}

export function useThread(id: string) {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const getReplyId = useIdempotencyKey();
  const ticket = useQuery({
    queryKey: ['ticket', id],
    queryFn: () => api.support.readTicket(id),
    staleTime: 0,
  });
  const screenshotUrl = ticket.data?.screenshotUrl;
  const showTicket = (updated: SupportTicket) =>
    queryClient.setQueryData(['ticket', id], updated);
  return {
    ticket,
    screenshot: useQuery({
      queryKey: ['screenshot', id],
      queryFn: screenshotUrl
        ? () => api.support.getScreenshot(screenshotUrl)
        : skipToken,
    }),
    reply: useMutation({
      mutationFn: (text: string) =>
        api.support.sendReply(id, { id: getReplyId(text), text }),
      onSuccess: showTicket,
    }),
    statusChange: useAction(async (status: TicketStatus) =>
      showTicket(await api.support.setStatus(id, status)),
    ),
  };
}
