import type { SignedIn } from '@petri/contract/accounts';
import type { Language } from '@petri/contract/language';
import type { BrowserContext, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import { execSync } from 'node:child_process';

export const launchOptions: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
      encoding: 'utf8',
    }).trim(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};

/** A browser in Germany that holds the session or, with null, none. */
export function contextOptions(
  origin: string,
  session: SignedIn | null,
  language: Language,
): BrowserContextOptions {
  const localStorage = session
    ? [
        { name: 'petri.token', value: session.token },
        { name: 'session:profile', value: JSON.stringify({ version: 1, value: session.profile }) },
      ]
    : [];
  return {
    baseURL: origin,
    locale: language === 'de' ? 'de-DE' : 'en-GB',
    timezoneId: 'Europe/Berlin',
    storageState: { cookies: [], origins: session ? [{ origin, localStorage }] : [] },
  };
}

// Chromium itself logs each refused or lost request, which tests cause on purpose.
const networkLog = /^(Failed to load resource|WebSocket connection)/;

/** Collects console errors and requests to other hosts. */
export function watch(context: BrowserContext, faults: string[]) {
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

/** Cuts the connection once the service worker holds the app, so that a reload works. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}
