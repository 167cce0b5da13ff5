import { test as base, expect } from '@playwright/test';
import { Caller, type FarmCaller } from '../../backend/testing/client';
import { App } from './app';
import { Server } from './server';

export { App, expect, Server };
export { PASSWORD, ago, dayAgo, eventInput, newEmail } from '../../backend/testing/client';

export const test = base.extend<{ app: App; farm: FarmCaller }, { server: Server }>({
  server: [
    async ({}, use) => {
      const server = new Server();
      await server.start();
      await use(server);
      await server.remove();
    },
    { scope: 'worker' },
  ],

  /** A new farm in UTC, with a new Admin. */
  farm: async ({ server }, use) => use(await (await new Caller([server.url]).signUp()).newFarm()),

  /** An uncaught error in the page fails the test. */
  app: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(new App(page));
    expect(errors).toEqual([]);
  },
});
