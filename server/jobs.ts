import { subDays } from 'date-fns/subDays';
import { and, eq, isNotNull, lt, notExists } from 'drizzle-orm';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from './db/connection';
import { pictures, planSlots, profiles, recipes, sessions } from './db/schema';
import { getCurrentTimestamp } from './db/schema/columns';
import { getErrorDetails } from './errorDetails';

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
  await db
    .delete(recipes)
    .where(
      and(
        isNotNull(recipes.ownerUid),
        eq(recipes.status, 'archived'),
        notExists(
          db.select().from(planSlots).where(eq(planSlots.recipeId, recipes.id)),
        ),
      ),
    );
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
  boss.on('error', error =>
    logger.error({ error: getErrorDetails(error) }, 'job queue failed'),
  );
  await boss.start();
  await boss.createQueue(PURGE_QUEUE);
  // The schedule also covers a crash between a deletion and its enqueue.
  await boss.schedule(PURGE_QUEUE, HOURLY);
  await boss.work(PURGE_QUEUE, () => purgeObsoleteRows(db));
  return {
    // The job carries no uid, so the queue's tables keep no trace of an account.
    async enqueuePurge() {
      await boss.send(PURGE_QUEUE, {});
    },
    stop: () => boss.stop(),
  };
}
