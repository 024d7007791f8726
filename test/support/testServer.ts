import { randomBytes, randomUUID } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/server/databases';
import { DEV_RATE_LIMITS } from '../../dev/server/rateLimits';
import { startSmtpServer } from '../../dev/server/smtpServer';
import { verifyLocalPurchase } from '../../dev/server/verifyLocalPurchase';
import { setRole } from '../../server/account/profiles';
import { parseSettings } from '../../server/settings';
import { startServer } from '../../server/startServer';
import { createApiClient } from './apiClient';
import { generateDatabaseName } from './templateDatabase';

/** Starts the real server on a copy of the catalogue, with SMTP on loopback. */
export async function startTestServer({ environment = {}, ...options } = {}) {
  const databaseName = generateDatabaseName();
  await createDatabase(databaseName, process.env.TEST_TEMPLATE_DATABASE);
  const mailbox = { mails: [], isRefusing: false };
  const smtpServer = await startSmtpServer(mail => {
    if (mailbox.isRefusing) {
      throw new Error('mailbox.isRefusing is true');
    }
    mailbox.mails.push(mail);
  });
  const settings = parseSettings({
    DATABASE_URL: getDatabaseUrl(databaseName),
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Lovage <hello@lovage.test>',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const server = await startServer(settings, {
    rateLimits: DEV_RATE_LIMITS,
    verifyPurchase: verifyLocalPurchase,
    ...options,
  });
  const url = `http://127.0.0.1:${server.port}`;
  const guest = createApiClient(url);

  /** Registers an account and returns an API client that is signed in to it. */
  async function createUser({
    role = 'member',
    hasTrial = false,
    preferences = {},
  } = {}) {
    const credentials = {
      email: `${randomUUID().slice(0, 8)}@example.com`,
      password: randomUUID(),
    };
    const { body } = await guest.post('/auth/register', {
      ...credentials,
      preferences,
    });
    const client = createApiClient(url, body.accessToken);
    await setRole(server.services.db, credentials.email, role);
    if (hasTrial) {
      await client.post('/account/trial');
    }
    const { body: profile } = await client.get('/profile');
    return { ...client, ...credentials, ...body, profile };
  }

  return {
    ...server,
    db: server.services.db,
    url,
    mailbox,
    guest,
    createUser,
    async close() {
      await server.close();
      await smtpServer.close();
      await dropDatabase(databaseName);
    },
  };
}
