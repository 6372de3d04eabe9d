import { kilometresBetween } from '@petri/contract/geo';
import { waterTypes } from '@petri/contract/water';
import { eq, like } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scratchFile } from '../../testing/scratchFiles';
import { useTestApp } from '../../testing/testApp';
import { states } from '../towns/states';
import { townsWithin } from '../towns/towns';
import { waters } from '../waters/tables';
import { starterCredit } from './merging';
import { loadStarterCatalogue, starterWaterId } from './starter';
import starterRows from './starterWaters.json';

const app = useTestApp();
const header = 'name,type,lat,lng,region,gaugeId\n';

const named = (pattern: string) =>
  app.db.select().from(waters).where(like(waters.name, pattern)).orderBy(waters.lng);
const importText = (content: string | object, ...options: string[]) =>
  app.petri(
    'import',
    'waters',
    scratchFile('waters', typeof content === 'string' ? content : JSON.stringify(content)),
    ...options,
  );

/** A river that runs due east, in pieces of a twentieth of a degree. */
function riverPieces(name: string, lat: number, fromLng: number, pieces: number) {
  return Array.from({ length: pieces }, (_, at) => ({
    type: 'Feature',
    properties: { name, waterway: 'river' },
    geometry: { type: 'LineString', coordinates: [at, at + 1].map((end) => [fromLng + end / 20, lat]) },
  }));
}

describe('the starter catalogue', () => {
  it('covers every state and type, each water near a town of its state', async () => {
    const all = await app.db.select().from(waters).where(eq(waters.credit, starterCredit));
    expect(all).toHaveLength(starterRows.length);
    expect(all.length).toBeGreaterThanOrEqual(300);
    expect(new Set(all.map(({ region }) => region))).toEqual(new Set(states));
    expect(new Set(all.map(({ type }) => type))).toEqual(new Set(waterTypes));
    expect(
      all.filter((water) => !townsWithin(water, 12).some(({ state }) => state === water.region)),
    ).toEqual([]);
  });

  it('keeps its ids, and an operator’s corrections over the next start', async () => {
    expect(await importText(`${header}Chiemsee,lake,47.88,12.47,,18400503`)).toContain('0 added, 1 updated');
    await loadStarterCatalogue(app.db);
    expect(await named('Chiemsee')).toMatchObject([
      { id: starterWaterId('Chiemsee'), lat: 47.88, gaugeId: '18400503', region: 'Bayern' },
    ]);
    expect(starterWaterId('Rhein bei Düsseldorf')).toBe('11ba6170-db71-8433-82ca-7cf9adc93c76');
  });
});

describe('petri import waters', () => {
  it('reads a German spreadsheet, fills in the state and names what it skips', async () => {
    const printed = await importText(
      'Gewässerliste\n\nName;Typ;Breite;Lon;Bundesland\nProbeweiher;Teich;48,2;11,4;\nProbesee;See;52,2;9,9;NI\n' +
        'Probenull;See;0;0;\nProbetausch;See;11,4;48,2;\nProbegraben;Graben;52;10;\nProbelinz;See;48,3;14,3;\nProbebad;Pool;52;10;\n',
      '--credit',
      'Verband',
    );
    expect(await named('Probe%')).toMatchObject([
      { name: 'Probesee', type: 'lake', region: 'Niedersachsen', credit: 'Verband' },
      { name: 'Probeweiher', type: 'pond', region: 'Bayern', lat: 48.2 },
    ]);
    expect(printed).toContain('2 added, 0 updated, 0 unchanged, 5 skipped');
    expect(printed).toContain('2 skipped: position is far from Germany (line 6 "0, 0"');
    expect(printed).toMatch(/ditch or drain[^]*outside Germany|outside Germany[^]*ditch or drain/);
  });

  it('reads a plain JSON list under other field names, with a default type', async () => {
    const list = [
      { titel: 'Listenteich, Jüterbog', y: '51.99 ', x: ' 13.04' },
      { titel: 'Listenloch', y: '52.5', x: '14.1' },
    ];
    await expect(importText(list)).rejects.toThrow('No row of this file could be used');
    await importText(list, '--fields', 'name=titel,lat=y,lng=x', '--type', 'lake');
    expect(await named('Listen%')).toMatchObject([{ type: 'pond', region: 'Brandenburg' }, { type: 'lake' }]);
  });

  it('reads Overpass elements and credits OpenStreetMap', async () => {
    const way = (tags: object, lon = 11.4) => ({ type: 'way', center: { lat: 52.5, lon }, tags });
    const printed = await importText({
      elements: [
        way({ natural: 'water' }),
        way({ name: 'Kartengraben', waterway: 'drain' }),
        way({ name: 'Kartenwehr', waterway: 'weir' }),
        way({ name: 'Kartenkuhle', natural: 'water', water: 'pond' }, 11.3),
        way({ name: 'Kartenbach', waterway: 'stream' }),
        way({ name: 'Kartenbach', waterway: 'stream' }, 11.45),
      ],
    });
    expect(printed).toContain('2 added, 0 updated, 0 unchanged, 3 skipped');
    expect(await named('Karten%')).toMatchObject([
      { name: 'Kartenkuhle', type: 'pond', credit: expect.stringContaining('OpenStreetMap') },
      { name: 'Kartenbach', type: 'river', region: 'Sachsen-Anhalt' },
    ]);
  });

  it('joins pieces into stretches around a stored one, and keeps a namesake apart', async () => {
    const stored = await app.createWater({ name: 'Langach bei Kassel', type: 'river', lat: 51.31, lng: 9.5 });
    const features = [...riverPieces('Langach', 51.3, 9, 30), ...riverPieces('Langach', 48.4, 12, 2)];
    await importText({ type: 'FeatureCollection', features });

    const stretches = await named('Langach bei %');
    const long = stretches.filter(({ lat }) => lat > 50);
    expect(stretches.length - long.length).toBe(1);
    expect(long).toContainEqual(stored);
    const spacing = long.slice(1).map((stretch, at) => kilometresBetween(long[at]!, stretch));
    expect(spacing.length).toBeGreaterThan(3);
    expect(spacing.filter((km) => km < 12 || km > 25)).toEqual([]);
    expect(await importText({ features: features.reverse() })).toContain(
      `0 added, 0 updated, ${stretches.length} unchanged`,
    );
  });

  it('changes nothing when a file of close namesakes is imported again', async () => {
    let run = 0;
    const row = fc.tuple(fc.constantFrom('lake', 'pond'), fc.nat(30), fc.nat(30));
    const file = fc.array(row, { minLength: 1, maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(file, file, async (earlier, later) => {
        const name = `Doppel ${(run += 1)}`;
        const csv = (rows: typeof later) =>
          header +
          rows.map(([type, y, x]) => `${name},${type},${52 + y / 1000},${10 + x / 1000},,\n`).join('');
        await importText(csv(earlier));
        await importText(csv(later));
        expect(await importText(csv(later))).toContain('0 added, 0 updated');
      }),
      { seed: 7, numRuns: 30 },
    );
  });

  it.each([
    ['{"features": [{"type": "Feature"', /not sound JSON/],
    ['{"hello": 1}', /no records under features or elements/],
    ['title,x\nA,1\n', /No column name, lat, lng/],
  ])('refuses %s with the cause', async (content, cause) => {
    await expect(importText(content)).rejects.toThrow(cause);
  });

  it('names a missing file and a wrong option', async () => {
    await expect(app.petri('import', 'waters', 'missing.csv')).rejects.toThrow(
      'missing.csv: There is no such file.',
    );
    await expect(importText(header, '--type', 'puddle')).rejects.toThrow('--type must be one of river');
  });
});
