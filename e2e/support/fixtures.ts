import { expect, test as baseTest } from '@playwright/test';

import { createApi, type Api } from './api';
import { startInbox, type Inbox } from './inbox';
import { createPhone, type Phone } from './phone';
import { startServer } from './server';

export { expect };

export const test = baseTest.extend<
  { api: Api; phone: Phone },
  { inbox: Inbox; serverUrl: string }
>({
  inbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provide) => {
      const inbox = await startInbox();
      await provide(inbox);
      await inbox.stop();
    },
    { scope: 'worker' },
  ],
  serverUrl: [
    async ({ inbox }, provide) => {
      const server = await startServer(inbox.smtpUrl);
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  api: ({ serverUrl, inbox }, provide) => provide(createApi(serverUrl, inbox)),
  phone: async ({ page, serverUrl }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(await createPhone(page, serverUrl));
    expect(uncaughtErrors).toEqual([]);
  },
});
