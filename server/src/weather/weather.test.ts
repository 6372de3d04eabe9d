import { berlinClock, hourMs } from '@petri/contract/berlinTime';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { mosmixKml, zipOf } from '../../testing/mosmixFiles';
import { scratchFile } from '../../testing/scratchFiles';
import { useTestApp, type TestUser } from '../../testing/testApp';
import { weatherCsv, type TestForecast } from '../../testing/weatherCsv';
import { undatedWeatherFiles, weatherPoints } from './tables';

const app = useTestApp();
const now = '2026-06-15T10:20:00.000Z';
let pro: TestUser;
let waterId: string;

beforeAll(async () => {
  pro = await app.createUser({ proUntil: new Date('2030-01-01') });
  waterId = (await app.createWater()).id;
});
beforeEach(async () => {
  app.clock.set(now);
  await app.db.delete(weatherPoints);
  await app.db.delete(undatedWeatherFiles);
});

const load = (forecast: Partial<TestForecast> = {}) =>
  app.petri(
    'import',
    'weather',
    scratchFile('weather.csv', weatherCsv({ from: '2026-06-15T09:00Z', ...forecast })),
  );
const weather = () => app.ok('GET', `/waters/${waterId}/weather`, { as: pro });

test('a MOSMIX file gives 48 rows from the current hour, with the point and its credit', async () => {
  const values = (value: number) => Array(60).fill(value);
  const elements = {
    TTT: values(282.75),
    RR1c: values(0).with(1, 0.6),
    FF: values(5.14),
    DD: values(179),
    N: values(100),
    PPPP: values(99700),
  };
  const stations = [
    { name: 'POTSDAM', lat: 52.38, lng: 13.07, elements },
    { name: 'BERLIN-TEMPELHOF', lat: 52.47, lng: 13.4, elements },
  ];
  const kmz = await zipOf(
    mosmixKml({ issuedAt: '2026-06-15T09:00:00Z', firstStep: '2026-06-15T10:00Z', steps: 60, stations }),
  );
  const file = scratchFile('all.kmz', kmz);
  expect(await app.petri('import', 'weather', file)).toContain('2 added, 0 updated, 0 unchanged');
  expect(await app.petri('import', 'weather', file)).toContain('0 added, 0 updated, 2 unchanged');

  const { asOf, sample, point, hours, sun } = await weather();
  expect({ asOf, sample }).toEqual({ asOf: '2026-06-15T09:00:00.000Z', sample: false });
  expect(point).toMatchObject({
    name: 'Berlin-Tempelhof',
    credit: 'Testwetterdienst',
    distanceKm: expect.closeTo(3.3, 1),
  });
  expect(hours).toHaveLength(48);
  expect(hours[0]).toEqual({
    waterId,
    time: '2026-06-15T10:00:00.000Z',
    tempC: 9.6,
    precipMm: 0.6,
    windMs: 5.14,
    windDeg: 179,
    cloudPct: 100,
    pressureHpa: 997,
  });
  expect(sun.map((day: { date: string }) => day.date)).toEqual(['2026-06-15', '2026-06-16', '2026-06-17']);
});

test('beyond 30 km there is no weather, but there are sun times', async () => {
  await load({ lat: 52.772 });
  expect(await weather()).toMatchObject({ asOf: null, point: null, hours: [], sun: { length: 3 } });
  await load({ lat: 52.768 });
  expect((await weather()).hours).toHaveLength(48);
});

test('gaps are null, and the rows end with the data', async () => {
  await load({ hours: 6, row: (hour) => (hour === 2 ? null : { tempC: hour === 3 ? '' : hour }) });
  expect((await weather()).hours.map((hour: { tempC: number }) => hour.tempC)).toEqual([1, null, null, 4, 5]);
});

test('the end of summer time gives 48 distinct hours, with 02:00 twice', async () => {
  app.clock.set('2026-10-24T18:30Z');
  await load({ from: '2026-10-24T18:00Z' });
  const times: string[] = (await weather()).hours.map((hour: { time: string }) => hour.time);
  expect(new Set(times).size).toBe(48);
  expect(times.slice(5, 9).map((time) => berlinClock(new Date(time)).hour)).toEqual([1, 2, 2, 3]);
});

test('a forecast is hidden 48 hours after its issue', async () => {
  await load({ hours: 96, issuedAt: '2026-06-15T09:00Z' });
  app.clock.set('2026-06-17T08:59Z');
  expect((await weather()).hours).toHaveLength(48);
  app.clock.set('2026-06-17T09:01Z');
  expect(await weather()).toMatchObject({ asOf: null, hours: [] });
});

test('an undated file keeps the time of its first import, and cannot push out its successor', async () => {
  await load();
  const { asOf } = await weather();
  app.clock.advance(3 * hourMs);
  await load();
  expect((await weather()).asOf).toBe(asOf);
  await load({ row: () => ({ tempC: 25 }) });
  await expect(load()).rejects.toThrow();
  expect((await weather()).hours[0].tempC).toBe(25);
});

test('neither an older issue, one from the future nor a cut-off file replaces the forecast', async () => {
  await load({ issuedAt: '2026-06-15T09:00Z' });
  const before = await weather();
  const row = () => ({ tempC: 30 });
  await expect(load({ issuedAt: '2026-06-15T03:00Z', row })).rejects.toThrow();
  await expect(load({ issuedAt: '2026-06-16T03:00Z', row })).rejects.toThrow();
  const stations = [{ name: 'HERE', lat: 52.5, lng: 13.4, elements: { TTT: [300] } }];
  const kml = Buffer.concat([
    ...mosmixKml({ issuedAt: now, firstStep: '2026-06-15T10:00Z', steps: 1, stations }),
  ]);
  await expect(app.petri('import', 'weather', scratchFile('cut.kml', kml.subarray(0, -9)))).rejects.toThrow(
    /cut off/,
  );
  expect(await weather()).toEqual(before);
});

test('health tells the age of the weather', async () => {
  await load({ issuedAt: '2026-06-15T09:00Z' });
  expect((await app.ok('GET', '/health')).weather).toEqual({
    asOf: '2026-06-15T09:00:00.000Z',
    ageMinutes: 80,
    lastReadFailed: false,
  });
});

describe('the catch forecast', () => {
  const forecast = () => app.ok('GET', `/waters/${waterId}/forecast`, { as: pro });
  const publish = (caughtAt: string) => app.publishCatch(pro, { waterId, caughtAt, visibility: 'private' });

  test('needs ten catches of the last three years', async () => {
    await publish('2023-06-14T10:10:00Z');
    for (let count = 0; count < 9; count++) await publish('2026-06-01T12:10:00+02:00');
    expect(await forecast()).toEqual({ enoughData: false });
    await publish('2026-01-10T13:10:00+01:00');
    const { total, hours } = await forecast();
    expect([total, hours.length]).toEqual([10, 48]);
    expect(hours.slice(0, 3).map((hour: { score: number }) => hour.score)).toEqual([85, 41, 35]);
  });

  test('takes the past six hours of pressure from the forecast that was replaced', async () => {
    await load({
      from: '2026-06-15T03:00Z',
      issuedAt: '2026-06-15T03:00Z',
      row: () => ({ pressureHpa: 1010 }),
    });
    await load({
      from: '2026-06-15T10:00Z',
      issuedAt: '2026-06-15T09:00Z',
      row: () => ({ pressureHpa: 1013 }),
    });
    const { hours } = await forecast();
    expect([hours[0].pressureChangeHpa, hours[6].pressureChangeHpa]).toEqual([3, 0]);
  });
});
