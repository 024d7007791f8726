import { subDays } from 'date-fns/subDays';
import { and, eq, isNotNull, lt, notExists } from 'drizzle-orm';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from './db/connection';
import { pictures, profiles, recipes, sessions } from './db/schema';
import { getCurrentTimestamp } from './db/schema/columns';
import { getErrorDetails } from './errorDetails';
import { isObsoleteRecipe } from './recipes/queries';

const PURGE_QUEUE = 'purge';
const HOURLY = '17 * * * *';
// An unsaved recipe draft on a phone may still refer to its picture.
const UNUSED_PICTURE_DAYS = 30;

export interface Jobs {
  enqueuePurge(): Promise<void>;
  stop(): Promise<void>;
}

async function purgeObsoleteRows(db: Database): Promise<void> {
  await db.delete(profiles).where(isNotNull(profiles.deletedAt));
  await db
    .delete(sessions)
    .where(lt(sessions.expiresAt, getCurrentTimestamp()));
  await db.delete(recipes).where(isObsoleteRecipe(db));
  const pictureCutoff = subDays(new Date(), UNUSED_PICTURE_DAYS).toISOString();
  await db
    .delete(pictures)
    .where(
      and(
        isNotNull(pictures.ownerUid),
        lt(pictures.createdAt, pictureCutoff),
        notExists(
          db.select().from(recipes).where(eq(recipes.pictureId, pictures.id)),
        ),
      ),
    );
}

export async function startJobs(
  pool: Pool,
  db: Database,
  logger: Logger,
): Promise<Jobs> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
  });
  const logQueueError = (error: unknown) =>
    logger.error({ error: getErrorDetails(error) }, 'job queue failed');
  boss.on('error', logQueueError);
  await boss.start();
  await boss.createQueue(PURGE_QUEUE);
  await boss.schedule(PURGE_QUEUE, HOURLY);
  await boss.work(PURGE_QUEUE, () => purgeObsoleteRows(db));

  // The job carries no uid, so the queue's tables keep no trace of an account.
  // A failure is only logged, because the next job purges every deleted account.
  async function enqueuePurge() {
    await boss.send(PURGE_QUEUE, {}).catch(logQueueError);
  }

  // Resumes a purge that a crash has interrupted.
  if ((await db.$count(profiles, isNotNull(profiles.deletedAt))) > 0) {
    await enqueuePurge();
  }
  return { enqueuePurge, stop: () => boss.stop() };
}
