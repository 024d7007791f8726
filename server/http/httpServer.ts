import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { Settings } from '../settings';
import type { AppEnvironment } from './router';

// Above the 60 s idle timeout of common proxies, which must close first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Resolves once the requests in progress have their responses. */
async function closeHttpServer(server: Server): Promise<void> {
  // `close` alone keeps serving a keep-alive connection that is never idle.
  server.prependListener('request', (_request, response) =>
    response.setHeader('connection', 'close'),
  );
  const idleCheck = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await new Promise(resolve => server.close(resolve));
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

export async function startHttpServer(
  app: Hono<AppEnvironment>,
  settings: Settings,
) {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(app.fetch, { hostname: settings.host }),
  );
  await once(server.listen(settings.port, settings.host), 'listening');
  const { port } = server.address() as AddressInfo;
  return { port, close: () => closeHttpServer(server) };
}
