// Writes NAME-STATE-LANGUAGE-WIDTH.png for screens of the tour; docs/app.md has the options.
import { languages } from '@petri/contract/language';
import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { contextOptions, goOffline, launchOptions, watch } from '../browser';
import { startDemo, startServer } from '../server';
import { clientFor } from '../users';
import { emptySamples } from './emptySamples';
import { flawsOf } from './flaws';
import { findSamples, type Samples } from './samples';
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

async function photograph(
  url: string,
  samples: Samples,
  visitor: Visitor,
  { state, language, width }: (typeof looks)[0],
) {
  const context = await browser.newContext({
    ...contextOptions(url, samples.sessions[visitor], language),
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
    await settle().catch(() => faults.push('it keeps loading or changing'));
    // Stored photos arrive without a request.
    await page.waitForTimeout(400);
    const path = join(values.out, `${screen.name}-${state}-${language}-${width}.png`);
    await page.screenshot({ path });
    console.log([path, ...(await flawsOf(page)), ...faults.splice(0)].join('\n  '));
  }
  await context.close();
}

async function photographOn(server: 'empty' | 'demo') {
  const looksHere = looks.filter(({ state }) => (state === 'empty' ? 'empty' : 'demo') === server);
  if (looksHere.length === 0) return;
  const { url, dataFolder, stop } = await (server === 'demo' ? startDemo(values.data) : startServer());
  try {
    const samples = await (server === 'demo' ? findSamples(clientFor(url)) : emptySamples(url, dataFolder));
    if (server === 'demo') await stirTrouble(url, samples);
    for (const look of looksHere) {
      for (const visitor of new Set(stops.map(({ visitor }) => visitor)))
        await photograph(url, samples, visitor, look);
    }
  } finally {
    await stop();
  }
}

const browser = await chromium.launch(launchOptions);
try {
  await photographOn('empty');
  await photographOn('demo');
} finally {
  await browser.close();
}
