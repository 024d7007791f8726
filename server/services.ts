import type { Logger } from 'pino';
import type { VerifyPurchase } from './account/entitlements';
import type { AccessTokens } from './auth/accessTokens';
import type { GetCatalogue } from './catalogue/catalogueCache';
import type { Database } from './db/connection';
import type { RateLimiter } from './http/rateLimiter';
import type { Jobs } from './jobs';
import type { SendMail } from './mailer';
import type { Settings } from './settings';

/** The dependencies that every route module receives. */
export interface Services {
  settings: Settings;
  logger: Logger;
  db: Database;
  getCatalogue: GetCatalogue;
  accessTokens: AccessTokens;
  rateLimiter: RateLimiter;
  sendMail: SendMail;
  jobs: Jobs;
  verifyPurchase: VerifyPurchase | undefined;
}
