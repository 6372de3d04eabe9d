import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { inArea } from '../catalogue/heldWaters';
import { catches } from '../catches/tables';
import { pinsAt } from './clustering';
import { packPins } from './packedPins';
import { selectWaters } from './selection';
import { pinsInView } from './view';

describe('the map route', () => {
  const app = useTestApp();
  // No starter water lies this far south.
  const view = 'south=40&west=10&north=41&east=11';
  const pins = async (query: string) => (await app.ok('GET', `/map/pins?${view}&${query}`)).pins;
  const names = async (query: string) =>
    (await pins(`zoom=12&${query}`)).flatMap((pin) => pin.waters.map(({ name }) => name)).sort();
  let lake, pond, canal;

  beforeAll(async () => {
    lake = await app.createWater({ name: 'Nordsee', lat: 40.8, lng: 10.2 });
    pond = await app.createWater({ name: 'Teich', type: 'pond', lat: 40.2, lng: 10.7 });
    canal = await app.createWater({ name: 'Kanal', type: 'canal', lat: 40.2, lng: 10.7 });
  });

  it('clusters from afar, and lists waters on one spot together', async () => {
    expect(await pins('zoom=4')).toMatchObject([
      { count: 3, waters: [], area: { south: 40.2, west: 10.2, north: 40.8, east: 10.7 } },
    ]);
    expect((await pins('zoom=12')).map((pin) => pin.waters.length).sort()).toEqual([1, 2]);
  });

  it('filters by type', async () => {
    expect(await names('type=pond')).toEqual(['Teich']);
  });

  it('filters by the species of public, published catches only', async () => {
    const anna = await app.createUser();
    const shown = await app.publishCatch(anna, { waterId: lake.id });
    await app.publishCatch(anna, { waterId: pond.id, visibility: 'followers' });
    await app.publishCatch(anna, { waterId: pond.id, visibility: 'private' });
    await app.publishCatch(anna, { waterId: canal.id, species: 'perch' });
    expect(await names('species=pike')).toEqual(['Nordsee']);
    expect(await names('species=pike&type=pond')).toEqual([]);

    await app.db.update(catches).set({ status: 'hidden' }).where(eq(catches.id, shown.id));
    expect(await names('species=pike')).toEqual([]);
  });

  it('shows an imported water without a restart', async () => {
    const near = async () =>
      JSON.stringify(await app.ok('GET', '/map/pins?south=51&west=10&north=51.02&east=10.02&zoom=14'));
    expect(await near()).not.toContain('Neuer Weiher');
    const file = join(app.folder, 'waters.csv');
    await writeFile(file, 'name,type,lat,lng\nNeuer Weiher,pond,51.01,10.01\n');
    await app.petri('import', 'waters', file);
    await vi.waitFor(async () => expect(await near()).toContain('Neuer Weiher'), 20_000);
  });

  it.each([`${view}&zoom=5&species=dragon`, 'south=41&west=10&north=40&east=11&zoom=5', view])(
    'refuses %s',
    async (query) => expect((await app.request('GET', `/map/pins?${query}`)).status).toBe(400),
  );
});

it('counts each water once and stays under 50 kB at any zoom', () => {
  const crowd = fc.record({
    count: fc.integer({ min: 0, max: 3000 }),
    spread: fc.constantFrom(0, 0.01, 0.5, 8),
    nameLength: fc.constantFrom(8, 200),
    zoom: fc.integer({ min: 0, max: 22 }),
  });
  fc.assert(
    fc.property(crowd, ({ count, spread, nameLength, zoom }) => {
      const waters = Array.from({ length: count }, (_, at) => ({
        id: String(at).padStart(36, '0'),
        name: 'ü'.repeat(nameLength),
        type: 'lake' as const,
        region: 'Mecklenburg-Vorpommern',
        lat: 47 + ((at * 0.618034) % 1) * spread,
        lng: 6 + ((at * 0.754878) % 1) * spread,
      })).sort((a, b) => a.lat - b.lat);
      const pins = pinsInView(selectWaters(waters), { south: 46, west: 5, north: 56, east: 15, zoom });
      expect(pins.reduce((sum, pin) => sum + pin.count, 0)).toBe(count);
      expect(Buffer.byteLength(JSON.stringify({ pins }))).toBeLessThan(50_000);
    }),
    { seed: 5, numRuns: 40 },
  );
});

it('gives back the packed pins of any area as they were', () => {
  const degrees = (from: number) =>
    fc.integer({ min: 0, max: 400 }).map((step) => (from * 1e5 + step * 251) / 1e5);
  const position = fc.record({ lat: degrees(50), lng: degrees(-1) });
  fc.assert(
    fc.property(
      fc.array(position, { maxLength: 200, size: 'max' }),
      fc.integer({ min: 6, max: 14 }),
      fc.record({ south: degrees(49.5), north: degrees(50.5), west: degrees(-1.5), east: degrees(-0.5) }),
      (positions, zoom, area) => {
        const waters = positions.map((at, id) => ({
          ...at,
          id: `${id}`,
          name: 'See',
          type: 'lake',
          region: 'Bayern',
        }));
        const pins = pinsAt(waters, zoom, Infinity);
        const southToNorth = pins.toSorted((a, b) => a.lat - b.lat);
        expect(packPins(pins)(area)).toEqual(inArea(southToNorth, area));
      },
    ),
    { seed: 6, numRuns: 100 },
  );
});
