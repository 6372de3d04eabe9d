import type { Page, PageQuery } from '@petri/contract/fields';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { invalidField } from '../errors';

/** A place in a list that is ordered by time and id. */
export type Place = { afterTime: string; afterId: string };

const lastId = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const badCursor = { en: 'The cursor is not valid.', de: 'Der Cursor ist ungültig.' };
const mostRanked = 500;
const cursorForm = /^(\d{1,14})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** Without a cursor, the place before the first row, so one prepared statement serves every page. */
export function placeOf(cursor: string | undefined, order: 'newest' | 'oldest' = 'newest'): Place {
  if (!cursor) return { afterTime: order === 'newest' ? 'infinity' : '-infinity', afterId: lastId };
  const [, time, afterId] = cursorForm.exec(cursor) ?? [];
  if (!afterId) throw invalidField('cursor', badCursor);
  return { afterTime: new Date(Number(time)).toISOString(), afterId };
}

/** The rows beyond a place. Without one, it reads the placeholders `afterTime` and `afterId`. */
export function beyond(time: SQLWrapper, id: SQLWrapper, order: 'newest' | 'oldest', place?: Place): SQL {
  const afterTime = place?.afterTime ?? sql.placeholder('afterTime');
  const afterId = place?.afterId ?? sql.placeholder('afterId');
  return sql`(${time}, ${id}) ${sql.raw(order === 'newest' ? '<' : '>')} (${afterTime}::timestamptz, ${afterId}::uuid)`;
}

/** Makes a page from up to `limit + 1` items; the extra one only tells that more follow. */
export function toPage<Item extends { id: string }>(
  fetched: Item[],
  limit: number,
  timeOf: (item: Item) => string,
): Page<Item> {
  const items = fetched.slice(0, limit);
  const last = fetched.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${Date.parse(timeOf(last))}_${last.id}` : null };
}

/** What a prepared statement of a list takes: the placeholders of `beyond`, and `limit`. */
export type PageValues = Place & { limit: number };

/** Reads one page of a list that is ordered by the time in `field`, and by id. */
export async function readPage<Field extends string, Item extends { id: string } & Record<Field, string>>(
  { cursor, limit }: PageQuery,
  field: Field,
  read: (values: PageValues) => Promise<Item[]>,
  order: 'newest' | 'oldest' = 'newest',
): Promise<Page<Item>> {
  return toPage(await read({ ...placeOf(cursor, order), limit: limit + 1 }), limit, (item) => item[field]);
}

/** A page of a search, which has no stable order to resume from. It ends after the best 500. */
export async function rankedPage<Item>(
  { cursor = '0', limit }: PageQuery,
  read: (offset: number, limit: number) => Promise<Item[]>,
): Promise<Page<Item>> {
  const offset = Number(cursor);
  if (!/^\d+$/.test(cursor) || offset >= mostRanked) throw invalidField('cursor', badCursor);
  const fetched = await read(offset, limit + 1);
  const next = offset + limit;
  return {
    items: fetched.slice(0, limit),
    nextCursor: fetched.length > limit && next < mostRanked ? String(next) : null,
  };
}
