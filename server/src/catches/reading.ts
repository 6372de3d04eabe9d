import type { Catch } from '@petri/contract/catches';
import type { Page, PageQuery } from '@petri/contract/fields';
import { and, desc, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { authorColumns } from '../accounts/profiles';
import { idOrGuest, type Viewer } from '../accounts/sessions';
import { users } from '../accounts/tables';
import type { AppContext } from '../platform/context';
import { isoTime, jsonObject } from '../platform/database/columns';
import { beyond, readPage } from '../platform/database/paging';
import { prepared } from '../platform/database/prepared';
import { orNotFound } from '../platform/errors';
import { catches } from './tables';
import { catchVisibleTo } from './visibility';

const viewerId = sql.placeholder('viewerId');

const { localHour: _hour, localMonth: _month, ...shownColumns } = getTableColumns(catches);

const spot = (coordinate: SQLWrapper): SQL<number | null> =>
  sql`case when ${catches.spotPublic} or ${catches.ownerId} = ${viewerId} then ${coordinate} end`;

export interface CatchQuery {
  where: SQL | undefined;
  orderBy: SQL[];
}

export type CatchReader = (
  context: AppContext,
  viewer: Viewer | null,
  values: { limit: number } & Record<string, unknown>,
) => Promise<Catch[]>;

/**
 * A prepared statement that gives catches as a viewer may see them. `where` may use any placeholder;
 * `viewerId` and `limit` are always set.
 */
export function catchReader(name: string, { where, orderBy }: CatchQuery): CatchReader {
  const read = prepared(name, (db) =>
    db
      .select({
        item: jsonObject({
          ...shownColumns,
          owner: jsonObject(authorColumns),
          waterName: sql<string | null>`(select name from waters where waters.id = ${catches.waterId})`,
          lat: spot(catches.lat),
          lng: spot(catches.lng),
          caughtAt: isoTime(catches.caughtAt),
          createdAt: isoTime(catches.createdAt),
          likedByMe: sql<boolean>`${catches.likeCount} > 0 and exists (
          select from likes where likes.catch_id = ${catches.id} and likes.user_id = ${viewerId})`,
        }),
      })
      .from(catches)
      .innerJoin(users, eq(users.id, catches.ownerId))
      .where(and(where, catchVisibleTo(viewerId)))
      .orderBy(...orderBy)
      .limit(sql.placeholder('limit')),
  );
  return async ({ db }, viewer, values) => {
    const rows = await read(db, { ...values, viewerId: idOrGuest(viewer) });
    return rows.map(({ item }) => item);
  };
}

export type CatchLister = (
  context: AppContext,
  viewer: Viewer | null,
  page: PageQuery,
  values: Record<string, unknown>,
) => Promise<Page<Catch>>;

/** Pages of the catches that match, latest time of catch first. */
export function catchLister(name: string, where: SQL | undefined): CatchLister {
  const read = catchReader(name, {
    where: and(where, beyond(catches.caughtAt, catches.id, 'newest')),
    orderBy: [desc(catches.caughtAt), desc(catches.id)],
  });
  return (context, viewer, page, values) =>
    readPage(page, 'caughtAt', (place) => read(context, viewer, { ...values, ...place }));
}

const readOne = catchReader('catch_by_id', { where: eq(catches.id, sql.placeholder('id')), orderBy: [] });

export async function loadCatch(context: AppContext, id: string, viewer: Viewer | null): Promise<Catch> {
  return orNotFound((await readOne(context, viewer, { id, limit: 1 }))[0]);
}
