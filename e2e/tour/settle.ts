import { expect, type Page, type Request } from '@playwright/test';

/** Gives a function that waits until the page has its heading, no open request or spinner, and stands still. */
export function settling(page: Page): () => Promise<void> {
  const open = new Set<Request>();
  let started = 0;
  page.on('request', (request) => {
    // A page that is left never finishes its requests.
    if (request.isNavigationRequest()) open.clear();
    open.add(request);
    started++;
  });
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));

  const look = () =>
    page.evaluate(async () => {
      await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
      const spinner = document.querySelector('[role=progressbar]:not([aria-valuenow])');
      return !spinner && document.querySelector('[role=main] [role=heading]') && document.body.innerHTML;
    });

  async function isStill(): Promise<boolean> {
    const [before, first] = [started, await look()];
    return Boolean(first) && first === (await look()) && open.size === 0 && started === before;
  }
  return () => expect.poll(isStill, { message: page.url(), intervals: [50], timeout: 30_000 }).toBe(true);
}
