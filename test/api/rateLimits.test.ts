import { DEFAULT_RATE_LIMITS } from '../../server/http/rateLimiter';
import { queryRows } from './support/database';
import {
  buildCredentials,
  describeError,
  listStatuses,
  PIXEL_DATA_URI,
} from './support/requests';
import { setUpTestServer, startServerCopy } from './support/setUpTestServer';

const ACCOUNT_LIMIT = 2;
const IP_LIMIT = 4;
const rateLimits = Object.fromEntries(
  Object.entries(DEFAULT_RATE_LIMITS).map(([name, limit]) => [
    name,
    { ...limit, points: name.endsWith('PerIp') ? IP_LIMIT : ACCOUNT_LIMIT },
  ]),
);

const server = setUpTestServer({ rateLimits });
let user;

beforeAll(async () => {
  user = await server.createUser();
});
beforeEach(() => queryRows(server.db, 'delete from rate_limits'));

function sendRequests(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
}

function postTicket(client, forwardedFor = '') {
  return client.sendRequest(
    'POST',
    '/tickets',
    { message: 'Hello' },
    { 'x-forwarded-for': forwardedFor },
  );
}

const buildWrongLogin = () => ({
  email: user.email,
  password: 'wrong password',
});

test.each([
  ['/auth/login', IP_LIMIT, 'IP address', buildCredentials],
  ['/auth/login', ACCOUNT_LIMIT, 'account', buildWrongLogin],
  ['/auth/register', IP_LIMIT, 'IP address', buildCredentials],
  ['/auth/forgot-password', IP_LIMIT, 'IP address', buildCredentials],
  [
    '/auth/forgot-password',
    ACCOUNT_LIMIT,
    'account',
    () => ({ email: 'nobody@example.com' }),
  ],
  [
    '/auth/reset-password',
    IP_LIMIT,
    'IP address',
    () => ({ ...buildCredentials(), code: '123456' }),
  ],
  [
    '/auth/change-password',
    ACCOUNT_LIMIT,
    'account',
    () => ({ currentPassword: 'wrong', password: 'a new password' }),
  ],
  ['/recipes/import', ACCOUNT_LIMIT, 'account', () => ({ url: server.url })],
  ['/pictures', ACCOUNT_LIMIT, 'account', () => ({ image: PIXEL_DATA_URI })],
  ['/tickets', IP_LIMIT, 'IP address', () => ({ message: 'Hello' })],
])(
  'POST %s allows %i concurrent requests per %s',
  async (path, limit, _scope, buildBody) => {
    const responses = await sendRequests(limit + 1, () =>
      user.post(path, buildBody()),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  },
);

describe('limits that each process counts', () => {
  test.each([
    ['GET', '/recipes'],
    ['GET', '/ingredients'],
    ['POST', '/recipes/estimate'],
    ['GET', '/themed-plans/unknown'],
    ['POST', '/week-plans/generate'],
    ['POST', '/week-plans/swap-suggestions'],
    ['POST', '/week-plans/best-swap'],
  ])('%s %s is limited per account', async (method, path) => {
    const newUser = await server.createUser();

    const responses = await sendRequests(ACCOUNT_LIMIT + 1, () =>
      newUser.sendRequest(method, path),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('guests are limited per IP address', async () => {
    const responses = await sendRequests(ACCOUNT_LIMIT + 1, () =>
      server.guest.post('/recipes/estimate', { lines: [], servings: 1 }),
    );

    expect(listStatuses(responses).sort()).toEqual([200, 200, 429]);
  });

  test('guests do not use up the limit of an account at their address', async () => {
    await sendRequests(ACCOUNT_LIMIT + 1, () => server.guest.get('/recipes'));

    expect((await user.get('/recipes')).status).toBe(200);
  });

  test('a search writes no count to the database', async () => {
    await server.guest.get('/recipes');

    expect(await queryRows(server.db, 'select * from rate_limits')).toEqual([]);
  });
});

test('a refusal says when to try again', async () => {
  await sendRequests(IP_LIMIT, () => postTicket(server.guest));

  const response = await postTicket(server.guest);

  expect(describeError(response)).toBe('429 rate_limited');
  expect(response.body.error.message).toMatch(/Try again in \d+ min/);
  expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
});

test('requests pass again after the window', async () => {
  await sendRequests(IP_LIMIT + 1, () => postTicket(server.guest));
  await queryRows(server.db, 'update rate_limits set expire = 1');

  expect((await postTicket(server.guest)).status).toBe(201);
});

test("a successful sign-in clears the account's failed attempts", async () => {
  await server.guest.post('/auth/login', buildWrongLogin());
  await server.guest.post('/auth/login', {
    email: user.email,
    password: user.password,
  });

  expect(
    (await server.guest.post('/auth/login', buildWrongLogin())).status,
  ).toBe(401);
});

test('X-Forwarded-For is ignored without a trusted proxy', async () => {
  const responses = await sendRequests(IP_LIMIT + 1, index =>
    postTicket(server.guest, `192.0.2.${index}`),
  );

  expect(listStatuses(responses)).toContain(429);
});

describe('with a second copy behind a trusted proxy', () => {
  let copy;

  beforeAll(async () => {
    copy = await startServerCopy(
      server,
      { trustedProxies: ['127.0.0.1'] },
      { rateLimits },
    );
  });
  afterAll(() => copy.close());

  test('each forwarded address has its own limit', async () => {
    const responses = await sendRequests(IP_LIMIT + 1, index =>
      postTicket(copy.guest, `192.0.2.${index}`),
    );

    expect(listStatuses(responses)).not.toContain(429);
  });

  test('addresses that the client prepends are ignored', async () => {
    const responses = await sendRequests(IP_LIMIT + 1, index =>
      postTicket(copy.guest, `192.0.2.${index}, 198.51.100.1`),
    );

    expect(listStatuses(responses)).toContain(429);
  });

  test('both copies share one count', async () => {
    await sendRequests(IP_LIMIT, () => postTicket(server.guest));

    expect((await postTicket(copy.guest)).status).toBe(429);
  });
});
