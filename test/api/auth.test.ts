import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { createApiClient } from '../support/apiClient';
import {
  acquireLock,
  listTablesMatching,
  queryRows,
  waitForBlockedQueries,
  waitUntil,
} from './support/database';
import {
  buildCredentials,
  describeError,
  listStatuses,
} from './support/requests';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

const postRegistration = body => server.guest.post('/auth/register', body);
const postLogin = ({ email, password }) =>
  server.guest.post('/auth/login', { email, password });
const postRefresh = ({ refreshToken }) =>
  server.guest.post('/auth/refresh', { refreshToken });
const createClient = accessToken => createApiClient(server.url, accessToken);

function signToken(payload, secret = server.services.settings.jwtSecret) {
  return new SignJWT(payload)
    .setProtectedHeader({ alg: 'HS256' })
    .sign(new TextEncoder().encode(secret));
}

describe('registration and sign-in', () => {
  test('an address and a password give tokens and the default profile', async () => {
    const { body } = await postRegistration(buildCredentials());

    expect(body).toMatchObject({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      profile: {
        role: 'member',
        tier: 'standard',
        trialUsed: false,
        diet: 'vegetarian',
        excludedIngredientIds: [],
        householdSize: 2,
      },
    });
  });

  test("a guest's preferences carry into the account", async () => {
    const preferences = {
      diet: 'vegan',
      excludedIngredientIds: ['sesame'],
      householdSize: 4,
    };

    const { body } = await postRegistration({
      ...buildCredentials(),
      preferences,
    });

    expect(body.profile).toMatchObject(preferences);
  });

  test('sign-in ignores the case and outer spaces of the address', async () => {
    const { email, password, profile } = await server.createUser();

    const { body } = await postLogin({
      email: ` ${email.toUpperCase()} `,
      password,
    });

    expect(body.profile.uid).toBe(profile.uid);
  });

  test('an address cannot be registered again in another case', async () => {
    const { email, password } = await server.createUser();

    const response = await postRegistration({
      email: email.toUpperCase(),
      password,
    });

    expect(describeError(response)).toBe('409 email_taken');
  });

  test('concurrent registrations create one account', async () => {
    const responses = await Promise.all(
      Array(3).fill(buildCredentials()).map(postRegistration),
    );

    expect(listStatuses(responses)).toEqual([201, 409, 409]);
  });

  test('a wrong password and an unknown address get the same response', async () => {
    const { email } = await server.createUser();

    const wrongPassword = await postLogin({
      email,
      password: 'wrong password',
    });
    const unknownAddress = await postLogin(buildCredentials());

    expect(describeError(wrongPassword)).toBe('401 invalid_credentials');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test('no table stores a password or a refresh token', async () => {
    const { password, refreshToken } = await server.createUser();

    expect(
      await listTablesMatching(server.db, `${password}|${refreshToken}`),
    ).toEqual([]);
  });
});

describe('access tokens', () => {
  test.each([
    ['an expired token', payload => signToken({ ...payload, exp: 1 })],
    [
      'a token with another signature',
      payload => signToken(payload, 'x'.repeat(32)),
    ],
    ['an unsigned token', payload => new UnsecuredJWT(payload).encode()],
    ['a malformed token', () => 'a.b.c'],
  ])('%s is refused, also on a public route', async (_name, createToken) => {
    const { accessToken } = await server.createUser();
    const client = createClient(await createToken(decodeJwt(accessToken)));

    expect(describeError(await client.get('/recipes'))).toBe(
      '401 unauthenticated',
    );
  });

  test.each([
    ['refresh', 200],
    ['login', 200],
    ['logout', 204],
  ])(
    '/auth/%s ignores an expired bearer token',
    async (route, expectedStatus) => {
      const { accessToken, refreshToken, email, password } =
        await server.createUser();
      const client = createClient(
        await signToken({ ...decodeJwt(accessToken), exp: 1 }),
      );

      const response = await client.post(`/auth/${route}`, {
        refreshToken,
        email,
        password,
      });

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('refresh tokens', () => {
  test('a refresh returns a usable access token', async () => {
    const { body } = await postRefresh(await server.createUser());

    expect((await createClient(body.accessToken).get('/profile')).status).toBe(
      200,
    );
  });

  test('a token stays valid while its successor is unused', async () => {
    const user = await server.createUser();
    await postRefresh(user);

    const retry = await postRefresh(user);

    expect((await postRefresh(retry.body)).status).toBe(200);
  });

  test('a token is revoked when its successor is used', async () => {
    const user = await server.createUser();
    await postRefresh((await postRefresh(user)).body);

    expect(describeError(await postRefresh(user))).toBe('401 unauthenticated');
  });

  test('a delayed duplicate request leaves the first successor valid', async () => {
    const user = await server.createUser();
    const first = await postRefresh(user);
    await postRefresh(user);

    expect((await postRefresh(first.body)).status).toBe(200);
  });

  test('an old token that races its successor does not revoke the newest token', async () => {
    const user = await server.createUser();
    const successor = await postRefresh(user);
    const releaseLock = await acquireLock(
      server.db,
      'select from sessions where uid = $1 for update',
      [user.profile.uid],
    );
    const currentRequest = postRefresh(successor.body);
    await waitForBlockedQueries(server.db, 1);
    const delayedRequest = postRefresh(user);
    await waitForBlockedQueries(server.db, 2);

    await releaseLock();
    const [newest] = await Promise.all([currentRequest, delayedRequest]);

    expect((await postRefresh(newest.body)).status).toBe(200);
  });

  test('an expired session cannot be refreshed', async () => {
    const user = await server.createUser();
    await queryRows(
      server.db,
      "update sessions set expires_at = '2020-01-01' where uid = $1",
      [user.profile.uid],
    );

    expect((await postRefresh(user)).status).toBe(401);
  });
});

describe('sign-out', () => {
  test('revokes both tokens of the session', async () => {
    const user = await server.createUser();

    await user.post('/auth/logout', { refreshToken: user.refreshToken });

    expect(
      listStatuses([await user.get('/profile'), await postRefresh(user)]),
    ).toEqual([401, 401]);
  });

  test('keeps the session of another device', async () => {
    const user = await server.createUser();
    const otherDevice = await postLogin(user);

    await user.post('/auth/logout', { refreshToken: user.refreshToken });

    expect((await postRefresh(otherDevice.body)).status).toBe(200);
  });
});

describe('password reset', () => {
  const password = 'a new password';
  const listMails = email =>
    server.mailbox.mails.filter(({ recipients }) => recipients.includes(email));
  const postReset = ({ email }, code) =>
    server.guest.post('/auth/reset-password', { email, code, password });

  async function requestCode({ email }) {
    const mailCount = listMails(email).length;
    await server.guest.post('/auth/forgot-password', { email });
    await waitUntil(() => listMails(email).length > mailCount);
    return listMails(email).at(-1).text.match(/\d{6}/)[0];
  }

  test('the mailed code replaces the password', async () => {
    const user = await server.createUser();

    await postReset(user, await requestCode(user));

    expect((await postLogin({ ...user, password })).status).toBe(200);
    expect((await postLogin(user)).status).toBe(401);
  });

  test('an unknown address gets the same response and no mail', async () => {
    const { email } = buildCredentials();

    const response = await server.guest.post('/auth/forgot-password', {
      email,
    });
    await requestCode(await server.createUser());

    expect(response.status).toBe(204);
    expect(listMails(email)).toEqual([]);
  });

  test('a reset ends the existing sessions', async () => {
    const user = await server.createUser();

    await postReset(user, await requestCode(user));

    expect(
      listStatuses([await user.get('/profile'), await postRefresh(user)]),
    ).toEqual([401, 401]);
  });

  test('a code works once, also for concurrent requests', async () => {
    const user = await server.createUser();
    const code = await requestCode(user);

    const responses = await Promise.all([
      postReset(user, code),
      postReset(user, code),
    ]);

    expect(listStatuses(responses)).toEqual([200, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong attempts the right code gets %i',
    async (attemptCount, expectedStatus) => {
      const user = await server.createUser();
      const code = await requestCode(user);
      const wrongCode = code === '000000' ? '000001' : '000000';
      await Promise.all(
        Array.from({ length: attemptCount }, () => postReset(user, wrongCode)),
      );

      expect((await postReset(user, code)).status).toBe(expectedStatus);
    },
  );

  test('an expired code is refused', async () => {
    const user = await server.createUser();
    const code = await requestCode(user);
    await queryRows(
      server.db,
      "update password_resets set expires_at = expires_at - interval '15 minutes'",
    );

    expect(describeError(await postReset(user, code))).toBe('400 invalid_code');
  });

  test('the code of another account is refused', async () => {
    const code = await requestCode(await server.createUser());

    expect(
      describeError(await postReset(await server.createUser(), code)),
    ).toBe('400 invalid_code');
  });
});

describe('password change', () => {
  test('ends only the other sessions', async () => {
    const user = await server.createUser();
    const otherDevice = await postLogin(user);

    await user.post('/auth/change-password', {
      currentPassword: user.password,
      password: 'a new password',
    });

    expect((await postRefresh(otherDevice.body)).status).toBe(401);
    expect((await postRefresh(user)).status).toBe(200);
  });

  test('needs the current password', async () => {
    const user = await server.createUser();

    const { body } = await user.post('/auth/change-password', {
      currentPassword: 'wrong password',
      password: 'a new password',
    });

    expect(Object.keys(body.error.fields)).toEqual(['currentPassword']);
  });
});
