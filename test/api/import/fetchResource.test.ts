import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { createResourceFetcher } from '../../../server/import/fetchResource';

const ALLOWED_IP = '127.0.0.1';
const HTML_HEADERS = { 'Content-Type': 'text/html' };

const fetchResource = createResourceFetcher({ allowedIps: [ALLOWED_IP] });
const servers: Server[] = [];

async function startServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, ALLOWED_IP);
  servers.push(server);
  await once(server, 'listening');
  return `http://${ALLOWED_IP}:${(server.address() as AddressInfo).port}`;
}

function createListener(
  status: number,
  headers: Record<string, string>,
  body: string | Buffer = '',
): RequestListener {
  return (_, response) => response.writeHead(status, headers).end(body);
}

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.close().closeAllConnections();
  }
});

test('returns the body and the final URL after a redirect', async () => {
  const origin = await startServer(createListener(200, HTML_HEADERS, 'Soup'));
  const finalUrl = `${origin}/soup`;
  const url = await startServer(createListener(302, { Location: finalUrl }));

  expect(await fetchResource(url, 'page')).toEqual({
    body: Buffer.from('Soup'),
    contentType: 'text/html',
    finalUrl,
  });
});

describe('address guard', () => {
  const BLOCKED = { reason: 'blocked_address' };

  test.each([ALLOWED_IP, 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
    'blocks a loopback server named %s by default',
    async host => {
      const url = await startServer(createListener(200, HTML_HEADERS));
      const fetchPublicResource = createResourceFetcher({ allowedIps: [] });

      await expect(
        fetchPublicResource(url.replace(ALLOWED_IP, host), 'page'),
      ).rejects.toMatchObject(BLOCKED);
    },
  );

  test.each(['page', 'image'] as const)(
    'blocks the redirect of a %s to an address that is not allowed',
    async kind => {
      const origin = await startServer(createListener(200, HTML_HEADERS));
      // The allow list holds this server's IPv4 address, not its IPv6 form.
      const Location = origin.replace(ALLOWED_IP, '[::ffff:127.0.0.1]');
      const url = await startServer(createListener(302, { Location }));

      await expect(fetchResource(url, kind)).rejects.toMatchObject(BLOCKED);
    },
  );

  test('blocks a scheme other than http and https', async () => {
    await expect(
      fetchResource('data:text/html,Soup', 'page'),
    ).rejects.toMatchObject(BLOCKED);
  });

  test('blocks a redirect to another scheme', async () => {
    const url = await startServer(
      createListener(302, { Location: 'data:text/html,Soup' }),
    );

    await expect(fetchResource(url, 'page')).rejects.toMatchObject(BLOCKED);
  });
});

test.each([
  [403, 'refused'],
  [429, 'refused'],
  [404, 'not_found'],
  [500, 'unreachable'],
])('reports status %i as %s', async (status, reason) => {
  const url = await startServer(createListener(status, HTML_HEADERS));

  await expect(fetchResource(url, 'page')).rejects.toMatchObject({ reason });
});

test('does not retry after a bot check', async () => {
  const listener = jest.fn(createListener(403, HTML_HEADERS, 'Are you human?'));

  await expect(
    fetchResource(await startServer(listener), 'page'),
  ).rejects.toThrow();

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each<[string, RequestListener]>([
  ['a redirect loop', createListener(302, { Location: '/' })],
  ['a dropped connection', request => request.socket.destroy()],
])('reports %s as unreachable', async (_, listener) => {
  const url = await startServer(listener);

  await expect(fetchResource(url, 'page')).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

test.each([
  ['application/pdf', 'page'],
  ['text/html', 'image'],
  ['image/svg+xml', 'image'],
] as const)('rejects %s for the kind %s', async (contentType, kind) => {
  const url = await startServer(
    createListener(200, { 'Content-Type': contentType }),
  );

  await expect(fetchResource(url, kind)).rejects.toMatchObject({
    reason: 'wrong_type',
  });
});

test('limits the size after decompression', async () => {
  const headers = { ...HTML_HEADERS, 'Content-Encoding': 'gzip' };
  const url = await startServer(
    createListener(200, headers, gzipSync(Buffer.alloc(6 * 1024 * 1024))),
  );

  await expect(fetchResource(url, 'page')).rejects.toMatchObject({
    reason: 'too_large',
  });
});

test.each<[string, RequestListener]>([
  ['headers that never arrive', () => {}],
  [
    'a body that never ends',
    (_, response) => response.writeHead(200, HTML_HEADERS).write('<p>'),
  ],
])('times out on %s', async (_, listener) => {
  const url = await startServer(listener);
  const fetchWithTimeout = createResourceFetcher({
    allowedIps: [ALLOWED_IP],
    timeoutMs: 200,
  });

  await expect(fetchWithTimeout(url, 'page')).rejects.toMatchObject({
    reason: 'timeout',
  });
});
