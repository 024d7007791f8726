import { desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { groupBy } from '@domain/collections';
import type { SupportTicket } from '@domain/support/tickets';
import type { Database } from '../db/connection';
import { profiles, ticketReplies, tickets } from '../db/schema';
import { requireFound } from '../http/errors';
import type { PageRequest } from '../http/pagination';

const DELETED_AUTHOR = 'Lovage support';

export function getScreenshotUrl(ticketId: string): string {
  return `/tickets/${ticketId}/screenshot`;
}

/** Newest first. */
export async function selectTickets(
  db: Database,
  condition: SQL | undefined,
  page?: PageRequest,
): Promise<SupportTicket[]> {
  const { screenshot, ...columns } = getTableColumns(tickets);
  const query = db
    .select({
      ...columns,
      hasScreenshot: sql<boolean>`${screenshot} is not null`,
    })
    .from(tickets)
    .where(condition)
    .orderBy(desc(tickets.createdAt), tickets.id);
  const rows = await (page
    ? query.limit(page.limit).offset(page.cursor)
    : query);
  const replies = await db
    .select({ reply: ticketReplies, author: profiles.email })
    .from(ticketReplies)
    .leftJoin(profiles, eq(profiles.uid, ticketReplies.authorUid))
    .where(
      inArray(
        ticketReplies.ticketId,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(ticketReplies.at);
  const repliesByTicketId = groupBy(replies, ({ reply }) => reply.ticketId);
  return rows.map(({ hasScreenshot, ...ticket }) => ({
    ...ticket,
    screenshotUrl: hasScreenshot ? getScreenshotUrl(ticket.id) : null,
    replies: (repliesByTicketId.get(ticket.id) ?? []).map(
      ({ reply, author }) => ({
        author: author ?? DELETED_AUTHOR,
        text: reply.text,
        at: reply.at,
      }),
    ),
  }));
}

export async function requireTicket(db: Database, id: string) {
  const [ticket] = await selectTickets(db, eq(tickets.id, id));
  return requireFound(ticket, 'ticket');
}
