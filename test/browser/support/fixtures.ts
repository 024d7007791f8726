import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../support/testServer';
import { createStorageState, serveBrowserEntry } from './appServer';
import { PHONE_OPTIONS } from './chromium';
import { createPhone } from './phone';

export const API_PATTERN = '**/api/**';
// Chromium logs every 4xx and every offline request.
const NETWORK_LOG = /^Failed to load resource/;

async function provideServer({}, provide) {
  const server = await startTestServer({
    environment: { IMPORT_ALLOW_IPS: '127.0.0.1', LOG_LEVEL: 'silent' },
  });
  const app = await serveBrowserEntry(server.url);
  await provide({ ...server, appUrl: app.url });
  await app.close();
  await server.close();
}

async function resetContext(
  context,
  storageState = { cookies: [], origins: [] },
) {
  await context.setOffline(false);
  await context.setStorageState(storageState);
  return context;
}

/** Shares a server with other tests, so it may change only its own accounts. */
export const test = baseTest.extend({
  sharedServer: [provideServer, { scope: 'worker' }],
  server: ({ sharedServer }, provide) => provide(sharedServer),

  /** Keeps the compiled bundle cached between tests. Its storage is reset on each use. */
  sharedContext: [
    async ({ browser, sharedServer }, provide) =>
      provide(
        await browser.newContext({
          ...PHONE_OPTIONS,
          baseURL: sharedServer.appUrl,
        }),
      ),
    { scope: 'worker' },
  ],
  reusableContext: ({ sharedContext }, provide) => provide(sharedContext),

  /** Opens the app on a new phone. Any console error fails the test. */
  async openPhone({ browser, server, reusableContext }, provide) {
    const pages = [];
    const errors = [];
    await provide(
      async ({
        user,
        path = '/',
        isFreshInstall,
        time,
        fontScale,
        handleApiRoute,
        expectedError,
        viewport = PHONE_OPTIONS.viewport,
        colorScheme,
        ...options
      } = {}) => {
        const storageState = isFreshInstall
          ? undefined
          : createStorageState(server.appUrl, user);
        const canReuse =
          reusableContext &&
          pages.length === 0 &&
          !time &&
          Object.keys(options).length === 0;
        const context = canReuse
          ? await resetContext(reusableContext, storageState)
          : await browser.newContext({
              baseURL: server.appUrl,
              storageState,
              ...options,
            });
        const page = await context.newPage();
        pages.push(page);
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        page.on('pageerror', error => errors.push(error.message));
        page.on('console', message => {
          if (
            message.type() === 'error' &&
            !NETWORK_LOG.test(message.text()) &&
            !expectedError?.test(message.text())
          ) {
            errors.push(message.text());
          }
        });
        if (time) {
          await page.clock.install({ time });
        }

        if (handleApiRoute) {
          await page.route(API_PATTERN, handleApiRoute);
        }
        await page.goto(fontScale ? `${path}?fontScale=${fontScale}` : path);
        return createPhone(page);
      },
    );
    await Promise.all(
      pages.map(page =>
        (page.context() === reusableContext ? page : page.context()).close(),
      ),
    );
    expect(errors).toEqual([]);
  },

  /** Serves one page on loopback and resolves to its address. */
  async servePage({}, provide) {
    const site = createServer().listen(0, '127.0.0.1');
    await once(site, 'listening');
    await provide((html, status = 200) => {
      site.on('request', (_request, response) =>
        response
          .writeHead(status, { 'content-type': 'text/html; charset=utf-8' })
          .end(html),
      );
      return `http://127.0.0.1:${site.address().port}/page`;
    });
    site.close();
  },
});

/** Has a server of its own, for tests that change the catalogue or need an empty server. */
export const isolatedTest = test.extend({
  server: provideServer,
  reusableContext: null,
});

export { expect };
