// Writes NAME-STATE-LANGUAGE-WIDTH.png for screens of the tour; docs/app.md has the options.
import { getMe, type SignedIn } from '@petri/contract/accounts';
import { languages } from '@petri/contract/language';
import { chromium, type Browser } from '@playwright/test';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { contextOptions, goOffline, launchOptions, watch } from '../browser';
import { runPetri, startDemo } from '../server';
import { clientFor, registerUser } from '../users';
import { flawsOf } from './flaws';
import { findSamples } from './samples';
import { screens, type Visitor } from './screens';
import { settling } from './settle';
import { stirTrouble } from './troubles';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    out: { type: 'string', default: 'test-results/screens' },
    data: { type: 'string' },
    languages: { type: 'string', default: 'de,en' },
    widths: { type: 'string', default: '390' },
    states: { type: 'string', default: 'full' },
    height: { type: 'string', default: '844' },
  },
});
const chosen = <const Choice extends string>(list: string, choices: readonly Choice[]) =>
  z.array(z.enum(choices)).parse(list.split(','));
const looks = chosen(values.states, ['empty', 'full', 'error', 'offline']).flatMap((state) =>
  chosen(values.languages, languages).flatMap((language) =>
    chosen(values.widths, ['360', '390', 'wide']).map((width) => ({ state, language, width })),
  ),
);
const wanted = new RegExp(`^(${positionals.join('|').replaceAll('*', '.*') || '.*'})$`);
const stops = screens.filter(({ name }) => wanted.test(name));
if (stops.length === 0) throw new Error(`The screens are: ${screens.map(({ name }) => name).join(' ')}`);

/** The app tries a failed read twice more before it shows the error. */
const retriesMs = 4000;

/** A new account with the visitor's rights and nothing of its own. */
async function newAccount(visitor: Visitor): Promise<SignedIn | null> {
  if (visitor === 'guest') return null;
  const user = await registerUser(demo.url, 'Neu (Sample)');
  const nextYear = `${new Date().getFullYear() + 1}-12-31`;
  if (visitor === 'pro') await runPetri(demo.dataFolder, ['pro', 'grant', user.email, '--until', nextYear]);
  if (visitor === 'moderator') await runPetri(demo.dataFolder, ['moderator', 'add', user.email]);
  return { token: user.token, profile: await user.api(getMe, {}) };
}

async function photograph(browser: Browser, visitor: Visitor, { state, language, width }: (typeof looks)[0]) {
  const session = state === 'empty' ? await newAccount(visitor) : samples.sessions[visitor];
  const context = await browser.newContext({
    ...contextOptions(demo.url, session, language),
    viewport: { width: width === 'wide' ? 1280 : Number(width), height: Number(values.height) },
    serviceWorkers: state === 'offline' ? 'allow' : 'block',
  });
  const faults: string[] = [];
  watch(context, faults);
  if (state === 'error') await context.route('**/api/**', (route) => route.fulfill({ status: 500 }));
  const page = await context.newPage();
  const settle = settling(page);
  for (const screen of stops.filter((stop) => stop.visitor === visitor)) {
    await context.setOffline(false);
    await page.goto(samples.linkOf(screen));
    if (state === 'offline') {
      await settle();
      await goOffline(page);
      await page.reload();
    }
    if (state === 'error') await page.waitForTimeout(retriesMs);
    // Stored photos and lazily loaded parts arrive without a request.
    await settle()
      .then(() => page.waitForTimeout(400))
      .then(settle)
      .catch(() => faults.push('it keeps loading or changing'));
    const path = join(values.out, `${screen.name}-${state}-${language}-${width}.png`);
    await page.screenshot({ path });
    console.log([path, ...(await flawsOf(page)), ...faults.splice(0)].join('\n  '));
  }
  await context.close();
}

const demo = await startDemo(values.data);
const samples = await findSamples(clientFor(demo.url));
const browser = await chromium.launch(launchOptions);
try {
  for (const look of looks) {
    if (look.state === 'full') await stirTrouble(demo.url, samples);
    for (const visitor of new Set(stops.map((stop) => stop.visitor)))
      await photograph(browser, visitor, look);
  }
} finally {
  await Promise.all([browser.close(), demo.stop()]);
}
