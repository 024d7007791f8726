import { createHmac } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import proxyAddress from 'proxy-addr';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../db/schema';
import type { Settings } from '../settings';
import { HttpError } from './errors';
import type { RequestContext } from './router';

const QUARTER_HOUR = 15 * 60;
const HOUR = 60 * 60;

/** `points` requests are allowed per `duration` seconds. */
export const DEFAULT_RATE_LIMITS = {
  signInPerIp: { points: 40, duration: QUARTER_HOUR },
  signInPerAccount: { points: 10, duration: QUARTER_HOUR },
  registrationPerIp: { points: 20, duration: HOUR },
  resetPerIp: { points: 20, duration: HOUR },
  resetPerAccount: { points: 4, duration: HOUR },
  importPerAccount: { points: 60, duration: HOUR },
  uploadPerAccount: { points: 60, duration: HOUR },
  ticketPerIp: { points: 10, duration: HOUR },
};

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
      new RateLimiterPostgres({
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

  return {
    /** Counts one request against `key`, by default the client's IP address. */
    async consume(
      context: RequestContext,
      name: keyof RateLimits,
      key = proxyAddress(context.env.incoming, isTrustedProxy),
    ): Promise<void> {
      try {
        await limiters.get(name)?.consume(hashKey(key));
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
    },
    async reset(name: keyof RateLimits, key: string): Promise<void> {
      await limiters.get(name)?.delete(hashKey(key));
    },
  };
}
