import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { type Account, createAccount } from './accounts';
import { openApp } from './app';
import { trackPendingRequests } from './screenshots';

/** Chromium itself logs these: a failed request, and a vibration before the first tap. */
const BROWSER_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to|Blocked call to navigator\.vibrate)/;

type Fixtures = {
  /** A new account that has finished onboarding. `openApp` signs a page in to it. */
  account: Account;
  /** Opens the app on another device, with its own storage and connectivity. */
  openSecondDevice: (account: Account, path?: string) => Promise<Page>;
  consoleProblems: string[];
};

function recordConsoleProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type()) && !BROWSER_LOG_PATTERN.test(message.text());
    if (isProblem) problems.push(message.text());
  });
}

export const test = base.extend<Fixtures>({
  context: async ({ context }, use) => {
    trackPendingRequests(context);
    await use(context);
  },

  consoleProblems: [
    async ({ context }, use) => {
      const problems: string[] = [];
      recordConsoleProblems(context, problems);
      await use(problems);
      expect(problems, 'console warnings and uncaught errors').toEqual([]);
    },
    { auto: true },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  account: async ({}, use) => use(await createAccount()),

  openSecondDevice: async ({ browser, consoleProblems }, use) => {
    const context = await browser.newContext();
    recordConsoleProblems(context, consoleProblems);
    await use(async (account, path) => {
      const page = await context.newPage();
      await openApp(page, account, path);
      return page;
    });
    await context.close();
  },
});
