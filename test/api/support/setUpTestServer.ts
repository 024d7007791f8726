import { startServer } from '../../../server/startServer';
import { createApiClient } from '../../support/apiClient';
import { startTestServer } from '../../support/testServer';

/** Returns an object that holds the running test server while the file's tests run. */
export function setUpTestServer(options = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close());
  return server;
}

/** Starts another server on the database of `server`. */
export async function startServerCopy(server, settings = {}, options = {}) {
  const copy = await startServer(
    { ...server.services.settings, ...settings },
    options,
  );
  return { ...copy, guest: createApiClient(`http://127.0.0.1:${copy.port}`) };
}
