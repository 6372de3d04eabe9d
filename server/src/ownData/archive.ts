import { makeZip } from 'client-zip';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { Readable } from 'node:stream';
import { sessions } from '../accounts/tables';
import { fileNameOf } from '../media/photoStore';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { pushRegistrations } from '../notifications/tables';
import { parts, photosPart, type Part } from './parts';

const rowsPerPage = 1000;

type Row = Record<string, unknown>;

function ownedBy(db: Database, { owner }: Part, userId: string): SQL {
  return owner === pushRegistrations.sessionId
    ? inArray(owner, db.select({ id: sessions.id }).from(sessions).where(eq(sessions.userId, userId)))
    : eq(owner, userId);
}

/** No transaction spans the pages, so a slow download holds no database connection. */
async function* pagesOf(db: Database, part: Part, userId: string): AsyncGenerator<Row[]> {
  const { owner, order, without = [], names = {} } = part;
  const columns = Object.entries(getTableColumns(owner.table)).filter(([, each]) => !without.includes(each));
  // Nested, because Drizzle drops the table names from a selected expression's own columns.
  const named = Object.entries(names).map(([field, name]) => [field, sql`${name}`]);
  let last: Row | undefined;
  do {
    const place = order.map((column) => sql.param(last?.[column.name], column));
    const rows: Row[] = await db
      .select(Object.fromEntries([...columns, ...named]))
      .from(owner.table)
      .where(and(ownedBy(db, part, userId), last && sql`${order} > ${place}`))
      .orderBy(...order)
      .limit(rowsPerPage);
    if (rows.length > 0) yield rows;
    last = rows[rowsPerPage - 1];
  } while (last);
}

async function* asJsonList(pages: AsyncIterable<Row[]>): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const rows of pages) {
    yield separator + rows.map((row) => JSON.stringify(row, null, 2)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

async function* filesOf(
  { db, storage, now }: AppContext,
  userId: string,
): AsyncGenerator<{ name: string; input: AsyncIterable<string> | Buffer; lastModified: Date }> {
  const lastModified = now();
  for (const [name, part] of Object.entries(parts))
    yield { name: `${name}.json`, input: asJsonList(pagesOf(db, part, userId)), lastModified };
  for await (const photos of pagesOf(db, photosPart, userId)) {
    for (const key of photos.map((photo) => String(photo.key))) {
      // Missing while it is still being uploaded, or once it has been deleted.
      const input = await storage.read(fileNameOf(key, 'full'));
      if (input) yield { name: `photos/${key}.jpg`, input, lastModified };
    }
  }
}

/** Made as fast as it is read, with one page of rows or one photo in memory. */
export function ownDataArchive(context: AppContext, userId: string): Readable {
  return Readable.fromWeb(makeZip(filesOf(context, userId)));
}
