import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import {
  newTicketSchema,
  replySchema,
  ticketQuerySchema,
  ticketStatusSchema,
  type SupportTicket,
} from '@domain/support/tickets';
import {
  findProfile,
  requireProfile,
  requireRole,
} from '../auth/authentication';
import { tickets } from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { requireFound } from '../http/errors';
import { parseBody, parseQuery, parseUuidParameter } from '../http/input';
import { createPage } from '../http/pagination';
import { createRouter } from '../http/router';
import { decodeDataUri, encodePicture } from '../pictures/encodePicture';
import type { Services } from '../services';
import { getScreenshotUrl, requireTicket, selectTickets } from './queries';
import { sendReply } from './sendReply';

export function createTicketRoutes(services: Services) {
  const { db, rateLimiter } = services;
  const requireSupport = requireRole('support');

  return createRouter()
    .post('/', async context => {
      await rateLimiter.consume(context, 'ticketPerIp');
      const { screenshot, ...ticket } = await parseBody(
        context,
        newTicketSchema,
      );
      const profile = findProfile(context);
      const fields = {
        ...ticket,
        id: ticket.id ?? randomUUID(),
        uid: profile?.uid ?? null,
        email: profile?.email ?? (ticket.email || null),
        status: 'open' as const,
        createdAt: getCurrentTimestamp(),
      };
      await db
        .insert(tickets)
        .values({
          ...fields,
          screenshot: screenshot
            ? await encodePicture(decodeDataUri(screenshot))
            : null,
        })
        .onConflictDoNothing();
      // Built from the request, so that reusing an id reveals no stored ticket.
      const created: SupportTicket = {
        ...fields,
        screenshotUrl: screenshot ? getScreenshotUrl(fields.id) : null,
        replies: [],
      };
      return context.json(created, 201);
    })
    .get('/', requireSupport, async context => {
      const { status, ...page } = parseQuery(context, ticketQuerySchema);
      const condition = status && eq(tickets.status, status);
      const [items, total] = await Promise.all([
        selectTickets(db, condition, page),
        db.$count(tickets, condition),
      ]);
      return context.json(createPage(items, total, page));
    })
    .get('/:id', requireSupport, async context =>
      context.json(await requireTicket(db, parseUuidParameter(context))),
    )
    .get('/:id/screenshot', requireSupport, async context => {
      const [row] = await db
        .select({ screenshot: tickets.screenshot })
        .from(tickets)
        .where(eq(tickets.id, parseUuidParameter(context)));
      const screenshot = requireFound(
        row?.screenshot,
        'ticket with a screenshot',
      );
      return context.json({
        image: `data:image/webp;base64,${screenshot.toString('base64')}`,
      });
    })
    .patch('/:id', requireSupport, async context => {
      const id = parseUuidParameter(context);
      const { status } = await parseBody(context, ticketStatusSchema);
      await db.update(tickets).set({ status }).where(eq(tickets.id, id));
      return context.json(await requireTicket(db, id));
    })
    .post('/:id/replies', requireSupport, async context => {
      const ticketId = parseUuidParameter(context);
      const reply = await parseBody(context, replySchema);
      const authorUid = requireProfile(context).uid;
      await sendReply(services, { ...reply, ticketId, authorUid });
      return context.json(await requireTicket(db, ticketId), 201);
    });
}
