import { describeError } from './support/requests';
import {
  CALLERS,
  createCaller,
  ROUTE_TABLE,
  sendRouteRequest,
} from './support/routeTable';
import { useTestServer } from './support/useTestServer';

const server = useTestServer();
const clientsByCaller = {};

beforeAll(async () => {
  for (const caller of CALLERS) {
    clientsByCaller[caller] = await createCaller(server, caller);
  }
});

test('the table lists every route of the app', () => {
  const routes = server.app.routes
    .filter(({ path }) => !path.endsWith('*'))
    .map(({ method, path }) => `${method} ${path}`);

  expect(new Set(ROUTE_TABLE.map(({ route }) => route))).toEqual(
    new Set(routes),
  );
});

describe.each(ROUTE_TABLE)(
  '$route',
  ({ route, allowedCallers, status, buildRequest, refusal }) => {
    async function sendAs(caller) {
      // A write under /account changes the caller's tier or deletes the caller.
      const needsNewAccount = /^(POST|DELETE) \/account/.test(route);
      const client = needsNewAccount
        ? await createCaller(server, caller)
        : clientsByCaller[caller];
      const request = await buildRequest({
        server,
        editor: clientsByCaller.editor,
        client,
      });
      return sendRouteRequest(client, route, request);
    }

    for (const caller of CALLERS) {
      if (allowedCallers.includes(caller)) {
        test(`allows ${caller}`, async () => {
          expect((await sendAs(caller)).status).toBe(status);
        });
      } else {
        test(`refuses ${caller}`, async () => {
          expect(describeError(await sendAs(caller))).toBe(
            caller === 'guest' ? '401 unauthenticated' : refusal,
          );
        });
      }
    }
  },
);
