import { signedOutCode } from '@petri/contract/socket';
import { expect, test } from 'vitest';
import { foundClub, publishCatch, textsOf } from './anglers';
import { bucket, useCluster } from './cluster';
import { inDays } from '../time';

// Each change is made on node a, after b has served the angler. b must know of it at the very next request.
const cluster = useCluster();

/** Anna sits in the chat on node b, Ben on node a. */
async function chatAcrossNodes() {
  const { a, b } = cluster;
  const [anna, ben] = [await a.register(), await a.register()];
  const club = await foundClub(a, [anna, ben]);
  const [annas, bens] = [await club.enter(b, anna), await club.enter(a, ben)];
  club.say(bens, 'before');
  await Promise.all([annas.next('message'), bens.next('message')]);
  await b.ok('GET', '/me', { as: anna });
  async function benSays(text: string) {
    club.say(bens, text);
    await bens.next('message');
  }
  return { a, b, anna, ben, annas, club, benSays };
}

test('signing out', async () => {
  const { a, b, anna, annas, benSays } = await chatAcrossNodes();
  await a.ok('POST', '/auth/logout', { as: anna });
  const [{ status }] = await Promise.all([b.request('GET', '/me', { as: anna }), benSays('after')]);
  expect(status).toBe(401);
  expect(await annas.closed).toBe(signedOutCode);
  expect(textsOf(annas)).toEqual(['before']);
});

test('deleting the account', async () => {
  const { a, b, anna, ben, annas } = await chatAcrossNodes();
  const { id, photoKeys } = await publishCatch(b, anna);
  await b.ok('GET', `/catches/${id}`, { as: ben });
  await a.ok('DELETE', '/account', { as: anna, body: { password: anna.password } });
  expect((await b.request('GET', '/me', { as: anna })).status).toBe(401);
  expect((await b.request('GET', `/catches/${id}`, { as: ben })).status).toBe(404);
  expect(await annas.closed).toBe(signedOutCode);
  await expect.poll(() => cluster.s3.objectNames(bucket, photoKeys[0])).toEqual([]);
});

test('a ban and its end', async () => {
  const { a, b, anna, ben, annas, club } = await chatAcrossNodes();
  await cluster.petri(['moderator', 'add', ben.email]);
  const follow = () => b.request('PUT', `/anglers/${ben.id}/follow`, { as: anna });
  await a.ok('PUT', `/moderation/bans/${anna.id}`, { as: ben, body: { until: inDays(1), reason: 'Spam' } });
  club.say(annas, 'while banned');
  expect(await follow()).toMatchObject({ status: 403, body: { error: { code: 'banned' } } });
  expect((await annas.next('error')).code).toBe('banned');

  await a.ok('DELETE', `/moderation/bans/${anna.id}`, { as: ben });
  expect((await follow()).status).toBeLessThan(300);
  club.say(annas, 'free again');
  await expect.poll(() => textsOf(annas)).toEqual(['before', 'free again']);
});

test('changing club', async () => {
  const { a, anna, annas, benSays } = await chatAcrossNodes();
  await foundClub(a, [anna]);
  await benSays('after');
  expect((await annas.next('error')).code).toBe('not_a_member');
  expect(textsOf(annas)).toEqual(['before']);
});

test('a block and its end', async () => {
  const { a, anna, ben, annas, club, benSays } = await chatAcrossNodes();
  await a.ok('PUT', `/anglers/${ben.id}/block`, { as: anna });
  await benSays('while blocked');
  club.say(annas, 'own');
  await annas.next('message');
  await a.ok('DELETE', `/anglers/${ben.id}/block`, { as: anna });
  await benSays('after');
  await expect.poll(() => textsOf(annas)).toEqual(['before', 'own', 'after']);
});

test('making a catch private', async () => {
  const { a, b } = cluster;
  const [anna, ben] = [await a.register(), await a.register()];
  await b.ok('PUT', `/anglers/${anna.id}/follow`, { as: ben });
  const { id, species, caughtAt, photoKeys } = await publishCatch(a, anna);
  const seen = async () => [
    (await b.request('GET', `/catches/${id}`, { as: ben })).status,
    (await b.request('GET', `/media/${photoKeys[0]}`, { as: ben })).status,
    (await b.ok('GET', '/feed', { as: ben })).items.length,
  ];
  expect(await seen()).toEqual([200, 200, 1]);
  const body = { species, caughtAt, photoKeys, visibility: 'private' };
  await a.ok('PUT', `/catches/${id}`, { as: anna, body });
  expect(await seen()).toEqual([404, 404, 0]);
});

test('the start and the end of Pro', async () => {
  const { a, b } = cluster;
  const as = await a.register();
  const [water] = (await a.ok('GET', '/waters?q=Müggelsee')).items;
  const statuses = () =>
    Promise.all(
      [a, b].map(async (node) => (await node.request('GET', `/waters/${water.id}/weather`, { as })).status),
    );
  expect(await statuses()).toEqual([403, 403]);
  await cluster.petri(['pro', 'grant', as.email, '--until', inDays(1)]);
  expect(await statuses()).toEqual([200, 200]);
  await cluster.petri(['pro', 'grant', as.email, '--until', '2020-01-01T00:00:00Z']);
  expect(await statuses()).toEqual([403, 403]);
});

test('the statistics unlock and lock', async () => {
  const { a, b } = cluster;
  const as = await a.register();
  const statistics = () => b.ok('GET', '/me/statistics', { as });
  await Promise.all([publishCatch(a, as), publishCatch(b, as)]);
  expect(await statistics()).toMatchObject({ unlocked: false, catchCount: 2 });
  const { id } = await publishCatch(a, as);
  expect(await statistics()).toMatchObject({ unlocked: true, bySpecies: [{ key: 'pike', count: 3 }] });
  await a.ok('DELETE', `/catches/${id}`, { as });
  expect(await statistics()).toMatchObject({ unlocked: false, catchCount: 2 });
});
