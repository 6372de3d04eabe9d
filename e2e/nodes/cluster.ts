import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { afterAll, beforeAll, beforeEach, expect, vi } from 'vitest';
import { startPostgres } from '../../scripts/postgresServer.mjs';
import { httpClient } from '../../server/testing/httpClient';
import { builtPetri, processEnvironment, repository, startProcess } from '../../server/testing/serverProcess';
import { startSeaweed } from './seaweed';

export const bucket = 'petri';
type Cleanup = () => Promise<unknown>;

async function openCluster(extraSettings: NodeJS.ProcessEnv, cleanups: Cleanup[]) {
  const folder = await mkdtemp(join(tmpdir(), 'petri-nodes-'));
  cleanups.push(() => rm(folder, { recursive: true }));
  const s3 = await startSeaweed();
  cleanups.push(s3.remove);
  const postgres = await startPostgres();
  cleanups.push(postgres.remove);
  const storeSettings = await s3.openBucket(bucket);

  async function connect() {
    const client = new pg.Client(postgres.url);
    await client.connect();
    return client;
  }

  async function query(text: string, values?: unknown[]) {
    const client = await connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }

  /** Each node has a database role and a folder of its own, so that tests can tell them apart. */
  const settingsOf = (name: string, changes?: NodeJS.ProcessEnv) => ({
    ...storeSettings,
    DATABASE_URL: postgres.url.replace('petri@', `${name}@`),
    DATA_DIR: join(folder, name),
    RATE_LIMIT_FACTOR: '1',
    ...extraSettings,
    ...changes,
  });

  async function startNode(name: string, changes?: NodeJS.ProcessEnv) {
    const server = await startProcess(settingsOf(name, changes));
    cleanups.push(() => server.stop('SIGKILL'));
    return { name, ...server, ...httpClient(server.origin) };
  }

  /** Runs the operator's command as a process of its own. */
  async function petri(words: string[], changes?: NodeJS.ProcessEnv) {
    const env = processEnvironment(settingsOf('petri', changes));
    const run = promisify(execFile);
    return (await run(process.execPath, [...builtPetri, ...words], { cwd: repository, env })).stdout;
  }

  /** Makes every write to a table wait, until `release`. */
  async function holdWrites(table: string) {
    const client = await connect();
    const ended = new Promise((resolve) => client.on('error', resolve).on('end', resolve));
    await client.query(`begin; lock table ${table} in exclusive mode`);
    const waiting = async (): Promise<string[]> => {
      const rows = await query(
        `select usename from pg_locks join pg_stat_activity using (pid)
         where relation = $1::regclass and not granted`,
        [table],
      );
      return rows.map((row) => row.usename);
    };
    return {
      /** The name of the one node whose write waits. */
      async waitingNode() {
        await expect.poll(waiting).toHaveLength(1);
        return (await waiting())[0] as 'a' | 'b';
      },
      release: () => Promise.all([client.end(), ended]),
    };
  }

  await query('create role a superuser login; create role b superuser login');
  const [a, b] = await Promise.all([startNode('a'), startNode('b')]);
  // The first round of recurring jobs writes to tables that tests hold.
  const openJobs = () => query('select name from jobs where attempts > 0 or run_at <= now()');
  await vi.waitUntil(async () => (await openJobs()).length === 0, { timeout: 90_000, interval: 100 });
  return { a, b, s3, postgres, folder, query, startNode, petri, holdWrites };
}

export type Cluster = Awaited<ReturnType<typeof openCluster>>;
export type Node = Cluster['a'];

/** Nodes `a` and `b`, started at once on a new PostgreSQL and S3 server. Each test finds both running. */
export function useCluster(extraSettings: () => NodeJS.ProcessEnv = () => ({})): Cluster {
  const cluster = {} as Cluster;
  const cleanups: Cleanup[] = [];
  beforeAll(async () => void Object.assign(cluster, await openCluster(extraSettings(), cleanups)));
  beforeEach(async () => {
    for (const name of ['a', 'b'] as const) {
      const { killed, exitCode } = cluster[name].child;
      if (killed) cluster[name] = await cluster.startNode(name);
      else expect(exitCode, `node ${name} ended by itself`).toBeNull();
    }
  });
  afterAll(async () => {
    for (const cleanup of cleanups.reverse()) await cleanup();
  });
  return cluster;
}
