import { foldText } from '@petri/contract/folding';
import type { ParsedInput } from '@petri/contract/route';
import type { Water } from '@petri/contract/water';
import type { searchWaters } from '@petri/contract/waters';
import { and, between, like, sql } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { waters } from './tables';

/** About 110 km north and south, and as far east and west in Germany. */
const nearby = { lat: 1, lng: 1.6 };

export function toWater({ ratingSum, ...row }: typeof waters.$inferSelect): Water {
  return { ...row, ratingAvg: row.ratingCount > 0 ? ratingSum / row.ratingCount : 0 };
}

/** Names that hold every word: the exact one first, then those that start alike, each the nearest first. */
export async function findWaters(
  db: Database,
  { q = '', lat, lng, limit }: ParsedInput<typeof searchWaters>['query'],
): Promise<Water[]> {
  // Folding leaves only letters, digits and spaces, so nothing in it is a pattern.
  const name = foldText(q);
  if (q && !name) return [];
  const located = lat !== undefined && lng !== undefined;
  const conditions = name ? name.split(' ').map((word) => like(waters.folded, `%${word}%`)) : [];
  const order = name
    ? [
        sql`${waters.folded} <> ${name}`,
        sql`${waters.folded} not like ${`${name} %`}`,
        sql`${waters.folded} not like ${`${name}%`}`,
      ]
    : [];
  if (located) {
    order.push(sql`(${waters.lat} - ${lat}) ^ 2 + ((${waters.lng} - ${lng}) * cosd(${lat})) ^ 2`);
    if (!name) {
      conditions.push(
        between(waters.lat, lat - nearby.lat, lat + nearby.lat),
        between(waters.lng, lng - nearby.lng, lng + nearby.lng),
      );
    }
  }
  const rows = await db
    .select()
    .from(waters)
    .where(and(...conditions))
    .orderBy(...order, waters.folded)
    .limit(limit);
  return rows.map(toWater);
}
