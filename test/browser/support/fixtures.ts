import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../support/testServer';
import { createStorageState, serveBrowserEntry } from './appServer';
import { createPhone } from './phone';

// Chromium logs every 4xx and every offline request.
const NETWORK_LOG = /^Failed to load resource/;

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  async server({}, provide) {
    const server = await startTestServer({
      environment: { IMPORT_ALLOW_IPS: '127.0.0.1', LOG_LEVEL: 'silent' },
    });
    await provide(server);
    await server.close();
  },

  /** Opens the app on a new phone. Any console error fails the test. */
  async openPhone({ browser, server }, provide) {
    const app = await serveBrowserEntry(server.url);
    const contexts = [];
    const errors = [];
    await provide(
      async ({ user, path = '/', isFreshInstall, time, ...options } = {}) => {
        const storageState = isFreshInstall
          ? undefined
          : createStorageState(app.url, user);
        const context = await browser.newContext({
          baseURL: app.url,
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
    await app.close();
    expect(errors).toEqual([]);
  },

  /** Serves one page on loopback and resolves to its address. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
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

export { expect };
