import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { logUnhandledRejections } from '../../server/processLifecycle';
import { parseSettings, readEnvironment } from '../../server/settings';
import { startServer } from '../../server/startServer';
import { ensureDatabaseExists, getDevDatabaseUrl } from './databases';
import { DEV_RATE_LIMITS } from './rateLimits';
import { startSmtpServer, type ReceivedMail } from './smtpServer';
import {
  createTestAccounts,
  TEST_ACCOUNTS,
  TEST_PASSWORD,
} from './testAccounts';
import { verifyLocalPurchase } from './verifyLocalPurchase';

const SECRET_PATH = path.join(__dirname, '..', '..', '.dev', 'jwt-secret');

function readOrCreateSecret(): string {
  if (!existsSync(SECRET_PATH)) {
    mkdirSync(path.dirname(SECRET_PATH), { recursive: true });
    writeFileSync(SECRET_PATH, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return readFileSync(SECRET_PATH, 'utf8');
}

function printMail({ recipients, subject, text }: ReceivedMail) {
  console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n${text}`);
}

export async function startDevServer() {
  const databaseUrl = getDevDatabaseUrl();
  if (process.env.NODE_ENV === 'production') {
    throw new Error(
      'The dev server creates test logins, so it refuses NODE_ENV=production. Use npm run build and npm start',
    );
  }
  await ensureDatabaseExists(databaseUrl);
  const smtpServer = await startSmtpServer(printMail);
  const settings = parseSettings({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: readOrCreateSecret(),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Lovage <hello@lovage.test>',
    LOG_LEVEL: 'warn',
    ...readEnvironment(),
    HOST: '127.0.0.1',
  });
  const server = await startServer(settings, {
    verifyPurchase: verifyLocalPurchase,
    rateLimits: DEV_RATE_LIMITS,
    beforeListen: createTestAccounts,
  });
  logUnhandledRejections(server.services.logger);
  const url = `http://127.0.0.1:${server.port}`;
  const emails = TEST_ACCOUNTS.map(({ email }) => email).join(', ');
  return {
    url,
    summary: `API:         ${url}\nTest logins: ${emails} (password: ${TEST_PASSWORD})`,
    async close() {
      await server.close();
      await smtpServer.close();
    },
  };
}
