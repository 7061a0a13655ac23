import { test as base, expect, type Page } from '@playwright/test';

import { fetchAccount } from '../../mobile/src/features/session/account';
import { SESSION_KEY, TOKEN_KEY } from '../../mobile/src/features/session/storedSession';
import type { Actor } from './actors';
import { captureVariants } from './capture';
import { API_URL, PREVIEW_URL } from './environment';

/** Chromium logs these for a 4xx response, while offline, and when an event meets a closing socket. */
const HANDLED_FAILURE = /status of 4\d\d|ERR_INTERNET_DISCONNECTED|Data frame received after close/;

interface Fixtures {
  /** Opens `url` on a device of its own, signed in as `actor`, or signed out if it is null. */
  openApp(
    actor: Actor | null,
    url?: string,
    beforeLoad?: (page: Page) => Promise<unknown>,
  ): Promise<Page>;
  /** Writes the screenshots of `page` once it has stopped loading. */
  capture(page: Page, name: string): Promise<void>;
}

async function createLocalStorage(actor: Actor | null) {
  const values: Record<string, string> = { apiUrl: API_URL };
  if (actor) {
    const account = await fetchAccount(actor.api);
    const { organizationId, token } = actor;
    values[`secure:${TOKEN_KEY}`] = token;
    values[`storage:${SESSION_KEY}`] = JSON.stringify({ account, organizationId });
  }
  return Object.entries(values).map(([name, value]) => ({ name, value }));
}

export const test = base.extend<Fixtures>({
  async openApp({ browser }, provide) {
    const pages: Page[] = [];
    const consoleErrors: string[] = [];

    await provide(async (actor, url = '/', beforeLoad) => {
      const origins = [{ origin: PREVIEW_URL, localStorage: await createLocalStorage(actor) }];
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !HANDLED_FAILURE.test(message.text())) {
          consoleErrors.push(message.text());
        }
      });
      await beforeLoad?.(page);
      await page.goto(url);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(consoleErrors, 'console errors').toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first argument
  async capture({}, provide) {
    await provide(captureVariants);
  },
});

export { expect };
