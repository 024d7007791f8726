import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { TicketStatus } from '@domain/support/tickets';
import { createOwnerColumn, profiles } from './accounts';
import { bytea, getCurrentTimestamp, isoTimestamp } from './columns';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey(),
    uid: createOwnerColumn(),
    email: text(),
    message: text().notNull(),
    screenshot: bytea(),
    appVersion: text().notNull(),
    screen: text().notNull(),
    system: text().notNull(),
    status: text().$type<TicketStatus>().notNull().default('open'),
    createdAt: isoTimestamp().notNull().$defaultFn(getCurrentTimestamp),
  },
  table => [
    index('tickets_uid_index').on(table.uid),
    index('tickets_status_index').on(table.status, table.createdAt),
  ],
);

export const ticketReplies = pgTable(
  'ticket_replies',
  {
    id: uuid().primaryKey().defaultRandom(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    authorUid: uuid().references(() => profiles.uid, { onDelete: 'set null' }),
    text: text().notNull(),
    at: isoTimestamp().notNull().$defaultFn(getCurrentTimestamp),
  },
  table => [index('ticket_replies_ticket_index').on(table.ticketId)],
);
