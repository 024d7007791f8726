import {
  DEFAULT_RATE_LIMITS,
  type RateLimits,
} from '../../server/http/rateLimiter';

export const DEV_RATE_LIMITS = Object.fromEntries(
  Object.entries(DEFAULT_RATE_LIMITS).map(([name, limit]) => [
    name,
    { ...limit, points: 1_000_000 },
  ]),
) as RateLimits;
