import type { Angler } from '@petri/contract/anglers';
import { and, sql } from 'drizzle-orm';
import { publicProfileColumns, toPublicProfile } from '../accounts/profiles';
import { idOrGuest, type Viewer } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { clubs } from '../clubs/tables';
import { notBlocked } from '../moderation/notBlocked';
import type { AppContext } from '../platform/context';
import { listPlaceholder, prepared } from '../platform/database/prepared';
import { orNotFound } from '../platform/errors';

const [viewerId, ids] = [sql.placeholder('viewerId'), listPlaceholder('ids', 'uuid')];

/** In the order of `ids`. */
export const readAnglers = prepared('anglers_by_ids', (db) =>
  db
    .select({
      ...publicProfileColumns,
      clubName: sql<string | null>`(select name from ${clubs} where clubs.id = users.club_id)`,
      lat: users.homeLat,
      lng: users.homeLng,
      followedByMe: sql<boolean>`exists (
        select from follows where follows.follower_id = ${viewerId} and follows.followee_id = users.id)`,
    })
    .from(users)
    .where(and(sql`${users.id} = any (${ids})`, notBlocked(viewerId, users.id)))
    .orderBy(sql`array_position(${ids}, ${users.id})`),
);

export async function loadAngler({ db }: AppContext, id: string, viewer: Viewer | null): Promise<Angler> {
  const row = orNotFound((await readAnglers(db, { ids: [id], viewerId: idOrGuest(viewer) }))[0]);
  return { ...toPublicProfile(row), followedByMe: row.followedByMe };
}
