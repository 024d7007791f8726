import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../support/testServer';
import { createStorageState, serveBrowserEntry } from './appServer';
import { createPhone } from './phone';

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

/** Shares a server with other tests, so it may change only its own accounts. */
export const test = baseTest.extend({
  sharedServer: [provideServer, { scope: 'worker' }],
  server: ({ sharedServer }, provide) => provide(sharedServer),

  /** Opens the app on a new phone. Any console error fails the test. */
  async openPhone({ browser, server }, provide) {
    const contexts = [];
    const errors = [];
    await provide(
      async ({ user, path = '/', isFreshInstall, time, ...options } = {}) => {
        const storageState = isFreshInstall
          ? undefined
          : createStorageState(server.appUrl, user);
        const context = await browser.newContext({
          baseURL: server.appUrl,
          storageState,
          ...options,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error => errors.push(error.message));
        page.on('console', message => {
          if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
            errors.push(message.text());
          }
        });
        if (time) {
          await page.clock.install({ time });
        }
        await page.goto(path);
        return createPhone(page);
      },
    );
    await Promise.all(contexts.map(context => context.close()));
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

/** Has a server of its own, for tests that change the catalogue or the inbox. */
export const isolatedTest = test.extend({ server: provideServer });

export { expect };
