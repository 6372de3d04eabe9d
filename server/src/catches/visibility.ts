import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { idOrGuest, type Viewer } from '../accounts/sessions';
import { notBlocked } from '../moderation/notBlocked';
import { perApp, type AppContext } from '../platform/context';
import { catches } from './tables';

/** The one rule for who sees a catch. Lists, comments, likes, notifications and photos all go through it. */
export function catchVisibleTo(viewerId: string | SQLWrapper): SQL {
  return sql`(${catches.ownerId} = ${viewerId} or (
    ${catches.status} = 'published'
    and (${catches.visibility} = 'public' or (${catches.visibility} = 'followers' and exists (
      select from follows where follows.follower_id = ${viewerId} and follows.followee_id = ${catches.ownerId})))
    and ${notBlocked(viewerId, catches.ownerId)}))`;
}

const visibleCatch = perApp(({ db }) =>
  db
    .select({ id: catches.id })
    .from(catches)
    .where(and(eq(catches.id, sql.placeholder('id')), catchVisibleTo(sql.placeholder('viewerId'))))
    .prepare('visible_catch'),
);

export async function maySeeCatch(context: AppContext, id: string, viewer: Viewer | null): Promise<boolean> {
  return (await visibleCatch(context).execute({ id, viewerId: idOrGuest(viewer) })).length > 0;
}
