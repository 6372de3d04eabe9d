import { dayMs } from '@petri/contract/berlinTime';
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { addressOf, knownValues, operationsOf } from '../../testing/knownValues';
import { postgresUrl } from '../../testing/postgres';
import { emptyPlace } from '../../testing/emptyPlace';
import { startTestApp } from '../../testing/testApp';
import { fillDemo, sampleEmail, samplePassword } from '../demo/fillDemo';
import { restoreBackup } from './restore';

const limit = 5;

/** For each GET route, addresses that name what exists: with only what is required, and with all that is known. */
async function addressesOf(app) {
  const known = await knownValues(app.db, app.clock.now());
  const reads = operationsOf(await app.ok('GET', '/openapi.json')).filter(({ method }) => method === 'GET');
  return reads.flatMap((operation) => {
    const choices = operation.parameters.map(
      ({ name, schema }) =>
        (name === 'limit' ? [limit] : (schema.enum ?? known(name, operation.template))) ?? [],
    );
    const count = Math.min(8, Math.max(2, ...choices.map((values) => values.length)));
    const addresses = Array.from({ length: count }, (_, turn) => {
      const isWanted = (at) => operation.parameters[at].required || turn % 2 === 1;
      return addressOf(
        operation,
        choices.map((values, at) => (isWanted(at) ? values[turn % values.length] : undefined)),
      );
    });
    return [...new Set(addresses)].map((address) => ({ address, template: operation.template }));
  });
}

async function answersOf(app, users, addresses) {
  const answers = [];
  for (const [role, as] of Object.entries(users)) {
    for (const { address, template } of addresses) {
      const read = async (path) => {
        const { status, body } = await app.request('GET', path, { as });
        delete body.database;
        const content = Buffer.isBuffer(body) ? createHash('sha256').update(body).digest('hex') : body;
        answers.push({ role, template, path, status, content });
        return body.nextCursor;
      };
      const cursor = await read(address);
      if (cursor) await read(`${address}cursor=${cursor}`);
    }
  }
  return answers;
}

it.runIf(postgresUrl)(
  'moves a community in use from the embedded database to PostgreSQL, with the same answers on every route',
  { timeout: 900_000 },
  async () => {
    const settings = { RATE_LIMIT_FACTOR: '1000' };
    const source = await startTestApp(settings, { database: 'embedded' });
    onTestFinished(source.close);
    await fillDemo(source.context, source.fastify);
    await source.runJobs();
    const signIn = (app, role) =>
      app.ok('POST', '/auth/login', { body: { email: sampleEmail(role), password: samplePassword } });
    const users = { guest: null };
    for (const role of ['angler', 'pro', 'moderator']) users[role] = await signIn(source, role);
    const addresses = await addressesOf(source);
    const moment = source.clock.now();
    source.clock.hold(moment);
    const before = await answersOf(source, users, addresses);

    // The rows are copied and the photos not yet, when an angler leaves and takes all photos along.
    const { read } = source.context.storage;
    vi.spyOn(source.context.storage, 'read').mockImplementationOnce(async (name) => {
      await source.ok('DELETE', '/account', { as: users.angler, body: { password: samplePassword } });
      await source.publishCatch(users.pro);
      await source.runJobs();
      return read(name);
    });
    const file = join(source.folder, 'backup.tar');
    expect(await source.petri('backup', file)).toMatch(/^Wrote/);

    const place = await emptyPlace();
    await restoreBackup(place, file, () => undefined);
    const target = await startTestApp({ ...settings, ...place }, { database: 'given' });
    onTestFinished(target.close);
    target.clock.hold(moment);
    expect((await target.ok('GET', '/health')).database).toBe('postgres');
    const after = await answersOf(target, users, addresses);
    for (const [at, answer] of before.entries()) expect.soft(after[at]).toEqual(answer);
    const templates = new Set(addresses.map(({ template }) => template));
    const unserved = [...templates].filter(
      (one) => !after.some(({ template, status }) => template === one && status === 200),
    );
    if (process.env.MOVE_REPORT)
      console.log(`${after.length} answers of ${templates.size} routes. Never 200:`, unserved);
    expect(unserved.length).toBeLessThan(templates.size / 5);

    // Triggers count again, sequences go on and the jobs run.
    target.clock.set(new Date(moment.getTime() + dayMs));
    const as = await signIn(target, 'newcomer');
    await target.ok('PUT', `/anglers/${as.profile.id}/follow`, { as: users.pro });
    const { id } = await target.publishCatch(as);
    await target.ok('PUT', `/catches/${id}/like`, { as: users.pro });
    await target.runJobs();
    expect(await target.ok('GET', '/me/statistics', { as })).toMatchObject({ unlocked: true, catchCount: 3 });
    expect((await target.ok('GET', `/catches/${id}`)).likeCount).toBe(1);
    expect((await target.ok('GET', '/notifications', { as: users.pro })).items[0]).toMatchObject({
      refId: id,
    });
  },
);
