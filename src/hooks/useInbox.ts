import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import type { SupportTicket, TicketStatus } from '@domain/support/tickets';
import { replyDraftsAtom } from '@/store/atoms/settings';
import { useAction } from './useAction';
import { useIdempotencyKey } from './useIdempotencyKey';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useRuntime } from './useRuntime';

const THREAD_REFRESH_MS = 10_000;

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
  const setReplyDrafts = useSetAtom(replyDraftsAtom);
  const getReplyId = useIdempotencyKey();
  const ticket = useQuery({
    queryKey: ['ticket', id],
    queryFn: () => api.support.readTicket(id),
    staleTime: 0,
    // Shows another agent's reply before this one is sent.
    refetchInterval: THREAD_REFRESH_MS,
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
      onSuccess(updated) {
        showTicket(updated);
        // Here, because the form may have closed during the request.
        setReplyDrafts(drafts =>
          drafts.filter(({ ticketId }) => ticketId !== id),
        );
      },
    }),
    statusChange: useAction(async (status: TicketStatus) =>
      showTicket(await api.support.setStatus(id, status)),
    ),
  };
}
