import { nearbyKm, type FoundAngler, type searchAnglers } from '@petri/contract/anglers';
import type { Page } from '@petri/contract/fields';
import { foldText } from '@petri/contract/folding';
import { kilometresBetween, type Position } from '@petri/contract/geo';
import type { ParsedInput } from '@petri/contract/route';
import { sql, type SQL } from 'drizzle-orm';
import { toPublicProfile } from '../accounts/profiles';
import type { Viewer } from '../accounts/sessions';
import { notBlocked } from '../moderation/notBlocked';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { rankedPage } from '../platform/database/paging';
import { nearestTown } from '../towns/towns';
import { readAnglers } from './reading';

const kmPerDegree = 111.2;
const ringsKm = [0, 12, 35, nearbyKm];

/** Anglers who all rank before those of the next tier, so that a full page spares reading that one. */
interface Tier {
  where: SQL;
  order: SQL;
}

const mostCatches = sql`catch_count desc, id desc`;

// Folding leaves letters, digits and spaces, so a name holds no wildcard.
const startsWith = (name: string): SQL => sql`(folded_name like ${`${name}%`})`;
const holds = (name: string): SQL => (name ? sql`folded_name like ${`%${name}%`}` : sql`true`);

function tiersByName(name: string): Tier[] {
  return [startsWith(name), sql`${holds(name)} and not ${startsWith(name)}`].map((where) => ({
    where,
    order: mostCatches,
  }));
}

function tiersByDistance({ lat, lng }: Position, name: string): Tier[] {
  const narrow = Math.cos((lat * Math.PI) / 180);
  const squared = sql`((home_lat - ${lat}) ^ 2 + ((home_lng - ${lng}) * ${narrow}) ^ 2)`;
  const order = name
    ? sql`${squared}, ${startsWith(name)} desc, ${mostCatches}`
    : sql`${squared}, ${mostCatches}`;
  return ringsKm.slice(1).map((km, ring) => {
    const [inner, outer] = [(ringsKm[ring] ?? 0) / kmPerDegree, km / kmPerDegree];
    const where = sql`home_lat between ${lat - outer} and ${lat + outer}
      and home_lng between ${lng - outer / narrow} and ${lng + outer / narrow}
      and ${squared} >= ${inner ** 2} and ${squared} < ${outer ** 2} and ${holds(name)}`;
    return { where, order };
  });
}

/** Not prepared: the best plan depends on how common the name is. */
async function bestIds(db: Database, viewerId: string, tiers: Tier[], count: number): Promise<string[]> {
  const ids: string[] = [];
  for (const { where, order } of tiers) {
    const { rows } = await db.execute<{ id: string }>(sql`
      select id from users where ${where} and id <> ${viewerId} and ${notBlocked(viewerId, sql`id`)}
      order by ${order} limit ${count - ids.length}`);
    if (ids.push(...rows.map(({ id }) => id)) === count) break;
  }
  return ids;
}

export async function findAnglers(
  { db }: AppContext,
  viewer: Viewer,
  { q, lat, lng, ...paging }: ParsedInput<typeof searchAnglers>['query'],
): Promise<Page<FoundAngler>> {
  const name = foldText(q ?? '');
  if (q && !name) return { items: [], nextCursor: null };
  const origin =
    lat === undefined || lng === undefined ? undefined : (nearestTown({ lat, lng }) ?? { lat, lng });
  const tiers = origin ? tiersByDistance(origin, name) : tiersByName(name);
  const { items: ids, nextCursor } = await rankedPage(paging, async (offset, limit) =>
    (await bestIds(db, viewer.id, tiers, offset + limit)).slice(offset),
  );
  const rows = await readAnglers(db, { ids, viewerId: viewer.id });
  return {
    items: rows.map((row) => ({
      ...toPublicProfile(row),
      followedByMe: row.followedByMe,
      distanceKm:
        origin && row.lat !== null && row.lng !== null
          ? Math.round(kilometresBetween(origin, { lat: row.lat, lng: row.lng }))
          : null,
    })),
    nextCursor,
  };
}
