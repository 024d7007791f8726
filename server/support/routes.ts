import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import {
  newTicketSchema,
  replySchema,
  ticketQuerySchema,
  ticketStatusSchema,
} from '@domain/support/tickets';
import {
  findProfile,
  requireProfile,
  requireRole,
} from '../auth/authentication';
import { tickets } from '../db/schema';
import { requireFound } from '../http/errors';
import { parseBody, parseQuery, parseUuidParameter } from '../http/input';
import { createPage } from '../http/pagination';
import { createRouter } from '../http/router';
import { decodeDataUri, encodePicture } from '../pictures/encodePicture';
import type { Services } from '../services';
import { requireTicket, selectTickets } from './queries';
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
      const id = ticket.id ?? randomUUID();
      await db
        .insert(tickets)
        .values({
          ...ticket,
          id,
          uid: profile?.uid,
          email: profile?.email ?? (ticket.email || null),
          screenshot: screenshot
            ? await encodePicture(decodeDataUri(screenshot))
            : null,
        })
        .onConflictDoNothing();
      return context.json({ id, status: 'open' }, 201);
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
