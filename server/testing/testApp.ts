import { foldText } from '@petri/contract/folding';
import { apiBase } from '@petri/contract/route';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, inject } from 'vitest';
import { openSession } from '../src/accounts/sessions';
import { users } from '../src/accounts/tables';
import { openApp } from '../src/app';
import { catalogueChanged } from '../src/catalogue/events';
import { runCommand } from '../src/cli/commands';
import { createProgram } from '../src/cli/program';
import { publish } from '../src/platform/events';
import { createLog } from '../src/platform/log';
import { waters } from '../src/waters/tables';
import { memoryEngine } from './memoryEngine';
import { createPostgresDatabase, postgresUrl } from './postgres';
import { photoForm, testPhoto } from './testPhoto';

export { photoForm, testPhoto };

export interface TestUser {
  id: string;
  email: string;
  token: string;
}

interface RequestOptions {
  as?: { token: string } | null;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Starts at a fixed time and moves a millisecond with each reading, so that order is never a tie. */
function testClock(start: string) {
  let time = Date.parse(start);
  let held: Date | undefined;
  return {
    now: () => new Date(held ?? time++),
    /** Stands still until the next `set`. */
    hold: (at: Date) => void (held = at),
    set: (next: string | Date) => void ([time, held] = [new Date(next).getTime(), undefined]),
    advance: (ms: number) => void (time += ms),
  };
}

/** The real server on a database of its own: in memory, or on PostgreSQL with TEST_DATABASE_URL. `given` opens the one in `env`. */
export async function startTestApp(
  env: Record<string, string | undefined> = {},
  { database: kind }: { database?: 'embedded' | 'given' } = {},
) {
  const folder = await mkdtemp(join(tmpdir(), 'petri-test-'));
  const database = postgresUrl && !kind ? await createPostgresDatabase(inject('template')) : undefined;
  const dump = postgresUrl || kind ? undefined : new Blob([await readFile(inject('template'))]);
  const engine = database || kind === 'given' ? undefined : await memoryEngine(dump);
  const clock = testClock('2026-06-15T10:20:00Z');
  const logLines: string[] = [];
  const write = (line: string) => {
    logLines.push(line);
    if (line.startsWith('{"level":50')) console.error(line);
  };
  const app = await openApp(
    { PETRI_MODE: 'test', DATA_DIR: folder, DATABASE_URL: database?.url, ...env },
    { engine, now: clock.now, log: createLog('debug', { write }) },
  ).catch(async (error) => {
    await database?.drop();
    await rm(folder, { recursive: true });
    throw error;
  });
  const { context } = app;
  const { db } = context;

  /** Events arrive in order, so all earlier ones are in once this one is. */
  async function eventsDelivered() {
    const marker = { name: randomUUID() };
    await Promise.all([
      new Promise((resolve) => context.events.on(marker, resolve)),
      publish(db, marker, null),
    ]);
  }

  async function request(method: string, path: string, { as, body, headers }: RequestOptions = {}) {
    const response = await app.router.fastify.inject({
      method: method as 'GET',
      url: apiBase + path,
      payload: body as object,
      headers: { ...(as && { authorization: `Bearer ${as.token}` }), ...headers },
    });
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  /** Like `request`, but expects success and gives the body. */
  async function ok(method: string, path: string, options?: RequestOptions) {
    const { status, body } = await request(method, path, options);
    if (status >= 300) expect.fail(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  async function uploadPhoto(as: TestUser, bytes?: Uint8Array): Promise<string> {
    return (await ok('POST', '/media', { as, body: photoForm(bytes ?? (await testPhoto())) })).key;
  }

  return {
    context,
    db,
    clock,
    folder,
    logLines,
    fastify: app.router.fastify,
    routes: app.router.table,
    jobs: app.jobs,
    request,
    ok,
    uploadPhoto,
    /** A signed-in user without a password; register through the route where that matters. */
    async createUser(columns: Partial<typeof users.$inferInsert> = {}): Promise<TestUser> {
      const { id = randomUUID(), displayName = `Sample ${id.slice(0, 8)}` } = columns;
      const email = columns.email ?? `${id}@example.org`;
      await db.insert(users).values({
        id,
        email,
        displayName,
        foldedName: foldText(displayName),
        createdAt: clock.now(),
        ...columns,
      });
      return { id, email, token: await openSession(db, id, clock.now()) };
    },
    async updateUser(user: TestUser, columns: Partial<typeof users.$inferInsert>) {
      await db.update(users).set(columns).where(eq(users.id, user.id));
    },
    async createWater(columns: Partial<typeof waters.$inferInsert> = {}) {
      const { name = `Testsee ${randomUUID().slice(0, 8)}` } = columns;
      const defaults = {
        name,
        folded: foldText(name),
        type: 'lake',
        lat: 52.5,
        lng: 13.4,
        region: 'Berlin',
      } as const;
      const [water] = await db
        .insert(waters)
        .values({ ...defaults, ...columns })
        .returning();
      await publish(db, catalogueChanged, null);
      await eventsDelivered();
      return water!;
    },
    async publishCatch(as: TestUser, { id = randomUUID(), ...fields }: Record<string, unknown> = {}) {
      const photoKeys = fields.photoKeys ?? [await uploadPhoto(as)];
      const body = { species: 'pike', caughtAt: clock.now().toISOString(), ...fields, photoKeys };
      return ok('PUT', `/catches/${id}`, { as, body });
    },
    /** Jobs run only when a test asks, or after `jobs.start()`. */
    runJobs: () => app.jobs.drain(),
    /** Runs `petri` with these words and gives what it printed. */
    async petri(...words: string[]) {
      const lines: string[] = [];
      const output = { print: (line: string) => void lines.push(line), progress: () => undefined };
      await createProgram((call) => runCommand(context, call, output)).parseAsync(words, { from: 'user' });
      return lines.join('\n');
    },
    /** Opens a port on loopback and gives the origin. */
    listen: () => app.router.fastify.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await app.close();
      await database?.drop();
      await rm(folder, { recursive: true });
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** One test app for a file or `describe` block, usable inside its tests and hooks. */
export function useTestApp(env?: Record<string, string>): TestApp {
  const app = {} as TestApp;
  beforeAll(async () => void Object.assign(app, await startTestApp(env)));
  afterAll(() => app.close?.());
  return app;
}
