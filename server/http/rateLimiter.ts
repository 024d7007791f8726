import { createHmac } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import proxyAddress from 'proxy-addr';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { rateLimits } from '../db/schema';
import type { Settings } from '../settings';
import { HttpError } from './errors';
import type { RequestContext } from './router';

const MINUTE = 60;
const QUARTER_HOUR = 15 * MINUTE;
const HOUR = 60 * MINUTE;

/** Counted in PostgreSQL, across all server copies. */
const SHARED_LIMITS = {
  signInPerIp: { points: 40, duration: QUARTER_HOUR },
  signInPerAccount: { points: 10, duration: QUARTER_HOUR },
  registrationPerIp: { points: 20, duration: HOUR },
  resetPerIp: { points: 20, duration: HOUR },
  resetPerAccount: { points: 4, duration: HOUR },
  importPerAccount: { points: 60, duration: HOUR },
  uploadPerAccount: { points: 60, duration: HOUR },
  ticketPerIp: { points: 10, duration: HOUR },
};

/** These protect one process's CPU time, so each process counts in its memory. */
const PROCESS_LIMITS = {
  searchPerClient: { points: 1200, duration: MINUTE },
  estimatePerClient: { points: 300, duration: MINUTE },
  previewPerClient: { points: 120, duration: MINUTE },
  generationPerClient: { points: 60, duration: MINUTE },
  swapPerClient: { points: 120, duration: MINUTE },
};

/** `points` requests are allowed per `duration` seconds. */
export const DEFAULT_RATE_LIMITS = { ...SHARED_LIMITS, ...PROCESS_LIMITS };

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
export type RateLimiter = ReturnType<typeof createRateLimiter>;

export function createRateLimiter(
  pool: Pool,
  settings: Settings,
  limits: RateLimits,
) {
  const isTrustedProxy = proxyAddress.compile(settings.trustedProxies);
  const limiters = new Map(
    Object.entries(limits).map(([name, limit]) => [
      name,
      name in PROCESS_LIMITS
        ? new RateLimiterMemory(limit)
        : new RateLimiterPostgres({
            ...limit,
            keyPrefix: name,
            storeClient: pool,
            storeType: 'pool',
            tableName: getTableName(rateLimits),
            tableCreated: true,
          }),
    ]),
  );
  // The table outlives a deleted account, so it stores no addresses or uids.
  const hashKey = (key: string) =>
    createHmac('sha256', settings.jwtSecret).update(key).digest('base64url');
  const getIpAddress = (context: RequestContext) =>
    proxyAddress(context.env.incoming, isTrustedProxy);

  async function consumePoint(
    context: RequestContext,
    name: keyof RateLimits,
    key: string,
  ): Promise<void> {
    try {
      await limiters.get(name)?.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      const waitSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      context.header('retry-after', String(waitSeconds));
      throw new HttpError(
        'rate_limited',
        `Too many attempts. Try again in ${Math.ceil(waitSeconds / 60)} min.`,
      );
    }
  }

  return {
    /** Counts one request against `key`, by default the client's IP address. */
    consume(
      context: RequestContext,
      name: keyof typeof SHARED_LIMITS,
      key = getIpAddress(context),
    ): Promise<void> {
      return consumePoint(context, name, hashKey(key));
    },
    /** Counts one request against its account, or a guest's against its IP address. */
    consumeForClient(
      context: RequestContext,
      name: keyof typeof PROCESS_LIMITS,
    ): Promise<void> {
      const uid = context.get('session')?.profile.uid;
      return consumePoint(context, name, uid ?? getIpAddress(context));
    },
    async reset(name: keyof typeof SHARED_LIMITS, key: string): Promise<void> {
      await limiters.get(name)?.delete(hashKey(key));
    },
  };
}
