import { clientFrame } from '@petri/contract/socket';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { beforeAll, expect, it } from 'vitest';
import * as z from 'zod';
import { addressOf, knownValues, operationsOf } from '../../testing/knownValues';
import { fitting, oddValues, spoiled } from '../../testing/oddValues';
import { useTestApp } from '../../testing/testApp';
import { openSocket } from '../../testing/testSocket';
import { openSession } from '../accounts/sessions';
import { fillDemo } from '../demo/fillDemo';

const app = useTestApp({ RATE_LIMIT_FACTOR: '1000' });
const requestCount = Number(process.env.BAD_REQUESTS ?? 2000);
const seed = Number(process.env.BAD_SEED ?? 8);
const asJson = { 'content-type': 'application/json' };
const proUntil = new Date('2099-01-01');

let known, operations, samples;
beforeAll(async () => {
  await fillDemo(app.context, app.fastify);
  known = await knownValues(app.db, app.clock.now());
  // They own something, so their reads find rows.
  samples = await Promise.all(
    known('userId').map(async (id) => ({ token: await openSession(app.db, id, app.clock.now()) })),
  );
  // What deletes goes last, so that the rest finds the samples.
  operations = operationsOf(await app.ok('GET', '/openapi.json')).sort(
    (a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'),
  );
}, 400_000);

async function clubMember(columns = {}) {
  const as = await app.createUser(columns);
  await app.ok('PUT', `/clubs/${known('clubId')[0]}/membership`, { as });
  return as;
}

/** Each operation gets new users, since it may sign them out, delete them or use up their photo. */
async function requestsFor({ template, method, parameters, requestBody, 'x-access': access }) {
  const mighty = await clubMember({ role: 'moderator', proUntil });
  const lesser = [null, await app.createUser(), await app.createUser({ proUntil })];
  if (method === 'GET') lesser.push(...samples);
  const own = method === 'GET' ? undefined : [await app.uploadPhoto(mighty), await app.uploadPhoto(mighty)];
  const valuesOf = (name, path = '') => {
    if (own && /keys?$/i.test(name)) return own;
    const values = known(name, path);
    return own && name === 'id'
      ? [...values, ...Array(template.startsWith('/catches') ? 7 : 1).fill(randomUUID())]
      : values;
  };
  const schema = requestBody?.content['application/json']?.schema;
  const values = parameters.map(({ name, schema, required }) => {
    const value = fitting(schema, name, () => valuesOf(name, template));
    return required ? value : fc.option(value, { nil: undefined, freq: 2 });
  });
  const input = fc.record({
    values: fc.tuple(...values),
    ...(schema && { body: fitting(schema, '', valuesOf) }),
  });
  const users = fc.constantFrom(...lesser, ...Array(access === 'public' ? 5 : 15).fill(mighty));
  const numRuns = Math.ceil(requestCount / operations.length);
  return fc.sample(fc.tuple(users, spoiled(input, ['values'])), { seed, numRuns, unbiased: true });
}

it('answers no frame made from the contract by failing the socket', { timeout: 600_000 }, async () => {
  const origin = await app.listen();
  const as = await clubMember();
  const valuesOf = (name) => (name === 'groupId' ? known(name).slice(0, 1) : known(name));
  const frames = fitting(z.toJSONSchema(clientFrame, { io: 'input' }), '', valuesOf);
  const answered = new Set();
  let peer;
  for (const frame of fc.sample(spoiled(frames), { seed, numRuns: requestCount / 10, unbiased: true })) {
    peer ??= await openSocket(origin, as.token);
    peer.send(frame);
    // Frames are answered in turn, and this one always with a refusal that names it.
    const groupId = randomUUID();
    peer.send({ type: 'history', groupId });
    const isDone = () => peer.frames.some((answer) => answer.groupId === groupId);
    let code;
    while (!isDone() && !code)
      code = await Promise.race([peer.closed, once(peer.socket, 'message').then(() => 0)]);
    for (const { type } of peer.frames.splice(0)) answered.add(type);
    expect(code, JSON.stringify(frame).slice(0, 300)).not.toBe(1011);
    if (code) peer = undefined;
  }
  peer?.socket.close();
  expect([...answered]).toEqual(expect.arrayContaining(['error', 'history', 'join', 'message']));
});

it(
  'answers no request made from the OpenAPI document with a server error',
  { timeout: 900_000 },
  async () => {
    const failures = new Map();
    const statuses = {};
    const neverServed = new Set(operations.map(({ method, template }) => `${method} ${template}`));
    for (const operation of operations) {
      const name = `${operation.method} ${operation.template}`;
      for (const [as, input] of await requestsFor(operation)) {
        const [path, body] = [addressOf(operation, input.values), JSON.stringify(input.body)];
        const { status } = await app.request(operation.method, path, { as, body, headers: asJson });
        statuses[status] = (statuses[status] ?? 0) + 1;
        if (status < 300) neverServed.delete(name);
        if (status >= 500) failures.set(name, `${status} ${path.slice(0, 200)} ${body?.slice(0, 300)}`);
      }
    }
    await app.runJobs();
    if (process.env.BAD_REQUESTS) console.log(statuses, 'Never served:', [...neverServed]);
    expect([...failures]).toEqual([]);
    expect(app.logLines.filter((line) => line.startsWith('{"level":50'))).toEqual([]);
    // Requests that all fail validation would show nothing about the queries.
    expect(neverServed.size).toBeLessThan(operations.length / 3);
  },
);

it('refuses an oversized, broken or mislabelled body on every route that writes', async () => {
  const multipart = 'multipart/form-data; boundary=b';
  const part = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\ncut off';
  for (const { method, template, requestBody } of operations.filter(({ method }) => method !== 'GET')) {
    const as = await app.createUser({ role: 'moderator' });
    const path = template.replace(/\{\w+\}/g, randomUUID());
    const send = async (body, type = 'application/json') =>
      (await app.request(method, path, { as, body, headers: { 'content-type': type } })).status;
    expect(await send(JSON.stringify(oddValues.oversized)), path).toBe(413);
    expect(await send('{"email":'), path).toBe(400);
    if (!requestBody) continue;
    const others = [
      [part, multipart],
      ['', multipart],
      [part, 'multipart/form-data'],
      ['\0', 'text/plain'],
      ['a', 'a/b'],
    ];
    for (const [body, type] of others) expect(await send(body, type), `${path} ${type}`).toBeLessThan(500);
  }
});
