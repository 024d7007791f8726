import type { Page } from '@domain/api/types';
import type {
  NewTicket,
  SupportTicket,
  TicketStatus,
} from '@domain/support/tickets';
import type { Http } from './http';

export function createSupportApi(http: Http) {
  return {
    sendTicket: (ticket: NewTicket) => http.post('/tickets', ticket),
    listTickets: (status: TicketStatus, cursor?: string) =>
      http.get<Page<SupportTicket>>('/tickets', { status, cursor }),
    readTicket: (id: string) => http.get<SupportTicket>(`/tickets/${id}`),
    getScreenshot: (screenshotUrl: string) =>
      http.get<{ image: string }>(screenshotUrl),
    sendReply: (ticketId: string, reply: { id: string; text: string }) =>
      http.post<SupportTicket>(`/tickets/${ticketId}/replies`, reply),
    setStatus: (id: string, status: TicketStatus) =>
      http.patch<SupportTicket>(`/tickets/${id}`, { status }),
  };
}
