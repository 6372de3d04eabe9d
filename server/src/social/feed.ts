import type { Catch } from '@petri/contract/catches';
import type { Page, PageQuery } from '@petri/contract/fields';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Viewer } from '../accounts/sessions';
import { follows } from '../anglers/tables';
import { catchReader } from '../catches/reading';
import { catches } from '../catches/tables';
import { catchVisibleTo } from '../catches/visibility';
import { perApp, type AppContext } from '../platform/context';
import { beyond, placeOf, toPage } from '../platform/database/paging';

/** From here on, walking all catches by time finds a page sooner than asking each followed angler. */
export const manyFollows = 500;

const viewerId = sql.placeholder('viewerId');
const limit = sql.placeholder('limit');
const older = beyond(catches.createdAt, catches.id, 'newest');
const orderBy = [desc(catches.createdAt), desc(catches.id)];

const readByAngler = catchReader('feed_by_angler', {
  where: sql`${catches.id} = any (array(
    select newest.id from follows followed, lateral (
      select id, created_at from catches
      where owner_id = followed.followee_id and ${older} and ${catchVisibleTo(viewerId)}
      order by created_at desc, id desc limit ${limit}) newest
    where followed.follower_id = ${viewerId}
    order by newest.created_at desc, newest.id desc limit ${limit}))`,
  orderBy,
});

const readByTime = catchReader('feed_by_time', {
  where: and(
    older,
    sql`${catches.ownerId} in (select followee_id from follows where follower_id = ${viewerId})`,
  ),
  orderBy,
});

const followPastMany = perApp(({ db }) =>
  db
    .select({ id: follows.followeeId })
    .from(follows)
    .where(eq(follows.followerId, viewerId))
    .offset(manyFollows)
    .limit(1)
    .prepare('follow_past_many'),
);

export async function loadFeed(context: AppContext, viewer: Viewer, page: PageQuery): Promise<Page<Catch>> {
  const followsMany = (await followPastMany(context).execute({ viewerId: viewer.id })).length > 0;
  const read = followsMany ? readByTime : readByAngler;
  const found = await read(context, viewer, { ...placeOf(page.cursor), limit: page.limit + 1 });
  return toPage(found, page.limit, (item) => item.createdAt);
}
