import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

function urlOf(name: string) {
  const url = new URL(postgresUrl!);
  url.pathname = name;
  return url.href;
}

/** A database of its own on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function createPostgresDatabase(template = 'template0') {
  const name = `petri_test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name} template ${template}`);
  return { name, url: urlOf(name), drop: () => administer(`drop database ${name} with (force)`) };
}

/** The address of a database that outlives the run, for data that takes long to generate. */
export async function keptPostgresDatabase(name: string) {
  const { rowCount } = await administer(`select from pg_database where datname = '${name}'`);
  if (!rowCount) await administer(`create database ${name} template template0`);
  return urlOf(name);
}
