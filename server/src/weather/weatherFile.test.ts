import { expect, test } from 'vitest';
import { mosmixKml, zipOf, type TestProduct, type TestStation } from '../../testing/mosmixFiles';
import { scratchFile } from '../../testing/scratchFiles';
import { ImportReport } from '../importing/report';
import { readWeatherFile } from './weatherFile';

const station: TestStation = {
  name: 'BAD MÜNSTER-EBERNBURG',
  lat: 49.81,
  lng: 7.85,
  elements: {
    TTT: [282.75, 273.11, '-'],
    E_TTT: [1, 1, 1],
    RR1c: [9, 0.6, '-'],
    FF: [5.14, 0, 3],
    DD: [179, 360, 10],
    N: [100, 0, 50],
    PPPP: [99700, 101325, 5],
  },
};
const kml = (changes: Partial<TestProduct> = {}) =>
  Buffer.concat([
    ...mosmixKml({
      issuedAt: '2026-04-12T09:00:00.000Z',
      firstStep: '2026-04-12T10:00Z',
      steps: 3,
      stations: [station],
      ...changes,
    }),
  ]);

async function read(content: Buffer | string) {
  const report = new ImportReport();
  const points = [];
  for await (const point of readWeatherFile(scratchFile('download', content), report)) points.push(point);
  return { points, skipped: [...report.reasons.keys()] };
}

test('MOSMIX is read in our units, with rain moved to the hour in which it falls', async () => {
  const { points } = await read(kml());
  expect(points).toEqual([
    {
      name: 'Bad Münster-Ebernburg',
      credit: 'Testwetterdienst',
      lat: 49.81,
      lng: 7.85,
      issuedAt: Date.parse('2026-04-12T09:00Z'),
      times: ['10', '11', '12'].map((hour) => Date.parse(`2026-04-12T${hour}:00Z`)),
      values: {
        tempC: [9.6, 0, null],
        precipMm: [0.6, null, null],
        windMs: [5.14, 0, 3],
        windDeg: [179, 360, 10],
        cloudPct: [100, 0, 50],
        pressureHpa: [997, 1013.3, null],
      },
    },
  ]);
  expect((await read(await zipOf([kml()]))).points).toEqual(points);
});

test('an empty issue time and a garbled name do not cost the forecast', async () => {
  const { points } = await read(kml({ issuedAt: '', stations: [{ ...station, name: 'Lï¿½BECK' }] }));
  expect(points).toMatchObject([{ issuedAt: null, name: 'L?beck' }]);
});

test('a faulty station is skipped with its reason, and the others are read', async () => {
  const faulty = [{ lat: 95 }, { elements: { TTT: [280, 281] } }, { elements: { TTT: [280, 'warm', 281] } }];
  const result = await read(
    kml({ stations: [...faulty.map((fault) => ({ ...station, ...fault })), station] }),
  );
  expect(result.points).toHaveLength(1);
  expect(result.skipped).toEqual([
    'no valid position',
    'not one value for each time step',
    'a value that is no number',
  ]);
});

test.each([
  ['cut-off KML', async () => kml().subarray(0, -20), /cut off or damaged/],
  ['a cut-off KMZ', async () => (await zipOf([kml()])).subarray(0, -30), /cut off or damaged/],
  ['an archive of something else', () => zipOf([kml()], 'notes.txt'), /no KML/],
  ['a map of places', async () => '<kml><Placemark/></kml>', /no MOSMIX/],
  ['an archive bomb', () => zipOf(Array(32).fill(Buffer.alloc(2 ** 20, ' '))), /unpacks to/],
  [
    'an archive bomb that claims to be small',
    async () => {
      const bomb = await zipOf(Array(4).fill(Buffer.alloc(2 ** 20, ' ')));
      bomb.writeUInt32LE(1000, bomb.lastIndexOf('PK\x01\x02') + 24);
      return bomb;
    },
    /damaged/,
  ],
  [
    'an endless row of empty cells',
    async () => `lat,lng,time,tempC,precipMm,windMs,windDeg,cloudPct,pressureHpa\n${','.repeat(2 ** 21)}`,
    /Line 2 is larger/,
  ],
  ['endless text', async () => `<kml>${' '.repeat(2 ** 21)}</kml>`, /between two tags/],
  ['deep nesting', async () => '<a>'.repeat(100), /nested/],
  ['an entity', async () => '<!DOCTYPE a [<!ENTITY x "y">]><a>&x;</a>', /undefined entity/],
  ['too many time steps', async () => kml({ steps: 1001 }), /time steps/],
])('%s is refused with its cause', async (_, content, cause) => {
  await expect(read(await content())).rejects.toThrow(cause);
});

test('a KMZ whose content does not match its checksum is refused', async () => {
  const archive = await zipOf([kml()]);
  archive[archive.lastIndexOf('PK\x01\x02') + 16]! ^= 1;
  await expect(read(archive)).rejects.toThrow(/checksum/);
});

const header = 'lat,lng,time,tempC,precipMm,windMs,windDeg,cloudPct,pressureHpa';

test('CSV from a German spreadsheet gives the same forecast as a clean file', async () => {
  const clean = await read(`${header}\n52.5,13.4,2026-04-12T10:00:00Z,9.6,,5.1,179,100,1013.2\n`);
  const german = await read(
    `\uFEFFVorhersage\r\n\r\n${header.toUpperCase().replaceAll(',', ';')}\r\n52,5;13,4;12.04.2026 12:00;9,6;-;5,1;179;100;1.013,2\r\n;;;\r\n`,
  );
  expect(clean.points).toMatchObject([{ values: { precipMm: [null], pressureHpa: [1013.2] } }]);
  expect(german).toEqual(clean);
});

test('CSV rows in other units, between hours or given twice are skipped', async () => {
  const rows = ['10:00Z,9.6', '10:00Z,12', '10:30Z,9.6', '11:00Z,282.7'].map(
    (row) => `52.5,13.4,2026-04-12T${row},0,5,180,50,1013\n`,
  );
  const { points, skipped } = await read(`${header}\n${rows.join('')}`);
  expect(points).toMatchObject([{ values: { tempC: [9.6] } }]);
  expect(skipped).toEqual([
    'the hour is given twice for one place',
    'time is not on the hour',
    'tempC is not between -90 and 60',
  ]);
});
