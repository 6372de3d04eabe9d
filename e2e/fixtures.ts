import type { Language } from '@petri/contract/language';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { ApiClient } from '../mobile/services/apiClient';
import { runPetri } from './server';
import { clientFor, publishCatch, registerUser, type User } from './users';

export { expect };

interface Fixtures {
  newUser: (displayName?: string) => Promise<User>;
  /** Opens a path in a browser of its own, signed in as the user or, with null, as a guest. */
  openAs: (
    user: User | null,
    path: string,
    options?: BrowserContextOptions & { language?: Language },
  ) => Promise<Page>;
  publishCatch: typeof publishCatch;
  guestApi: ApiClient;
  petri: (...parameters: string[]) => Promise<string>;
  /** Console errors and requests to other hosts. Any left at the end fail the test. */
  faults: string[];
}

// Chromium itself logs each refused or lost request, which tests cause on purpose.
const networkLog = /^(Failed to load resource|WebSocket connection)/;

function watch(context: BrowserContext, faults: string[]) {
  context.on('weberror', (problem) => faults.push(String(problem.error().stack)));
  context.on('console', (message) => {
    const { url } = message.location();
    const missingFile = message.text().includes('status of') && !url.includes('/api/');
    if (message.type() === 'error' && (missingFile || !networkLog.test(message.text())))
      faults.push(`${message.text()} (${url})`);
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(`Request to ${request.url()}`);
  });
}

function storedSession(origin: string, { token, profile }: User) {
  const localStorage = [
    { name: 'petri.token', value: token },
    { name: 'session:profile', value: JSON.stringify({ version: 1, value: profile }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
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
        baseURL,
        locale: language === 'de' ? 'de-DE' : 'en-GB',
        storageState: user ? storedSession(baseURL!, user) : undefined,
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

/** Cuts the connection once the service worker holds the app, so that a reload works. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}
