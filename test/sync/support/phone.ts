import { decodeJwt, SignJWT } from 'jose';
import { createRuntime } from '@/runtime/createRuntime';
import { createSession } from '../../../server/auth/sessions';
import { createDisk, createFakeDevice } from '../../fakes/fakeDevice';
import { flushPromises, openConnection, sendToServer } from './network';

function signExpiredCopy(server, accessToken) {
  return new SignJWT(decodeJwt(accessToken))
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime('1 minute ago')
    .sign(Buffer.from(server.services.settings.jwtSecret));
}

/**
 * Runs the app's runtime on a fake device. The result has the runtime's members.
 * `phone.intercept = (request, forward) => response` injects network faults.
 */
export async function startPhone(
  server,
  { disk = createDisk(), ...runtimeOptions } = {},
) {
  // By refresh token: access tokens that are signed in one second are identical.
  const expiredAccessTokens = new Map();
  let connection;

  function applyTokenExpiry({ headers }) {
    const token = expiredAccessTokens.get(
      phone.credentials.get()?.refreshToken,
    );
    return token && headers.authorization
      ? { ...headers, authorization: `Bearer ${token}` }
      : headers;
  }

  function handleRequest(request) {
    phone.requests.push(request);
    const headers = applyTokenExpiry(request);
    const forward = () => sendToServer(server, { ...request, headers });
    return phone.intercept ? phone.intercept(request, forward) : forward();
  }

  async function launchApp() {
    connection = openConnection(handleRequest);
    const runtime = await createRuntime({
      apiUrl: connection.apiUrl,
      device: createFakeDevice({ disk }),
      ...runtimeOptions,
    });
    Object.assign(phone, runtime);
  }

  const phone = {
    disk,
    requests: [],
    intercept: null,
    /** Opens a session of its own for `profile`, without the cost of a password. */
    async signIn(profile) {
      const tokens = await createSession(server.services, profile.uid);
      await phone.session.signIn({ ...tokens, profile });
    },
    /** From now on, the server receives an expired copy of the current token. */
    async expireAccessToken() {
      const { accessToken, refreshToken } = phone.credentials.get();
      expiredAccessTokens.set(
        refreshToken,
        await signExpiredCopy(server, accessToken),
      );
    },
    /** The killed runtime can neither write to the disk nor send a request. */
    killApp() {
      phone.device.controls.remainingWriteCount = 0;
      connection.close();
    },
    async restartApp() {
      await flushPromises();
      phone.killApp();
      await launchApp();
    },
  };
  await launchApp();
  return phone;
}
