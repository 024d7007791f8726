import type { Logger } from 'pino';
import { getErrorDetails } from './errorDetails';

const SAMPLE_URL = 'postgres://lovage:lovage@localhost:5432/lovage';

const DATABASE_ADVICE: [RegExp, string][] = [
  [
    /^57P03|ECONN|ENOTFOUND|EAI_AGAIN|UNREACH|ETIMEDOUT|Connection terminated|timeout expired/,
    `PostgreSQL is not reachable. Start it, or set DATABASE_URL to its address, such as ${SAMPLE_URL}`,
  ],
  [
    /^28|SASL/,
    `PostgreSQL refused the login. Set DATABASE_URL with a valid user and password, such as ${SAMPLE_URL}`,
  ],
  [
    /^42501/,
    'The PostgreSQL role in DATABASE_URL lacks a privilege. It must own the database; dev and tests also need CREATEDB (ALTER ROLE lovage CREATEDB)',
  ],
  [/^3D000/, 'The database in DATABASE_URL does not exist. Create it first'],
];

export function describeStartupError(error: unknown): string {
  const { code, message } = getErrorDetails(error);
  const advice = DATABASE_ADVICE.find(([pattern]) =>
    pattern.test(`${code} ${message}`),
  );
  return advice ? `${advice[1]} (${message})` : message;
}

export function exitWithError(error: unknown): never {
  console.error(describeStartupError(error));
  process.exit(1);
}

/** Calls `close` once on SIGINT or SIGTERM, then exits. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= close().then(() => process.exit(0), exitWithError);
    });
  }
}

/**
 * pg-boss does not await the query that records a job's result. Without this
 * listener, a database outage during a job would terminate the process.
 */
export function logUnhandledRejections(logger: Logger): void {
  process.on('unhandledRejection', error =>
    logger.error({ error: getErrorDetails(error) }, 'unhandled rejection'),
  );
}
