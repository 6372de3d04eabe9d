import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { postgresUrl } from '../../testing/postgres';
import { useTestApp } from '../../testing/testApp';
import { openDurable } from './database/pglite';
import { publish } from './events';
import { JobRunner } from './jobRunner';
import { enqueue, onJob } from './jobs';

const app = useTestApp();

it.skipIf(postgresUrl)('syncs each commit of the embedded database to disk', async () => {
  const onPanic = vi.fn();
  const database = await openDurable(join(app.folder, 'durable'), onPanic);
  await database.exec('create table notes (text text)');
  const sync = vi.spyOn(fs, 'fsyncSync');
  await database.exec(`insert into notes values ('kept')`);
  expect(sync).toHaveBeenCalled();
  sync.mockRestore();
  await database.close();
  expect(onPanic).not.toHaveBeenCalled();
});

it.skipIf(postgresUrl)('throws where a query on the outer handle would hang a transaction', async () => {
  const attempt = app.db.transaction(async () => void (await app.db.execute(sql`select 1`)));
  await expect(attempt).rejects.toMatchObject({ cause: { message: expect.stringContaining('own handle') } });
});

it('serves prepared statements and events after a failed query, and no event of a rolled-back one', async () => {
  const as = await app.createUser();
  const event = { name: 'test.event' };
  const heard = [];
  app.context.events.on(event, (payload) => heard.push(payload));
  await app.ok('GET', '/me', { as });
  await expect(app.db.execute(sql`select 1 / ${0}::int`)).rejects.toThrow();
  const failing = app.db.transaction(async (tx) => {
    await publish(tx, event, 'rolled back');
    await tx.execute(sql`select 1 / ${0}::int`);
  });
  await expect(failing).rejects.toThrow();
  expect((await app.ok('GET', '/me', { as })).id).toBe(as.id);
  await publish(app.db, event, 'committed');
  await vi.waitFor(() => expect(heard).toEqual(['committed']), 20_000);
});

it('runs a failed job again after a pause, and then never again', async () => {
  const job = { name: 'test.job' };
  const run = vi.fn().mockRejectedValueOnce(new Error('expected by this test')).mockResolvedValue(undefined);
  const runner = new JobRunner(app.context, [onJob(job, run)]);
  await enqueue(app.db, job, { id: 7 });
  const callsAfter = async (ms) => {
    app.clock.advance(ms);
    await runner.drain();
    return run.mock.calls.length;
  };
  expect([await callsAfter(0), await callsAfter(0), await callsAfter(3000), await callsAfter(1e8)]).toEqual([
    1, 1, 2, 2,
  ]);
});

it('describes every route in the OpenAPI document', async () => {
  const { paths } = await app.ok('GET', '/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(app.routes.length);
  const { schema } = paths['/catches/{id}'].put.requestBody.content['application/json'];
  expect(schema.required.sort()).toEqual(['caughtAt', 'photoKeys', 'species']);
});
