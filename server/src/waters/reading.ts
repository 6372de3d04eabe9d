import { termsOf } from '@petri/contract/vocabulary';
import type { WaterWithCredit } from '@petri/contract/waters';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { listPlaceholder, prepared } from '../platform/database/prepared';
import { orNotFound } from '../platform/errors';
import { savedWaters, waters, waterSpecies } from './tables';

const waterColumns = {
  ...getTableColumns(waters),
  ratingAvg: sql<number>`${waters.ratingSum}::float8 / greatest(${waters.ratingCount}, 1)`,
};

const readOne = prepared('water_by_id', (db) =>
  db
    .select(waterColumns)
    .from(waters)
    .where(eq(waters.id, sql.placeholder('id'))),
);

export async function waterById(db: Database, id: string): Promise<WaterWithCredit> {
  return orNotFound((await readOne(db, { id }))[0]);
}

const readListed = prepared('waters_by_ids', (db) => {
  const ids = listPlaceholder('ids', 'uuid');
  return db
    .select(waterColumns)
    .from(waters)
    .where(sql`${waters.id} = any (${ids})`)
    .orderBy(sql`array_position(${ids}, ${waters.id})`);
});

/** In the order of the ids. */
export const watersByIds = (db: Database, ids: string[]): Promise<WaterWithCredit[]> =>
  readListed(db, { ids });

const readSaved = prepared('saved_waters', (db) =>
  db
    .select(waterColumns)
    .from(savedWaters)
    .innerJoin(waters, eq(waters.id, savedWaters.waterId))
    .where(eq(savedWaters.userId, sql.placeholder('userId')))
    .orderBy(savedWaters.createdAt, savedWaters.waterId),
);

export const watersSavedBy = (db: Database, userId: string): Promise<WaterWithCredit[]> =>
  readSaved(db, { userId });

export const knownSpecies = termsOf('species').map(({ key }) => key);

const readSpecies = prepared('species_at_water', (db) =>
  db
    .select({ key: waterSpecies.species, count: waterSpecies.count })
    .from(waterSpecies)
    .where(eq(waterSpecies.waterId, sql.placeholder('waterId')))
    .orderBy(desc(waterSpecies.count), waterSpecies.species),
);

/** Free text is left out, so that nobody can write on a water's page through a catch. */
export async function speciesAt(db: Database, waterId: string): Promise<{ key: string; count: number }[]> {
  return (await readSpecies(db, { waterId })).filter(({ key }) => knownSpecies.includes(key));
}
