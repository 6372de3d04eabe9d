import { dayMs, minuteMs } from '@petri/contract/berlinTime';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startTestApp } from '../../testing/testApp';
import { weatherCsv } from '../../testing/weatherCsv';
import { refresherOf } from './refresh';

async function startApp(env: Record<string, string>) {
  const app = await startTestApp(env);
  onTestFinished(() => app.close());
  const water = await app.createWater();
  const pro = await app.createUser({ proUntil: new Date('2030-01-01') });
  return { ...app, weather: () => app.ok('GET', `/waters/${water.id}/weather`, { as: pro }) };
}

const forecastOf = (tempC: number, issuedAt: string) =>
  weatherCsv({ from: '2026-06-15T10:00Z', issuedAt, row: () => ({ tempC }) });

async function startWithSource() {
  const source = { reads: 0, body: Promise.resolve(forecastOf(11, '2026-06-15T09:00Z')) };
  const server = createServer((_, response) => {
    source.reads += 1;
    void source.body.then((body) => response.end(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const app = await startApp({
    WEATHER_SOURCE: `http://127.0.0.1:${(server.address() as AddressInfo).port}/latest`,
  });
  await refresherOf(app.context).startIfDue();
  await refresherOf(app.context).finished();
  return { app, source };
}

test('a stale cache is read once by all requests and processes, and nobody waits for it', async () => {
  const { app, source } = await startWithSource();
  app.clock.advance(59 * minuteMs);
  expect((await app.weather()).hours[0].tempC).toBe(11);
  expect(source.reads).toBe(1);

  let deliver = (_body: string) => {};
  source.body = new Promise((resolve) => (deliver = resolve));
  app.clock.advance(2 * minuteMs);
  // A copy of the context shares the database and nothing else, as another process would.
  const otherProcess = refresherOf({ ...app.context });
  const [answers] = await Promise.all([
    Promise.all(Array.from({ length: 20 }, app.weather)),
    otherProcess.startIfDue(),
  ]);
  expect(answers.map((answer) => answer.hours[0].tempC)).toEqual(Array(20).fill(11));

  deliver(forecastOf(22, '2026-06-15T11:00Z'));
  await Promise.all([refresherOf(app.context).finished(), otherProcess.finished()]);
  expect((await app.weather()).hours[0].tempC).toBe(22);
  expect(source.reads).toBe(2);
});

test('a broken source leaves the cache, is logged, and is tried again after five minutes', async () => {
  const { app, source } = await startWithSource();
  const refreshAfter = async (minutes: number) => {
    app.clock.advance(minutes * minuteMs);
    await app.weather();
    await refresherOf(app.context).finished();
    return [(await app.weather()).hours[0].tempC, (await app.ok('GET', '/health')).weather.lastReadFailed];
  };
  source.body = Promise.resolve('<html><body>Maintenance</body></html>');
  expect(await refreshAfter(61)).toEqual([11, true]);
  expect(app.logLines.join()).toContain('could not read the weather source');
  source.body = Promise.resolve(forecastOf(22, '2026-06-15T11:00Z'));
  expect(await refreshAfter(4)).toEqual([11, true]);
  expect(await refreshAfter(2)).toEqual([22, false]);
});

test('the demo has marked sample weather, also days later', async () => {
  const app = await startApp({ PETRI_MODE: 'demo' });
  for (const days of [0, 9]) {
    app.clock.advance(days * dayMs);
    const { sample, hours } = await app.weather();
    expect([sample, hours.length]).toEqual([true, 48]);
    expect(hours.flatMap(Object.values)).not.toContain(null);
    await refresherOf(app.context).finished();
  }
});
