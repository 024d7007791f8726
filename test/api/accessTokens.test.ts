import { createAccessTokens } from '../../server/auth/accessTokens';

const LIFETIME_MS = 15 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

test('a token that has been verified still expires', async () => {
  const accessTokens = await createAccessTokens('x'.repeat(32));
  const token = await accessTokens.sign('session-id');
  expect(await accessTokens.verify(token)).toBe('session-id');

  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + LIFETIME_MS);

  expect(await accessTokens.verify(token)).toBeNull();
});
