// Playwright's `test`, with the real server and the built browser app.
import {test as base, expect} from '@playwright/test';
import {SESSION_COOKIE} from '../../server/accounts/sessionTransport.js';
import browserApp from '../../server/browserApp.js';
import {START, startServer} from './server.js';

export {expect};

export const PHONE = {width: 390, height: 844};
export const DESK = {width: 1360, height: 840};

// The browser's own notes on refused or offline calls, which tests cause on purpose.
const BROWSER_NOISE =
  /^Failed to load resource|^WebSocket connection to|blocked by Playwright/;

export const test = base.extend({
  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern.
    async ({}, use) => {
      const server = await startServer({plugins: [browserApp]});
      await use(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  /** Shared by a worker's tests, each of which starts its clock at START. */
  server: async ({sharedServer}, use) => {
    sharedServer.clock.moveTo(START);
    await use(sharedServer);
  },

  /**
   * `open(person, address, options)` gives a page in a browser of its own, signed
   * in unless `person` is null, at the server's time. A console error fails the test.
   */
  open: async ({browser, server}, use) => {
    const contexts = [];
    const complaints = [];
    await use(async (person, address = '', options = {}) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        viewport: PHONE,
        locale: 'en-GB',
        timezoneId: person?.tz ?? 'UTC',
        reducedMotion: 'reduce',
        serviceWorkers: 'block',
        permissions: ['notifications'],
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (event) => complaints.push(event.error().stack));
      context.on('console', (message) => {
        const isComplaint = ['error', 'warning'].includes(message.type());
        if (isComplaint && !BROWSER_NOISE.test(message.text()))
          complaints.push(message.text());
      });
      await context.clock.setSystemTime(server.clock.now());
      if (person) {
        await context.addCookies([
          {
            name: SESSION_COOKIE,
            value: person.token,
            url: server.url,
            httpOnly: true,
          },
        ]);
      }
      const page = await context.newPage();
      await page.goto(address);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },
});
