import { berlinZone, dayMs, hourMs } from '@petri/contract/berlinTime';
import { eq, inArray, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { users } from '../accounts/tables';
import { catches } from '../catches/tables';
import { setCatchHidden } from '../catches/writing';
import { serverValues } from '../platform/tables';
import { anglerCounts } from '../statistics/tables';
import { speciesStamps, waterSpecies } from '../waters/tables';
import { catchPatternOf } from '../weather/catchPattern';
import { catchCounts } from './tables';

const app = useTestApp();

type Row = typeof catches.$inferSelect;

// Both clock changes and a turn of the month. The first two age out while a run goes on.
const moments = ['2023-10-29T01:00Z', '2023-10-31T23:00Z', '2024-03-31T01:00Z', '2025-10-26T01:00Z'];
const startTime = Date.parse('2026-10-28T23:00:00Z');
const centres = [
  { lat: 52.50375, lng: 13.40589 },
  { lat: 48.00375, lng: 11.00002 },
];

const fields = fc.record({
  water: fc.constantFrom(0, 0, 0, 1, 1, 2),
  species: fc.constantFrom('pike', 'pike', 'zander', 'zander', 'Nessie'),
  bait: fc.constantFrom('spoon', 'spinner', 'Omas Teig', 'Opas Teig', null),
  method: fc.constantFrom('float', 'Mit der Hand', null),
  moment: fc.constantFrom(...moments),
  halfHours: fc.integer({ min: -3, max: 3 }),
  position: fc.constantFrom(...centres, { lat: null, lng: null }),
  sharing: fc.constantFrom('spot', 'spot', 'public', 'private'),
});
type Fields = typeof fields extends fc.Arbitrary<infer Value> ? Value : never;

const step = fc.record({
  kind: fc.constantFrom(
    ...(['publish', 'publish', 'edit', 'edit', 'move', 'delete', 'hide', 'restore'] as const),
    ...(['wait', 'wait', 'ageOut', 'deleteAccount'] as const),
  ),
  target: fc.nat(1000),
  waitMs: fc.constantFrom(hourMs, 2 * hourMs, dayMs, 3 * dayMs),
  fields,
});

const hourFormat = new Intl.DateTimeFormat('en', { timeZone: berlinZone, hour: 'numeric', hourCycle: 'h23' });
const monthFormat = new Intl.DateTimeFormat('en', { timeZone: berlinZone, month: 'numeric' });

function bins(rows: Row[], format: Intl.DateTimeFormat, first: number, length: number) {
  const values = rows.map((row) => Number(format.format(row.caughtAt)));
  return Array.from({ length }, (_, bin) => values.filter((value) => value === first + bin).length);
}

function tally(keys: (string | null)[], least = 1) {
  const counted = [...new Set(keys)].map(
    (key) => [key, keys.filter((other) => other === key).length] as const,
  );
  return Object.fromEntries(counted.filter(([key, count]) => key !== null && count >= least));
}

const shown = (value: string | null) =>
  value === null ? 'not_stated' : /^[A-Z]/.test(value) ? 'other' : value;

function recount(rows: Row[], waterId?: string, species?: string) {
  if (rows.length < 10) return { enoughData: false };
  return {
    total: rows.length,
    byBait: tally(rows.map((row) => shown(row.bait))),
    byMethod: tally(rows.map((row) => shown(row.method))),
    byHour: bins(rows, hourFormat, 0, 24),
    bestSpots: tally(
      rows.map((row) => (row.spotPublic ? (row.lat?.toFixed(2) ?? null) : null)),
      5,
    ),
    bySpecies: species
      ? {}
      : tally(
          rows.map((row) => (row.species === 'Nessie' ? null : row.species)),
          10,
        ),
    bestWaters: waterId
      ? {}
      : tally(
          rows.map((row) => row.waterId),
          10,
        ),
  };
}

async function served(waterId?: string, species = '') {
  const path = waterId
    ? `/waters/${waterId}/statistics?species=${species}`
    : `/species/${species}/statistics`;
  const { enoughData, total, byHour, ...lists } = await app.ok('GET', path);
  if (!enoughData) return { enoughData };
  const counts = (list: { key?: string; id?: string; lat?: number; count: number }[]) =>
    Object.fromEntries(list.map((row) => [row.key ?? row.id ?? row.lat?.toFixed(2), row.count]));
  return {
    total,
    byHour,
    ...Object.fromEntries(Object.keys(lists).map((name) => [name, counts(lists[name])])),
  };
}

async function expectRecount(waterIds: string[], now: number) {
  const start = new Date(now);
  start.setUTCFullYear(start.getUTCFullYear() - 3);
  const published = (await app.db.select().from(catches)).filter((row) => row.status === 'published');
  const all = published.filter((row) => row.caughtAt >= start);
  for (const waterId of [...waterIds, undefined]) {
    const here = all.filter((row) => !waterId || row.waterId === waterId);
    for (const species of waterId ? [undefined, 'pike'] : ['pike', 'zander']) {
      const rows = here.filter((row) => !species || row.species === species);
      expect(await served(waterId, species)).toEqual(recount(rows, waterId, species));
    }
    if (!waterId) continue;
    const open = published.filter((row) => row.waterId === waterId && row.visibility === 'public');
    const { items } = await app.ok('GET', `/waters/${waterId}/species`);
    expect(Object.fromEntries(items.map(({ key, count }) => [key, count]))).toEqual(
      tally(open.map(({ species }) => (species === 'Nessie' ? null : species))),
    );
    const pattern = await catchPatternOf(app.context, waterId);
    expect(pattern?.byMonth).toEqual(here.length < 10 ? undefined : bins(here, monthFormat, 1, 12));
  }
}

test('after any changes, every figure equals a recount of the catches', async () => {
  const waterIds = [(await app.createWater()).id, (await app.createWater()).id];
  const toColumns = ({ water, moment, halfHours, position, sharing, ...terms }: Fields) => ({
    ...terms,
    ...position,
    waterId: waterIds[water] ?? null,
    caughtAt: new Date(Date.parse(moment) + (halfHours * hourMs) / 2),
    spotPublic: sharing === 'spot',
    visibility: sharing === 'private' ? ('private' as const) : ('public' as const),
  });
  const { db } = app;

  const property = fc.asyncProperty(
    fc.array(fields, { minLength: 50, maxLength: 80 }),
    fc.array(step, { minLength: 12, maxLength: 16 }),
    async (first, steps) => {
      // Ten minutes past, so that the running test clock never crosses the age of a catch.
      let now = startTime + hourMs / 6;
      app.clock.set(new Date(now));
      await db.delete(serverValues).where(eq(serverValues.name, 'statistics.counted_since'));
      const owners: string[] = [];
      while (owners.length < 5) owners.push((await app.createUser()).id);
      const ids: string[] = [];
      const newRow = (values: Fields) => {
        ids.push(randomUUID());
        const ownerId = owners[ids.length % owners.length]!;
        return {
          ...toColumns(values),
          id: ids.at(-1)!,
          ownerId,
          photoKeys: ['photo'],
          createdAt: new Date(now),
        };
      };
      await db.insert(catches).values(first.map(newRow));

      for (const { kind, target, waitMs, fields: values } of steps) {
        const id = ids[target % ids.length]!;
        const chosen = eq(catches.id, id);
        const changes = {
          publish: () => db.insert(catches).values(newRow(values)),
          edit: () => db.update(catches).set(toColumns(values)).where(chosen),
          move: () =>
            db
              .update(catches)
              .set({ waterId: toColumns(values).waterId })
              .where(chosen),
          delete: () => db.delete(catches).where(chosen),
          hide: () => setCatchHidden(db, id, 'spam'),
          restore: () => db.update(catches).set({ status: 'published' }),
          wait: () => app.clock.set(new Date((now += waitMs))),
          ageOut: () => db.execute(sql`select age_out_catches(${new Date(now).toISOString()})`),
          deleteAccount: () => owners.length > 1 && db.delete(users).where(eq(users.id, owners.pop()!)),
        };
        await changes[kind]();
        await expectRecount(waterIds, now);
      }
      await db.delete(users).where(inArray(users.id, owners));
      for (const table of [catchCounts, anglerCounts, waterSpecies, speciesStamps])
        expect(await db.$count(table)).toBe(0);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 6, endOnFailure: true });
});
