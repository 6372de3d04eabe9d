import { foldText } from '@petri/contract/folding';
import type { Position } from '@petri/contract/geo';
import type { ParsedInput } from '@petri/contract/route';
import type { Water } from '@petri/contract/water';
import type { searchWaters } from '@petri/contract/waters';
import { and, between, like, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { searchTowns } from '../towns/towns';
import { toWater, type WaterRow } from './reading';
import { waters } from './tables';

/** In degrees of latitude: about 110 km around a position, and 33 km around a town. */
const reach = { position: 1, town: 0.3 };
/** How much narrower a degree of longitude is in Germany. */
const lngPerLat = 1.6;

interface Selection {
  where?: SQL;
  order: SQL[];
}

function distanceFrom({ lat, lng }: Position): SQL {
  return sql`(${waters.lat} - ${lat}) ^ 2 + ((${waters.lng} - ${lng}) * cosd(${lat})) ^ 2`;
}

function around(centre: Position, degrees: number): Selection {
  return {
    where: and(
      between(waters.lat, centre.lat - degrees, centre.lat + degrees),
      between(waters.lng, centre.lng - degrees * lngPerLat, centre.lng + degrees * lngPerLat),
    ),
    order: [distanceFrom(centre)],
  };
}

/** Folding leaves only letters, digits and spaces, so nothing in `name` is a pattern. */
function holdingEveryWord(name: string): Selection {
  return {
    where: and(...name.split(' ').map((word) => like(waters.folded, `%${word}%`))),
    order: [
      sql`${waters.folded} <> ${name}`,
      sql`${waters.folded} not like ${`${name} %`}`,
      sql`${waters.folded} not like ${`${name}%`}`,
    ],
  };
}

function spelledAlike(name: string): Selection {
  return {
    where: sql`${waters.folded} % ${name} or ${name} <% ${waters.folded}`,
    order: [sql`similarity(${waters.folded}, ${name}) desc`],
  };
}

const hasWords = (folded: string, words: string): boolean => ` ${folded} `.includes(` ${words} `);

/** Matching names and the waters around a town of that name. Where there are none, names spelled alike. */
export async function findWaters(
  db: Database,
  { q = '', lat, lng, limit }: ParsedInput<typeof searchWaters>['query'],
): Promise<Water[]> {
  const position = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
  const nearestFirst = position ? [distanceFrom(position)] : [];
  const select = ({ where, order }: Selection): Promise<WaterRow[]> =>
    db
      .select()
      .from(waters)
      .where(where)
      .orderBy(...order, ...nearestFirst, waters.folded)
      .limit(limit);

  if (!q) return (await select(position ? around(position, reach.position) : { order: [] })).map(toWater);
  const name = foldText(q);
  if (!name) return [];

  let rows = await select(holdingEveryWord(name));
  const [town] = searchTowns(q, 1);
  if (town && hasWords(town.folded, name)) {
    // "Essen" means the waters there rather than the "Hessensee".
    const named = rows.filter(({ folded }) => hasWords(folded, name));
    const all = [...named, ...(await select(around(town, reach.town))), ...rows];
    rows = [...new Map(all.map((row) => [row.id, row])).values()].slice(0, limit);
  }
  return (rows.length > 0 ? rows : await select(spelledAlike(name))).map(toWater);
}
