import { randomUUID } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/server/databases';
import { startSmtpServer } from '../../dev/server/smtpServer';
import { connectDatabase } from '../../server/db/connection';
import { createApiClient } from '../support/apiClient';
import { generateDatabaseName } from '../support/templateDatabase';
import {
  acquireLock,
  listTablesMatching,
  queryRows,
  waitForBlockedQueries,
  waitUntil,
} from './support/database';
import { startDatabaseProxy } from './support/databaseProxy';
import { createProductionBuild } from './support/productionBuild';
import {
  buildCredentials,
  buildManualItem,
  buildReceipt,
  describeError,
  putItems,
} from './support/requests';
import { listLostWrites, startWriteLoad } from './support/writeLoad';

const POOL_SIZE = 10;
const WRITE_COUNT = 30;

const databaseName = generateDatabaseName();
const { pool, db } = connectDatabase(getDatabaseUrl(databaseName));
let build;
let proxy;
let smtpServer;
let environment;
let first;
let second;
let initialProfiles;
let load;

beforeAll(async () => {
  build = createProductionBuild();
  await createDatabase(databaseName);
  proxy = await startDatabaseProxy(getDatabaseUrl(databaseName));
  smtpServer = await startSmtpServer(() => {});
  environment = {
    NODE_ENV: 'production',
    PGUSER: process.env.PGUSER,
    PGPASSWORD: process.env.PGPASSWORD,
    DATABASE_URL: proxy.url,
    JWT_SECRET: randomUUID(),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'hello@lovage.test',
    HOST: '127.0.0.1',
    PORT: '0',
  };
  [first, second] = await Promise.all([
    build.startServer(environment),
    build.startServer(environment),
  ]);
  initialProfiles = await queryRows(db, 'select email from profiles');
});
afterEach(async () => {
  Object.assign(proxy.faults, { isRefusing: false, disconnectOn: null });
  await load?.stop();
});
afterAll(async () => {
  await build.remove();
  await Promise.all([proxy.close(), smtpServer.close(), pool.end()]);
  await dropDatabase(databaseName);
});

async function registerUser(server) {
  const credentials = buildCredentials();
  const { body } = await server.guest.post('/auth/register', credentials);
  return {
    ...createApiClient(server.url, body.accessToken),
    ...credentials,
    ...body,
  };
}

describe('two copies that start together on an empty database', () => {
  test('both serve the catalogue', async () => {
    for (const server of [first, second]) {
      expect(
        (await server.guest.get('/recipes')).body.total,
      ).toBeGreaterThanOrEqual(400);
    }
  });

  test('load the content once', async () => {
    expect(await queryRows(db, 'select revision from catalogue_state')).toEqual(
      [{ revision: 1 }],
    );
  });

  test('create no account', () => {
    expect(initialProfiles).toEqual([]);
  });

  test('share sessions', async () => {
    const { accessToken, email } = await registerUser(first);

    expect(
      (await createApiClient(second.url, accessToken).get('/profile')).body
        .email,
    ).toBe(email);
  });

  test('refuse the receipts of the dev store', async () => {
    const user = await registerUser(first);

    expect(
      describeError(
        await user.post('/account/purchase', { receipt: buildReceipt() }),
      ),
    ).toBe('402 purchase_refused');
  });
});

describe('startup fails with one line', () => {
  test('without JWT_SECRET', async () => {
    const result = await build.runScript('server/main.js', {
      ...environment,
      JWT_SECRET: '',
    });

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^.*JWT_SECRET: is not set\n$/),
    });
  });

  test('when the database closes every connection', async () => {
    proxy.faults.isRefusing = true;

    const result = await build.runScript('server/main.js', environment);

    expect(result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^PostgreSQL is not reachable.*\n$/),
    });
  });
});

describe('the role command', () => {
  const runRoleCommand = (...args) =>
    build.runScript('server/setRole.js', environment, args);

  test('grants and removes a role for a running session', async () => {
    const user = await registerUser(first);

    await runRoleCommand(user.email.toUpperCase(), 'support');
    expect((await user.get('/tickets')).status).toBe(200);

    await runRoleCommand(user.email, 'member');
    expect((await user.get('/tickets')).status).toBe(403);
  });

  test.each([
    ['editor', 'No account is registered'],
    ['admin', 'Usage:'],
  ])(
    'fails for an unknown address and the role %s',
    async (role, expectedMessage) => {
      expect(await runRoleCommand('nobody@example.com', role)).toEqual({
        exitCode: 1,
        output: expect.stringContaining(expectedMessage),
      });
    },
  );
});

describe('signals', () => {
  let server;
  let user;

  beforeEach(async () => {
    server = await build.startServer(environment);
    user = await registerUser(server);
  });

  test.each([
    ['SIGTERM', 0],
    ['SIGKILL', null],
  ])(
    '%s under write load exits with %s and loses no acknowledged write',
    async (signal, expectedExitCode) => {
      load = startWriteLoad(user);
      await load.waitForWrites(WRITE_COUNT);

      server.child.kill(signal);

      expect(await server.exited).toBe(expectedExitCode);
      await load.stop();
      expect(await listLostWrites(db, load)).toEqual([]);
    },
  );

  test('SIGTERM lets a request in progress finish', async () => {
    const releaseLock = await acquireLock(db, 'lock table shopping_items');
    const request = putItems(user, [buildManualItem()]);
    await waitForBlockedQueries(db, 1);

    server.child.kill('SIGTERM');
    await waitUntil(() =>
      server.guest.get('/health').then(
        () => false,
        () => true,
      ),
    );
    await releaseLock();

    expect((await request).status).toBe(200);
  });

  test('an account is purged after a restart, although its job was never queued', async () => {
    await putItems(user, [buildManualItem()]);
    proxy.faults.disconnectOn = 'pgboss.job';
    expect((await user.delete('/account')).status).toBe(204);
    server.child.kill('SIGKILL');
    proxy.faults.disconnectOn = null;

    await build.startServer(environment);

    await waitUntil(
      async () => (await listTablesMatching(db, user.profile.uid)).length === 0,
    );
  });
});

describe('lost database connections', () => {
  let user;

  beforeAll(async () => {
    user = await registerUser(first);
  });

  test('an outage under write load loses no acknowledged write, and writes resume', async () => {
    load = startWriteLoad(user);
    await load.waitForWrites(WRITE_COUNT);

    proxy.faults.isRefusing = true;
    proxy.closeConnections();
    await load.waitForFailures(WRITE_COUNT);
    proxy.faults.isRefusing = false;

    await load.waitForWrites(WRITE_COUNT);
    await load.stop();
    expect(await listLostWrites(db, load)).toEqual([]);
  });

  test.each(['begin', 'commit'])(
    'failures at %s do not exhaust the pool',
    async statement => {
      proxy.faults.disconnectOn = statement;
      for (let index = 0; index < POOL_SIZE; index += 1) {
        expect((await putItems(user, [buildManualItem()])).status).toBe(500);
      }
      proxy.faults.disconnectOn = null;

      expect((await putItems(user, [buildManualItem()])).status).toBe(200);
    },
  );

  test('a failed query puts no secret into the response or the log', async () => {
    const { email, password, accessToken, refreshToken } = user;
    proxy.faults.disconnectOn = email;

    const { body } = await user.post('/auth/register', { email, password });
    await waitUntil(() =>
      first.output.includes('"route":"/auth/register","status":500'),
    );

    const secrets = [
      email,
      password,
      accessToken,
      refreshToken,
      '$argon2',
      environment.JWT_SECRET,
      proxy.url,
    ];
    expect(
      secrets.filter(secret =>
        (first.output + JSON.stringify(body)).includes(secret),
      ),
    ).toEqual([]);
  });

  test('an outage during a job terminates no copy', async () => {
    const runningBefore = build.listRunningProcesses();
    const releaseLock = await acquireLock(db, 'lock table pictures');
    await user.delete('/account');
    await waitForBlockedQueries(db, 1);

    proxy.faults.isRefusing = true;
    proxy.closeConnections();
    await releaseLock();

    await waitUntil(() =>
      runningBefore.some(({ output }) =>
        output.includes('unhandled rejection'),
      ),
    );
    expect(build.listRunningProcesses()).toHaveLength(runningBefore.length);
  });
});
