import { eq } from 'drizzle-orm';
import { ticketReplies, tickets } from '../db/schema';
import { getErrorDetails } from '../errorDetails';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { requireTicket } from './queries';

/** Mails `reply` first, so that a failed send leaves the ticket unchanged. */
export async function sendReply(
  { db, sendMail, logger }: Services,
  reply: typeof ticketReplies.$inferInsert,
): Promise<void> {
  const ticket = await requireTicket(db, reply.ticketId);
  if (!ticket.email) {
    throw new HttpError('no_address', 'The ticket has no e-mail address');
  }
  const isRetry =
    reply.id !== undefined &&
    (await db.$count(ticketReplies, eq(ticketReplies.id, reply.id))) > 0;
  if (isRetry) {
    return;
  }
  const quotedMessage = ticket.message.replace(/^/gm, '> ');
  try {
    await sendMail({
      to: ticket.email,
      subject: 'Your message to Lovage',
      text: `${reply.text}\n\nLovage support\n\nYou wrote:\n${quotedMessage}`,
    });
  } catch (error) {
    logger.error({ code: getErrorDetails(error).code }, 'reply mail failed');
    throw new HttpError(
      'mail_failed',
      'The mail server did not accept the reply',
    );
  }
  await db.transaction(async transaction => {
    await transaction.insert(ticketReplies).values(reply).onConflictDoNothing();
    await transaction
      .update(tickets)
      .set({ status: 'answered' })
      .where(eq(tickets.id, ticket.id));
  });
}
