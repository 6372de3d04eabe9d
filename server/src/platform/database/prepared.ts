import { sql, type SQL } from 'drizzle-orm';
import type { Database } from './database';

type Values = Record<string, unknown>;

interface Query<Result> {
  prepare(name: string): { execute(values: Values): Promise<Result> };
}

export type Statement<Result> = (db: Database, values?: Values) => Promise<Result>;

/** A query with placeholders that is built and planned once, which costs more than running most of them. */
export function prepared<Result>(name: string, build: (db: Database) => Query<Result>): Statement<Result> {
  const statements = new WeakMap<Database, ReturnType<Query<Result>['prepare']>>();
  return (db, values = {}) => {
    const statement = statements.get(db) ?? build(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}

/** A constant in the text of a statement, where the planner sees it. */
export const literal = (value: number): SQL => sql.raw(String(value));

/** A list as a placeholder. The subquery hides its length, which would make the database plan each call anew. */
export function listPlaceholder(name: string, type: 'text' | 'uuid'): SQL {
  const list = sql.raw(`${type}[]`);
  return sql`(select ${sql.placeholder(name)}::${list})::${list}`;
}
