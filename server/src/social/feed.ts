import type { Catch } from '@petri/contract/catches';
import type { Page, PageQuery } from '@petri/contract/fields';
import { desc, sql } from 'drizzle-orm';
import type { Viewer } from '../accounts/sessions';
import { catchReader } from '../catches/reading';
import { catches } from '../catches/tables';
import { notBlocked } from '../moderation/notBlocked';
import type { AppContext } from '../platform/context';
import { beyond, readPage } from '../platform/database/paging';
import { literal } from '../platform/database/prepared';

/** From here on, walking all catches by time usually finds a page sooner than asking each followed angler. */
export const manyFollows = 150;
/** The walk gives up after this many catches, for those who follow many quiet anglers. */
const longestWalk = 20_000;

const viewerId = sql.placeholder('viewerId');
const limit = sql.placeholder('limit');

const followed = sql`select followee_id from follows
  where follower_id = ${viewerId} and ${notBlocked(viewerId, sql`followee_id`)}`;
const newestFirst = sql`order by created_at desc, id desc`;
// The condition of the two partial indexes, which answer without a look at the table.
const offered = sql`select id, owner_id, created_at from catches
  where status = 'published' and visibility <> 'private' and ${beyond(catches.createdAt, catches.id, 'newest')}`;

// "is true" makes the planner hash the follows, where a join could be planned from the wrong side.
const fullPageByTime = sql`(
  select array_agg(id) from (
    select id from (${offered} ${newestFirst} limit ${literal(longestWalk)}) walked
    where (owner_id in (${followed})) is true ${newestFirst} limit ${limit}) found
  having count(*) = ${limit})`;

const pageByAngler = sql`array(
  select id from (${followed}) anglers, lateral (${offered} and owner_id = followee_id ${newestFirst} limit ${limit}) newest
  ${newestFirst} limit ${limit})`;

const followsMany = sql`(select true from follows where follower_id = ${viewerId} offset ${literal(manyFollows)} limit 1)`;

const readFeed = catchReader('feed', {
  where: sql`${catches.id} = any (coalesce(case when ${followsMany} then ${fullPageByTime} end, ${pageByAngler}))`,
  orderBy: [desc(catches.createdAt), desc(catches.id)],
});

export function loadFeed(context: AppContext, viewer: Viewer, page: PageQuery): Promise<Page<Catch>> {
  return readPage(page, 'createdAt', (place) => readFeed(context, viewer, place));
}
