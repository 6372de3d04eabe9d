import type { Catch } from '@petri/contract/catches';
import type { Page, PageQuery } from '@petri/contract/fields';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { idOrGuest, type Viewer } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { perApp, type AppContext } from '../platform/context';
import { beyond, placeOf, toPage } from '../platform/database/paging';
import { orNotFound } from '../platform/errors';
import { waters } from '../waters/tables';
import { catches } from './tables';
import { catchVisibleTo } from './visibility';

const viewerId = sql.placeholder('viewerId');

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
  const statement = perApp(({ db }) =>
    db
      .select({
        ...getTableColumns(catches),
        displayName: users.displayName,
        avatarKey: users.avatarKey,
        waterName: waters.name,
        likedByMe: sql<boolean>`${catches.likeCount} > 0 and exists (
          select from likes where likes.catch_id = ${catches.id} and likes.user_id = ${viewerId})`,
      })
      .from(catches)
      .innerJoin(users, eq(users.id, catches.ownerId))
      .leftJoin(waters, eq(waters.id, catches.waterId))
      .where(and(where, catchVisibleTo(viewerId)))
      .orderBy(...orderBy)
      .limit(sql.placeholder('limit'))
      .prepare(name),
  );
  return async (context, viewer, values) => {
    const rows = await statement(context).execute({ ...values, viewerId: idOrGuest(viewer) });
    return rows.map((row) => {
      const showsSpot = row.spotPublic || row.ownerId === viewer?.id;
      return {
        ...row,
        owner: { id: row.ownerId, displayName: row.displayName, avatarKey: row.avatarKey },
        lat: showsSpot ? row.lat : null,
        lng: showsSpot ? row.lng : null,
        caughtAt: row.caughtAt.toISOString(),
        createdAt: row.createdAt.toISOString(),
      };
    });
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
  return async (context, viewer, { cursor, limit }, values) => {
    const found = await read(context, viewer, { ...values, ...placeOf(cursor), limit: limit + 1 });
    return toPage(found, limit, (item) => item.caughtAt);
  };
}

const readOne = catchReader('catch_by_id', { where: eq(catches.id, sql.placeholder('id')), orderBy: [] });

export async function loadCatch(context: AppContext, id: string, viewer: Viewer | null): Promise<Catch> {
  return orNotFound((await readOne(context, viewer, { id, limit: 1 }))[0]);
}
