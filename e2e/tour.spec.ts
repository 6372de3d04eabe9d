import { languages } from '@petri/contract/language';
import { expect, test } from './fixtures';
import { startDemo } from './server';
import { flawsOf } from './tour/flaws';
import { findSamples, type Samples } from './tour/samples';
import { screens } from './tour/screens';
import { settling } from './tour/settle';
import { stirTrouble } from './tour/troubles';
import { clientFor } from './users';

let demo: Awaited<ReturnType<typeof startDemo>>;
let samples: Samples;

test.beforeAll(async () => {
  test.setTimeout(300_000);
  demo = await startDemo();
  samples = await findSamples(clientFor(demo.url));
  await stirTrouble(demo.url, samples);
});
test.afterAll(() => demo.stop());

test('the tour notices a nameless button, an unfilled text and an overflow', async ({ page }) => {
  await page.setContent(
    '<html lang="en"><title>Flawed</title><div id="root"><button></button><p style="width: 500px">{{count}} pike',
  );
  expect(await flawsOf(page)).toEqual([
    expect.stringContaining('axe button-name'),
    'unfilled text: {{count}} pike',
    expect.stringContaining('wider than the window'),
  ]);
});

for (const language of languages) {
  for (const visitor of new Set(screens.map((screen) => screen.visitor))) {
    const stops = screens.filter((screen) => screen.visitor === visitor);

    test(`the screens of the ${visitor} are sound at 360 px in ${language}`, async ({ openAs, faults }) => {
      test.setTimeout(60_000 + stops.length * 20_000);
      const page = await openAs(samples.sessions[visitor], 'about:blank', {
        baseURL: demo.url,
        language,
        viewport: { width: 360, height: 740 },
        serviceWorkers: 'block',
      });
      const settle = settling(page);
      page.on('response', (response) => {
        if (response.status() >= 500) faults.push(`${response.status()} for ${response.url()}`);
      });
      const flaws: string[] = [];
      for (const screen of stops) {
        await page.goto(samples.linkOf(screen));
        await settle();
        flaws.push(
          ...[...(await flawsOf(page)), ...faults.splice(0)].map((flaw) => `${screen.name}: ${flaw}`),
        );
      }
      expect(flaws).toEqual([]);
    });
  }
}
