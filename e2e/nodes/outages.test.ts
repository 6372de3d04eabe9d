import { signedOutCode } from '@petri/contract/socket';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { scratchFile } from '../../server/testing/scratchFiles';
import { photoForm, testPhoto } from '../../server/testing/testPhoto';
import {
  catchWith,
  connectFollower,
  foundClub,
  publishCatch,
  pushesOf,
  textsOf,
  uploadPhoto,
} from './anglers';
import { bucket, useCluster } from './cluster';

const cluster = useCluster();

/** Ends node b's LISTEN connection alone, and keeps it from opening another until the result is called. */
async function deafenB() {
  await cluster.query('alter role b nologin');
  const ended = await cluster.query(`select pg_terminate_backend(pid, 60000) as ended from pg_stat_activity
    where usename = 'b' and application_name = 'petri events'`);
  expect(ended).toEqual([{ ended: true }]);
  return () => cluster.query('alter role b login');
}

test('a lost LISTEN connection loses no message, push, sign-out or import', async () => {
  const { a, b } = cluster;
  const [anna, ben, carl] = [await a.register(), await a.register(), await a.register()];
  const club = await foundClub(a, [anna, ben, carl]);
  const [annas, bens, carls] = [
    await club.enter(a, anna),
    await club.enter(b, ben),
    await club.enter(b, carl),
  ];
  const follower = await connectFollower(b, anna);
  await publishCatch(a, anna);
  await follower.next('push');
  const map = '/map/pins?south=50.099&north=50.101&west=9.099&east=9.101&zoom=16';
  expect((await b.ok('GET', map)).pins).toEqual([]);
  await b.ok('GET', '/me', { as: carl });

  const reconnect = await deafenB();
  await a.ok('POST', '/auth/logout', { as: carl });
  // A new connection of b's is refused too, which may fail the request, but it must never be served.
  expect((await b.request('GET', '/me', { as: carl })).status).not.toBe(200);
  const texts = Array.from({ length: 70 }, (_, at) => `message ${at}`);
  for (const text of texts) club.say(annas, text);
  await publishCatch(a, anna);
  const csv = 'name,type,lat,lng,region,gaugeId\nBeispielweiher,pond,50.1,9.1,Hessen,\n';
  await cluster.petri(['import', 'waters', scratchFile('waters.csv', csv)]);
  const notified = async () =>
    (await a.ok('GET', '/notifications', follower)).items.map(({ id }) => id).reverse();
  await expect.poll(notified).toHaveLength(2);
  await expect.poll(() => textsOf(annas)).toEqual(texts);
  expect([textsOf(bens), pushesOf(follower).length]).toEqual([[], 1]);

  await reconnect();
  await expect.poll(() => textsOf(bens)).toEqual(texts);
  expect(await carls.closed).toBe(signedOutCode);
  expect(textsOf(carls)).toEqual([]);
  expect((await b.ok('GET', map)).pins).toHaveLength(1);
  club.say(annas, 'live again');
  await publishCatch(a, anna);
  await expect.poll(notified).toHaveLength(3);
  await expect.poll(() => textsOf(bens)).toEqual([...texts, 'live again']);
  await expect.poll(() => pushesOf(follower).sort()).toEqual((await notified()).sort());
});

test.each(['fast', 'immediate'])('both nodes recover after a %s stop of PostgreSQL', async (mode) => {
  const { a, b, postgres } = cluster;
  const [anna, ben] = [await a.register(), await a.register()];
  const club = await foundClub(a, [anna, ben]);
  const [annas, bens] = [await club.enter(a, anna), await club.enter(b, ben)];
  const follower = await connectFollower(b, anna);
  const [path, body] = [`/catches/${randomUUID()}`, catchWith([await uploadPhoto(a, anna)])];
  const hold = await cluster.holdWrites('catches');
  const saving = a.request('PUT', path, { as: anna, body });
  await hold.waitingNode();
  await postgres.stop(mode);
  expect(await saving).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
  await hold.release();
  for (const node of [a, b]) {
    expect((await node.request('GET', '/health')).status).toBe(503);
    const refusal = await node.request('GET', '/me', { as: anna });
    expect(refusal).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
  }

  await postgres.start();
  for (const node of [a, b])
    await expect.poll(async () => (await node.request('GET', '/health')).status).toBe(200);
  await a.ok('PUT', path, { as: anna, body });
  expect((await b.ok('GET', '/me', { as: anna })).catchCount).toBe(1);
  club.say(annas, 'back');
  await expect.poll(() => [textsOf(annas), textsOf(bens)]).toEqual([['back'], ['back']]);
  await expect.poll(() => pushesOf(follower)).toHaveLength(1);
});

test('while the S3 server is down, photos answer 503 and nothing is half-written', async () => {
  const { a, b, s3 } = cluster;
  const as = await a.register();
  const [kept, deleted] = [await publishCatch(a, as), await publishCatch(a, as)];
  const photo = await b.ok('GET', `/media/${kept.photoKeys[0]}`, { as });

  await s3.kill();
  const refusals = [
    await a.request('POST', '/media', { as, body: photoForm(await testPhoto()) }),
    await a.request('GET', `/media/${kept.photoKeys[0]}`, { as }),
  ];
  for (const { status, body, headers } of refusals) {
    expect([status, body.error.code]).toEqual([503, 'media_unavailable']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  }
  await b.ok('DELETE', `/catches/${deleted.id}`, { as });
  expect((await b.ok('GET', `/anglers/${as.id}/catches`, { as })).items).toMatchObject([{ id: kept.id }]);
  expect(await cluster.query('select key from media where owner_id = $1', [as.id])).toEqual([
    { key: kept.photoKeys[0] },
  ]);
  await b.stop();
  cluster.b = await cluster.startNode('b');

  await s3.start();
  await s3.openBucket(bucket);
  await expect.poll(() => cluster.b.ok('GET', `/media/${kept.photoKeys[0]}`, { as })).toEqual(photo);
  await publishCatch(a, as);
  await expect.poll(() => s3.objectNames(bucket, deleted.photoKeys[0])).toEqual([]);
});
