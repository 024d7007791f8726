import { pino } from 'pino';
import type { VerifyPurchase } from './account/entitlements';
import { createApp } from './app';
import { createAccessTokens } from './auth/accessTokens';
import { createCatalogueCache } from './catalogue/catalogueCache';
import { loadContent } from './content/loadContent';
import { connectDatabase } from './db/connection';
import { migrateDatabase, runWithStartupLock } from './db/startup';
import { startHttpServer } from './http/httpServer';
import {
  createRateLimiter,
  DEFAULT_RATE_LIMITS,
  type RateLimits,
} from './http/rateLimiter';
import { startJobs } from './jobs';
import { createMailer } from './mailer';
import { CONTENT_DIRECTORY } from './paths';
import type { Services } from './services';
import type { Settings } from './settings';

export interface ServerOptions {
  /** Without a verifier, every purchase is refused. */
  verifyPurchase?: VerifyPurchase;
  rateLimits?: RateLimits;
  /** Runs after the database is ready and before the port opens. */
  beforeListen?: (services: Services) => Promise<void>;
}

export async function startServer(
  settings: Settings,
  options: ServerOptions = {},
) {
  const logger = pino({ level: settings.logLevel });
  const { pool, db } = connectDatabase(settings.databaseUrl, logger);
  const jobs = await runWithStartupLock(pool, async () => {
    await migrateDatabase(db);
    await loadContent(db, CONTENT_DIRECTORY);
    return startJobs(pool, db, logger);
  });
  const services: Services = {
    settings,
    logger,
    db,
    jobs,
    getCatalogue: createCatalogueCache(db),
    accessTokens: await createAccessTokens(settings.jwtSecret),
    rateLimiter: createRateLimiter(
      pool,
      settings,
      options.rateLimits ?? DEFAULT_RATE_LIMITS,
    ),
    sendMail: createMailer(settings),
    verifyPurchase: options.verifyPurchase,
  };
  // Builds the search index before the first request needs it.
  await services.getCatalogue();
  await options.beforeListen?.(services);

  const app = createApp(services);
  const httpServer = await startHttpServer(app, settings);
  const { port } = httpServer;
  logger.info({ port }, 'listening');

  async function close() {
    await httpServer.close();
    await jobs.stop();
    await pool.end();
  }
  return { app, services, port, close };
}
