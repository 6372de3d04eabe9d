import type { SignedIn } from '@petri/contract/accounts';
import type { Language } from '@petri/contract/language';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { ApiClient } from '../mobile/services/apiClient';
import { contextOptions, watch } from './browser';
import { runPetri } from './server';
import { clientFor, publishCatch, registerUser, type User } from './users';

export { expect };
export { goOffline } from './browser';

interface Fixtures {
  newUser: (displayName?: string) => Promise<User>;
  /** Opens a path in a browser of its own, signed in as the user or, with null, as a guest. */
  openAs: (
    user: SignedIn | null,
    path: string,
    options?: BrowserContextOptions & { language?: Language },
  ) => Promise<Page>;
  publishCatch: typeof publishCatch;
  guestApi: ApiClient;
  petri: (...parameters: string[]) => Promise<string>;
  /** Console errors and requests to other hosts. Any left at the end fail the test. */
  faults: string[];
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter. */
export const test = base.extend<Fixtures>({
  baseURL: ({}, use) => use(process.env.E2E_URL),
  faults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults).toEqual([]);
  },
  context: async ({ context, faults }, use) => {
    watch(context, faults);
    await use(context);
  },
  newUser: ({ baseURL }, use) => use((displayName) => registerUser(baseURL!, displayName)),
  guestApi: ({ baseURL }, use) => use(clientFor(baseURL!)),
  publishCatch: ({}, use) => use(publishCatch),
  petri: ({}, use) => use((...parameters) => runPetri(process.env.E2E_DATA_DIR!, parameters)),
  openAs: async ({ browser, baseURL, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (user, path, { language = 'en', ...options } = {}) => {
      const context = await browser.newContext({
        ...contextOptions(options.baseURL ?? baseURL!, user, language),
        ...options,
      });
      contexts.push(context);
      watch(context, faults);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
