import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

async function accessFlaws(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0]!.html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`);
}

/** Runs in the page. A missing key or value is also a console error, which fails any browser test. */
function textFlaws(): string[] {
  const labels = [...document.querySelectorAll('[aria-label], [placeholder]')].map(
    (element) => element.ariaLabel ?? element.getAttribute('placeholder')!,
  );
  return [...document.getElementById('root')!.innerText.split('\n'), ...labels]
    .filter((text) => /\{\{|\b(undefined|NaN|Invalid Date)\b|\[object /i.test(text))
    .map((text) => `unfilled text: ${text}`);
}

/** Runs in the page. Maps and rows that scroll sideways may hold more than they show. */
function overflowFlaws(): string[] {
  const elements = [...document.querySelectorAll('#root :not(svg *)')];
  const scrollers = elements.filter(
    (element) =>
      element.matches('.leaflet-container') || /auto|scroll/.test(getComputedStyle(element).overflowX),
  );
  return elements
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const held = scrollers.some((scroller) => scroller.contains(element.parentElement));
      return width > 0 && (left < -1 || right > innerWidth + 1) && !held;
    })
    .slice(0, 1)
    .map((element) => `wider than the window: ${element.tagName} ${element.textContent.slice(0, 80)}`);
}

/** What is wrong with the screen that is showing. */
export async function flawsOf(page: Page): Promise<string[]> {
  return [
    ...(await accessFlaws(page)),
    ...(await page.evaluate(textFlaws)),
    ...(await page.evaluate(overflowFlaws)),
  ];
}
