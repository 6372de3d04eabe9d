import { getMedia } from '@petri/contract/media';
import type { Profile, PublicProfile } from '@petri/contract/profile';
import { apiBase, routePath } from '@petri/contract/route';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { clubs } from '../clubs/tables';
import { perApp, type AppContext } from '../platform/context';
import { orNotFound } from '../platform/errors';
import { isPro } from './sessions';
import { users } from './tables';

/** Select as `{ author: authorColumns }`; after a left join it is null for a deleted user. */
export const authorColumns = { id: users.id, displayName: users.displayName, avatarKey: users.avatarKey };

/** Needs a left join of `clubs`. */
export const publicProfileColumns = {
  ...authorColumns,
  homeRegion: users.homeRegion,
  clubId: users.clubId,
  clubName: clubs.name,
  catchCount: users.catchCount,
  createdAt: users.createdAt,
};

export function toPublicProfile(
  row: Omit<PublicProfile, 'avatarUrl' | 'createdAt'> & { createdAt: Date },
): PublicProfile {
  const { id, displayName, avatarKey, homeRegion, clubId, clubName, catchCount } = row;
  const avatarUrl = avatarKey && apiBase + routePath(getMedia, { key: avatarKey });
  const createdAt = row.createdAt.toISOString();
  return { id, displayName, avatarKey, avatarUrl, homeRegion, clubId, clubName, catchCount, createdAt };
}

const userById = perApp(({ db }) =>
  db
    .select({ ...getTableColumns(users), clubName: clubs.name })
    .from(users)
    .leftJoin(clubs, eq(clubs.id, users.clubId))
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('user_by_id'),
);

/** The profile as its owner sees it. */
export async function loadProfile(context: AppContext, id: string): Promise<Profile> {
  const user = orNotFound((await userById(context).execute({ id }))[0]);
  return {
    ...toPublicProfile(user),
    authUid: user.id,
    email: user.email,
    hasPassword: user.passwordHash !== null,
    homeLat: user.homeLat,
    homeLng: user.homeLng,
    isPro: isPro(user, context.now()),
    proUntil: user.proUntil?.toISOString() ?? null,
    role: user.role,
    bannedUntil: user.bannedUntil?.toISOString() ?? null,
    banReason: user.banReason,
    profileResetReason: user.profileResetReason,
  };
}
