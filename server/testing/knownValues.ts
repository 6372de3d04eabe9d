import { sql } from 'drizzle-orm';
import type { Database } from '../src/platform/database/database';

/** The table behind an id, by the word before it in a path or by its field's name. */
const tableOf = {
  'anglers|bans|user|mention|owner': 'users',
  'catch|bests': 'catches',
  'water-photos': 'water_photos',
  'water|^ids$': 'waters',
  'club|group': 'clubs',
  thread: 'forum_threads',
  comments: 'comments',
  notification: 'notifications',
  '(after|before)Id': 'chat_messages',
};

/** Values that exist in a database with the demo in it, for a parameter or field of the API. */
export async function knownValues(db: Database, now: Date) {
  const column = async (query) => (await db.execute(query)).rows.map(({ value }) => value);
  const ids: Record<string, string[]> = {};
  for (const table of [...Object.values(tableOf), 'reviews', 'forum_posts']) {
    const busiest = sql`order by (select count(*) from catches where source.id in (water_id, owner_id)) desc, id`;
    ids[table] = await column(
      sql`select id as value from ${sql.identifier(table)} source ${busiest} limit 7`,
    );
  }
  const photoKeys = await column(
    sql`select min(key) as value from media group by purpose, owner_id order by 1`,
  );
  const byName = {
    '^(media key|photoKeys?|\\w+Key)$': photoKeys,
    species: ['pike', 'zander'],
    year: [now.getUTCFullYear()],
    '^q$': ['rhein', 'sample'],
    '(^l|L)at$|^south$': [48, 51.2],
    '(^l|L)ng$|^west$': [6.8],
    '^north$': [54],
    '^east$': [14],
    '^zoom$': [6],
  };
  const find = (table, name) =>
    Object.entries(table).find(([pattern]) => new RegExp(pattern).test(name))?.[1];

  return (name: string, template = ''): unknown[] | undefined => {
    const word = new RegExp(`([\\w-]+)/\\{${name}\\}`).exec(template)?.[1];
    if (!/^ids?$|Ids?$/.test(name)) return find(byName, name === 'key' ? `${word} key` : name) as unknown[];
    return (
      ids[find(tableOf, word ?? name) as string] ?? Object.values(ids).flatMap((some) => some.slice(0, 2))
    );
  };
}

/** Every operation of an OpenAPI document. */
export function operationsOf({ paths }) {
  return Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      template,
      method: method.toUpperCase(),
    })),
  );
}

/** The address of an operation, with a value for each of its parameters; undefined leaves one out. */
export function addressOf({ template, parameters }, values: unknown[]): string {
  const inUrl = (value) =>
    encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());
  return parameters.reduce((address, { name, in: place }, at) => {
    if (values[at] === undefined) return address;
    const value = inUrl(values[at]);
    return place === 'path' ? address.replace(`{${name}}`, value) : `${address}${name}=${value}&`;
  }, `${template}?`);
}
