import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgDatabase, type PgSession } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { Logger } from 'pino';
import { migrationsFolder } from '../../paths';
import { badSetting, errorCode } from '../errors';
import type { Connection } from './connection';

/** The database or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const deadlock = '40P01';
const deadlockRetries = 3;
const migrationLock = 0x70657472;

const handles = new WeakMap<pg.Pool | pg.PoolClient, NodePgDatabase>();

function handleFor(client: pg.Pool | pg.PoolClient): NodePgDatabase {
  const handle = handles.get(client) ?? drizzle({ client, casing: 'snake_case' });
  handles.set(client, handle);
  return handle;
}

async function runMigrations({ pool, embedded }: Connection, count?: number): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw badSetting(embedded ? 'DATA_DIR' : 'DATABASE_URL', error);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [migrationLock]);
    const migrations = readMigrationFiles({ migrationsFolder }).slice(0, count);
    await new PgDialect().migrate(migrations, handleFor(client)._.session as PgSession, { migrationsFolder });
    await client.query('select pg_advisory_unlock($1)', [migrationLock]);
  } finally {
    client.release();
  }
}

/** Migrates the database and gives the handle that all queries use. */
export async function openDatabase(
  connection: Connection,
  log: Logger,
  migrationCount?: number,
): Promise<Database> {
  const { pool } = connection;
  // Without listeners, a dropped connection would end the process.
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'lost a database connection')),
  );
  await runMigrations(connection, migrationCount);

  const db = handleFor(pool);
  // Drizzle's own version keeps the connection for ever when BEGIN fails, and gives up on a deadlock.
  db.transaction = async (work, config) => {
    for (let retries = 0; ; retries++) {
      const client = await pool.connect();
      try {
        return await handleFor(client).transaction((tx) => connection.inTransaction(() => work(tx)), config);
      } catch (error) {
        if (errorCode(error) !== deadlock || retries === deadlockRetries) throw error;
      } finally {
        client.release();
      }
    }
  };
  return db;
}

/** The row of a statement that always gives one. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement gave no row.');
  return row;
}
