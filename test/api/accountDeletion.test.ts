import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { listTablesMatching, queryRows, waitUntil } from './support/database';
import { fillAccount } from './support/fillAccount';
import { listStatuses } from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

function waitForPurge({ profile }) {
  return waitUntil(async () => {
    const rows = await queryRows(
      server.db,
      'select from profiles where uid = $1',
      [profile.uid],
    );
    return rows.length === 0;
  });
}

test('deletion revokes the tokens and the password at once', async () => {
  const user = await server.createUser();
  const { email, password, refreshToken } = user;

  await user.delete('/account');

  expect(
    listStatuses([
      await user.get('/profile'),
      await server.guest.post('/auth/refresh', { refreshToken }),
      await server.guest.post('/auth/login', { email, password }),
    ]),
  ).toEqual([401, 401, 401]);
});

test('the address of a deleted account registers a new account', async () => {
  const user = await server.createUser();
  await user.delete('/account');

  const { body } = await server.guest.post('/auth/register', {
    email: user.email,
    password: user.password,
  });

  expect(body.profile.uid).not.toBe(user.profile.uid);
});

describe('after the purge job', () => {
  let accountPattern;
  let tablesBefore;
  let agent;
  let agentExportBefore;

  beforeAll(async () => {
    const marker = randomUUID();
    const user = await server.createUser();
    agent = await server.createUser({ role: 'support' });
    await server.guest.post('/auth/forgot-password', { email: user.email });
    await waitUntil(() => server.mailbox.mails.length > 0);
    await server.guest.post('/tickets', { message: marker, email: user.email });
    const recordIds = await fillAccount(user, agent, marker);
    await fillAccount(agent, agent, 'kept text');
    agentExportBefore = (await agent.get('/account/export')).body;
    accountPattern = [
      marker,
      user.email,
      user.profile.uid,
      decodeJwt(user.accessToken).sid,
      ...Object.values(recordIds),
    ].join('|');
    tablesBefore = await listTablesMatching(server.db, accountPattern);

    await user.delete('/account');
    await waitForPurge(user);
  });

  test('the account had a row in every table with a foreign key', async () => {
    const rows = await queryRows(
      server.db,
      `select distinct 'public.' || table_name as name from information_schema.table_constraints
       where table_schema = 'public' and constraint_type = 'FOREIGN KEY'`,
    );

    expect(tablesBefore).toEqual(
      expect.arrayContaining(rows.map(({ name }) => name)),
    );
  });

  test('no table of any schema refers to the account', async () => {
    expect(await listTablesMatching(server.db, accountPattern)).toEqual([]);
  });

  test('another account is unchanged', async () => {
    const { body } = await agent.get('/account/export');

    expect(body).toEqual({
      ...agentExportBefore,
      exportedAt: expect.any(String),
    });
  });
});
