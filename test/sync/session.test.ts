import { RequestError } from '@/services/requestError';
import { uidAtom } from '@/store/atoms/account';
import { isOfflineAtom, syncFailureAtom } from '@/store/atoms/connection';
import { ingredientIndexAtom } from '@/store/atoms/ingredients';
import { signInPromptAtom } from '@/store/atoms/overlays';
import { endAllSessions } from '../../server/auth/sessions';
import {
  countRequests,
  createErrorResponse,
  holdNextResponse,
  interceptOnce,
  timeOutRequest,
} from './support/network';
import { listServerTickedIds, setUpSyncSuite } from './support/syncSuite';
import { listTickedIds, tickRows } from './support/userActions';

const suite = setUpSyncSuite();
let user;
let phone;

beforeEach(async () => {
  user = await suite.createShopper();
  phone = await suite.startSyncedPhone(user);
});

function expectSignedIn() {
  expect(phone.store.get(uidAtom)).toBe(user.profile.uid);
  expect(phone.store.get(signInPromptAtom)).toBeNull();
}

describe('an expired access token', () => {
  beforeEach(() => phone.expireAccessToken());

  it('is refreshed once for several requests, which are all retried', async () => {
    const { readProfile } = phone.api.account;
    await Promise.all([readProfile(), readProfile(), readProfile()]);
    expect(countRequests(phone, '/auth/refresh')).toBe(1);
    expect(countRequests(phone, '/profile')).toBe(6);
    expectSignedIn();
  });

  it('is not refreshed again for a 401 that arrives after the refresh', async () => {
    const slowRequest = holdNextResponse(phone, '/profile');
    const profile = phone.api.account.readProfile();
    const deliverResponse = await slowRequest;
    await phone.synchronize();
    deliverResponse();
    await profile;
    expect(countRequests(phone, '/auth/refresh')).toBe(1);
  });

  it('keeps the session through two restarts that lose the refresh response', async () => {
    for (let restartCount = 0; restartCount < 2; restartCount++) {
      void phone.synchronize();
      await holdNextResponse(phone, '/auth/refresh');
      await phone.restartApp();
    }
    await phone.synchronize();
    expectSignedIn();
  });

  it('is replaced even when the keychain cannot be written', async () => {
    phone.device.keychain.setSecret = () =>
      Promise.reject(new Error('Keychain is locked'));
    const ids = tickRows(phone, [0]);
    await phone.synchronize();
    expect(await listServerTickedIds(user)).toEqual(ids);
  });
});

const createHtmlResponse = status => ({
  status,
  headers: {},
  body: '<h1>Welcome</h1>',
});

describe.each([
  ['a 500 from the server', () => createErrorResponse(500, 'internal')],
  ['a 429 from the server', () => createErrorResponse(429, 'rate_limited')],
  ['a 503 from a proxy', () => createHtmlResponse(503)],
  ['a timeout', timeOutRequest],
  ['a Wi-Fi login page with 200', () => createHtmlResponse(200)],
  ['a Wi-Fi login page with 401', () => createHtmlResponse(401)],
  ['a Wi-Fi login page with 403', () => createHtmlResponse(403)],
  ['a Wi-Fi gateway with 204', () => ({ status: 204, headers: {}, body: '' })],
])('%s', (_name, intercept) => {
  it('does not acknowledge a change', async () => {
    const ids = tickRows(phone, [0]);
    interceptOnce(phone, '/shopping-items', intercept);
    await expect(phone.synchronize()).rejects.toThrow(RequestError);
    await phone.synchronize();
    expect(await listServerTickedIds(user)).toEqual(ids);
  });

  it('does not sign out when it answers a refresh', async () => {
    await phone.expireAccessToken();
    interceptOnce(phone, '/auth/refresh', intercept);
    await expect(phone.synchronize()).rejects.toThrow(RequestError);
    await phone.synchronize();
    expectSignedIn();
  });
});

it('does not store a truncated response', async () => {
  phone.store.set(ingredientIndexAtom, null);
  interceptOnce(phone, '/ingredients/index', async (_request, forward) => {
    const response = await forward();
    return { ...response, body: response.body.slice(0, 100) };
  });
  await expect(phone.synchronize()).rejects.toThrow(RequestError);
  expect(phone.store.get(ingredientIndexAtom)).toBeNull();
});

it('reports a Wi-Fi login page as being offline', async () => {
  phone.intercept = () => createHtmlResponse(200);
  await expect(phone.synchronize()).rejects.toThrow();
  expect(phone.store.get(isOfflineAtom)).toBe(true);
});

it("reports a proxy's error page as a server failure", async () => {
  phone.intercept = () => createHtmlResponse(502);
  await expect(phone.synchronize()).rejects.toThrow();
  expect(phone.store.get(syncFailureAtom)).toBe('server');
});

describe('a definite rejection of the refresh token', () => {
  let tickedIds;
  let run;
  let prompt;

  beforeEach(async () => {
    tickedIds = tickRows(phone, [0, 1]);
    await endAllSessions(suite.server.db, user.profile.uid);
    run = Promise.allSettled([phone.synchronize()]);
    await new Promise(resolve => phone.store.sub(signInPromptAtom, resolve));
    prompt = phone.store.get(signInPromptAtom);
  });

  it('resumes the sync after the user signs in again', async () => {
    await phone.signIn(user.profile);
    prompt.resolve(true);
    await run;
    expect(listTickedIds(await suite.startSyncedPhone(user))).toEqual(
      tickedIds,
    );
  });

  it('signs out when the user declines to sign in', async () => {
    prompt.resolve(false);
    await run;
    expect(phone.store.get(uidAtom)).toBeNull();
    expect(phone.disk.secret).toBeNull();
  });

  it('keeps the queue for a sign-in after a restart', async () => {
    prompt.resolve(false);
    await run;
    await phone.restartApp();
    await phone.signIn(user.profile);
    await phone.synchronize();
    expect(listTickedIds(await suite.startSyncedPhone(user))).toEqual(
      tickedIds,
    );
  });

  it('does not send the queue under another account', async () => {
    const otherUser = await suite.createShopper();
    await phone.signIn(otherUser.profile);
    prompt.resolve(true);
    await run;
    await phone.synchronize();
    expect(await listServerTickedIds(otherUser)).toEqual([]);
  });
});
