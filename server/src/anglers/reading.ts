import { nearbyKm, type Angler, type FoundAngler, type searchAnglers } from '@petri/contract/anglers';
import type { Page } from '@petri/contract/fields';
import { foldText } from '@petri/contract/folding';
import { kilometresBetween, type Position } from '@petri/contract/geo';
import type { ParsedInput } from '@petri/contract/route';
import { and, between, desc, eq, like, ne, sql, type SQL } from 'drizzle-orm';
import { publicProfileColumns, toPublicProfile } from '../accounts/profiles';
import { idOrGuest, type Viewer } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { clubs } from '../clubs/tables';
import { notBlocked } from '../moderation/notBlocked';
import { perApp, type AppContext } from '../platform/context';
import { rankedPage } from '../platform/database/paging';
import { orNotFound } from '../platform/errors';
import { nearestTown } from '../towns/towns';

const kmPerDegree = 111.2;

function selectAnglers(db: AppContext['db'], viewerId: Parameters<typeof notBlocked>[0], where?: SQL) {
  return db
    .select({
      ...publicProfileColumns,
      lat: users.homeLat,
      lng: users.homeLng,
      followedByMe: sql<boolean>`exists (
        select from follows where follows.follower_id = ${viewerId} and follows.followee_id = ${users.id})`,
    })
    .from(users)
    .leftJoin(clubs, eq(clubs.id, users.clubId))
    .where(and(where, notBlocked(viewerId, users.id)));
}

const anglerById = perApp(({ db }) =>
  selectAnglers(db, sql.placeholder('viewerId'), eq(users.id, sql.placeholder('id'))).prepare('angler_by_id'),
);

export async function loadAngler(context: AppContext, id: string, viewer: Viewer | null): Promise<Angler> {
  const row = orNotFound((await anglerById(context).execute({ id, viewerId: idOrGuest(viewer) }))[0]);
  return { ...toPublicProfile(row), followedByMe: row.followedByMe };
}

function homesAround({ lat, lng }: Position): { within: SQL | undefined; nearest: SQL } {
  const reach = nearbyKm / kmPerDegree;
  const shrink = Math.cos((lat * Math.PI) / 180);
  const nearest = sql`((${users.homeLat} - ${lat}) ^ 2 + ((${users.homeLng} - ${lng}) * ${shrink}) ^ 2)`;
  return {
    within: and(between(users.homeLat, lat - reach, lat + reach), sql`${nearest} <= ${reach ** 2}`),
    nearest,
  };
}

export async function findAnglers(
  { db }: AppContext,
  viewer: Viewer,
  { q, lat, lng, ...paging }: ParsedInput<typeof searchAnglers>['query'],
): Promise<Page<FoundAngler>> {
  // Folding leaves letters, digits and spaces, so the text holds no wildcard.
  const name = foldText(q ?? '');
  if (q && !name) return { items: [], nextCursor: null };
  const origin =
    lat === undefined || lng === undefined ? undefined : (nearestTown({ lat, lng }) ?? { lat, lng });
  const homes = origin && homesAround(origin);
  const named = name ? like(users.foldedName, `%${name}%`) : undefined;
  const { items, nextCursor } = await rankedPage(paging, (offset, limit) =>
    selectAnglers(db, viewer.id, and(ne(users.id, viewer.id), named, homes?.within))
      .orderBy(
        ...(homes ? [homes.nearest] : []),
        ...(name ? [desc(like(users.foldedName, `${name}%`))] : []),
        desc(users.catchCount),
        users.id,
      )
      .limit(limit)
      .offset(offset),
  );
  return {
    items: items.map((row) => ({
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
