import { describeError } from './support/requests';
import {
  CALLERS,
  createCaller,
  ROUTE_TABLE,
  sendRouteRequest,
} from './support/routeTable';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();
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
    const buildRequestFor = client =>
      buildRequest({ server, editor: clientsByCaller.editor, client });
    // A write under /account changes the caller's tier or deletes the caller.
    const needsNewAccount = /^(POST|DELETE) \/account/.test(route);
    const refusedCallers = CALLERS.filter(
      caller => !allowedCallers.includes(caller),
    );

    test.each(allowedCallers)('allows %s', async caller => {
      const client = needsNewAccount
        ? await createCaller(server, caller)
        : clientsByCaller[caller];

      const response = await sendRouteRequest(
        client,
        route,
        await buildRequestFor(client),
      );

      expect(response.status).toBe(status);
    });

    if (refusedCallers.length > 0) {
      test(`refuses ${refusedCallers.join(', ')}`, async () => {
        const request = await buildRequestFor(clientsByCaller.member);

        for (const caller of refusedCallers) {
          const response = await sendRouteRequest(
            clientsByCaller[caller],
            route,
            request,
          );

          const expectedError =
            caller === 'guest' ? '401 unauthenticated' : refusal;
          expect([caller, describeError(response)]).toEqual([
            caller,
            expectedError,
          ]);
        }
      });
    }
  },
);
