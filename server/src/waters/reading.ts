import { termsOf } from '@petri/contract/vocabulary';
import type { WaterWithCredit } from '@petri/contract/waters';
import { and, count, desc, eq, inArray } from 'drizzle-orm';
import { catches } from '../catches/tables';
import type { Database } from '../platform/database/database';
import { orNotFound } from '../platform/errors';
import { waters } from './tables';

export type WaterRow = typeof waters.$inferSelect;

export function toWater({ ratingSum, ...row }: WaterRow): WaterWithCredit {
  return { ...row, ratingAvg: row.ratingCount > 0 ? ratingSum / row.ratingCount : 0 };
}

export async function waterById(db: Database, id: string): Promise<WaterRow> {
  return orNotFound((await db.select().from(waters).where(eq(waters.id, id)))[0]);
}

export const knownSpecies = termsOf('species').map(({ key }) => key);

/** Free text is left out, so that nobody can write on a water's page through a catch. */
export async function speciesAt(db: Database, waterId: string): Promise<{ key: string; count: number }[]> {
  return db
    .select({ key: catches.species, count: count() })
    .from(catches)
    .where(
      and(
        eq(catches.waterId, waterId),
        eq(catches.status, 'published'),
        eq(catches.visibility, 'public'),
        inArray(catches.species, knownSpecies),
      ),
    )
    .groupBy(catches.species)
    .orderBy(desc(count()), catches.species);
}
