import { dayMs, minuteMs } from '@petri/contract/berlinTime';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { scratchFile, scratchFolder } from '../../testing/scratchFiles';
import { startTestApp, useTestApp, type TestApp } from '../../testing/testApp';
import { waters } from '../waters/tables';
import { gauges } from './tables';

const app = useTestApp();
const header = 'gaugeId,measuredAt,levelCm,waterTempC\n';

const importText = (content: string | Buffer, ...options: string[]) =>
  app.petri('import', 'levels', scratchFile('levels', content), ...options);

async function levelsAt(gaugeId: string | null, server: TestApp = app) {
  const as = await server.createUser({ proUntil: new Date('2030-01-01') });
  return server.ok('GET', `/waters/${(await server.createWater({ gaugeId })).id}/levels`, { as });
}

function series(
  gaugeId: string,
  start: string,
  count: number,
  stepMs: number,
  level: (at: number) => number,
) {
  return Array.from(
    { length: count },
    (_, at) => `${gaugeId},${new Date(Date.parse(start) + at * stepMs).toISOString()},${level(at)},\n`,
  ).join('');
}

function zrxp(gauge: string, name: string, unit: string, lines: string[]) {
  const head = `#ZRXPVERSION2206.235|*|\r\n#TZMEZ|*|SANR${gauge}|*|SNAMEMühle|*|CNAME${name}|*|\r\n#CUNIT${unit}|*|RINVAL-777|*|\r\n#LAYOUT(timestamp,value)|*|`;
  return Buffer.from(`${[head, ...lines].join('\r\n')}\r\n`, 'latin1');
}

const station = (number: string, water: string, latitude?: number, timeseries: object[] = []) => ({
  number,
  latitude,
  longitude: latitude && 10,
  water: { longname: water },
  timeseries,
});

describe('GET /waters/:id/levels', () => {
  it('is for Pro only', async () => {
    const path = `/waters/${(await app.createWater({ gaugeId: '1' })).id}/levels`;
    expect((await app.request('GET', path)).status).toBe(401);
    expect((await app.request('GET', path, { as: await app.createUser() })).body.error.code).toBe(
      'pro_required',
    );
  });

  it.each([null, 'silent'])('has empty lists for gauge %s', async (gaugeId) => {
    expect(await levelsAt(gaugeId)).toEqual({ current: null, readings: [], monthlyMeans: [], sample: false });
  });

  it('thins 30 days evenly and ends with the newest reading', async () => {
    await importText(header + series('10', '2026-05-06T10:00Z', 40 * 48 + 1, 30 * minuteMs, (at) => at));
    const { current, readings } = await levelsAt('10');
    expect(current).toEqual({
      gaugeId: '10',
      measuredAt: '2026-06-15T10:00:00.000Z',
      levelCm: 1920,
      waterTempC: null,
    });
    expect(readings).toHaveLength(360);
    expect(readings[0].measuredAt).toMatch(/^2026-05-16T1/);
    expect(readings.at(-1)).toEqual(current);
  });

  it('averages by day, over the months that have readings on 20 days', async () => {
    await importText(
      header +
        series('11', '2023-03-01T11:00Z', 20, dayMs, () => 100) +
        series('11', '2024-03-01T11:00Z', 20, dayMs, () => 200) +
        series('11', '2024-03-01T12:00Z', 50, minuteMs, () => 200) +
        series('11', '2025-03-01T11:00Z', 19, dayMs, () => 900) +
        series('11', '2025-04-01T11:00Z', 19, dayMs, () => 50),
    );
    const march = { gaugeId: '11', month: 3, meanLevelCm: 150, firstYear: 2023, lastYear: 2024 };
    expect(await levelsAt('11')).toMatchObject({
      monthlyMeans: [march],
      readings: [],
      current: { levelCm: 50 },
    });

    // Still March in UTC, but 1 April in Germany.
    await importText(`${header}11,2025-03-31T22:30Z,50,\n11,2025-04-25T12:00Z,50,\n`);
    expect((await levelsAt('11')).monthlyMeans).toMatchObject([march, { month: 4, meanLevelCm: 50 }]);
  });
});

describe('petri import levels', () => {
  it('merges overlapping files, joins temperature to level, and changes nothing the second time', async () => {
    await importText(`${header}20,2026-06-15T08:00Z,100,\n20,2026-06-15T08:15Z,101,\n`);
    const later = `${header}20,15.06.2026 10:00,,17.5\n20,15.06.2026 10:15,102,\n20,15.06.2026 10:30,103,\n20,15.06.2062 10:45,1,\n`;
    expect(await importText(later)).toMatch(/1 added, 2 updated, 0 unchanged, 1 skipped\n.*in the future/);
    expect(await importText(later)).toContain('0 added, 0 updated, 3 unchanged');
    expect(await levelsAt('20')).toMatchObject({
      current: { levelCm: 103, waterTempC: 17.5 },
      readings: [{ levelCm: 100, waterTempC: 17.5 }, { levelCm: 102, waterTempC: null }, { levelCm: 103 }],
    });
  });

  it('reads ZRXP: UTC+1 in summer too, midnight as 24:00, gaps, and several series', async () => {
    const level = zrxp('21', 'W', 'cm', [
      '20260614233000 120 ',
      '20260614234500 -777 ',
      '20260614240000 118 ',
    ]);
    const printed = await importText(Buffer.concat([level, zrxp('21', 'WT', '°C', ['20260615000000 16.2'])]));
    expect(printed).toContain('1 skipped: marked as a gap');
    expect((await levelsAt('21')).readings).toMatchObject([
      { measuredAt: '2026-06-14T22:30:00.000Z', levelCm: 120 },
      { measuredAt: '2026-06-14T23:00:00.000Z', levelCm: 118, waterTempC: 16.2 },
    ]);
  });

  it('refuses discharge with that cause', async () => {
    await expect(importText(zrxp('22', 'Q', 'm³/s', ['20260614233000 798']))).rejects.toThrow(
      /holds discharge \("Q" in "m³\/s"\)/,
    );
    expect((await levelsAt('22')).current).toBeNull();
  });

  it('takes current values from stations: metres as cm, water but not air temperature', async () => {
    const now = (shortname: string, unit: string, value: number) => ({
      shortname,
      unit,
      currentMeasurement: { timestamp: '2026-06-15T12:00:00+02:00', value },
    });
    await importText(
      JSON.stringify([
        station('23', 'X', undefined, [
          now('W', 'm+PNP', 219.48),
          now('WT', '°C', 13.3),
          now('LT', '°C', 25),
        ]),
      ]),
    );
    expect((await levelsAt('23')).current).toMatchObject({ levelCm: 21948, waterTempC: 13.3 });
  });

  it('needs to be told the gauge of bare measurements', async () => {
    const measurements = JSON.stringify([{ timestamp: '2026-06-15T12:00:00+02:00', value: 48 }]);
    await expect(importText(measurements)).rejects.toThrow('--gauge');
    await importText(measurements, '--gauge', '24');
    expect((await levelsAt('24')).current).toMatchObject({ levelCm: 48 });
  });

  it('links a gauge to the nearest stretch of its own river, also one imported later', async () => {
    const river = (name: string, lat: number, gaugeId?: string) =>
      app.createWater({ name, type: 'river', lat, lng: 10, gaugeId });
    await Promise.all([
      river('Ölach bei A', 52.03),
      river('Ölach bei B', 52.1),
      river('Ölach bei C', 52.4, 'own'),
      river('Kleine Ölach', 52),
      river('Fernach', 52.5),
    ]);
    await importText(
      JSON.stringify([
        station('30', 'OELACH', 51.95),
        station('31', 'OELACH', 52),
        station('32', 'OELACH', 52.4),
        station('33', 'FERNACH', 52),
        station('34', 'NEUACH', 52),
      ]),
    );
    await app.petri(
      'import',
      'waters',
      scratchFile('waters.csv', 'name,type,lat,lng\nNeuach,river,52.01,10\n'),
    );
    const linked = await app.db.select().from(waters).where(eq(waters.lng, 10));
    expect(Object.fromEntries(linked.map(({ name, gaugeId }) => [name, gaugeId]))).toMatchObject({
      'Ölach bei A': '31',
      'Ölach bei B': null,
      'Ölach bei C': 'own',
      'Kleine Ölach': null,
      Fernach: null,
      Neuach: '34',
    });
  });

  it('replaces sample readings with real ones', async () => {
    await importText(header + series('40', '2026-05-01T11:00Z', 40, dayMs, () => 1));
    await app.db.insert(gauges).values({ id: '40', sample: true });
    expect((await levelsAt('40')).sample).toBe(true);
    await importText(`${header}40,2026-06-01T08:00Z,100,\n`);
    expect(await levelsAt('40')).toMatchObject({
      sample: false,
      readings: [{ levelCm: 100 }],
      monthlyMeans: [],
    });
  });
});

describe('LEVELS_SOURCE', () => {
  it('is read at the start and every 15 minutes, past a broken file', async () => {
    const folder = scratchFolder();
    scratchFile('broken.json', '[{"number":', folder);
    scratchFile('now.csv', `${header}50,2026-06-15T10:00Z,100,\n`, folder);
    const server = await startTestApp({ LEVELS_SOURCE: folder });
    onTestFinished(server.close);
    await server.runJobs();
    expect((await levelsAt('50', server)).current.levelCm).toBe(100);
    expect(server.logLines.join()).toContain('not sound JSON');

    scratchFile('now.csv', `${header}50,2026-06-15T10:15Z,99,\n`, folder);
    server.clock.advance(16 * minuteMs);
    await server.runJobs();
    expect((await levelsAt('50', server)).readings).toMatchObject([{ levelCm: 100 }, { levelCm: 99 }]);
  });
});
