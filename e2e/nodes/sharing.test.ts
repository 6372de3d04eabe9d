import { photoSizes } from '@petri/contract/media';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import starterWaters from '../../server/src/catalogue/starterWaters.json';
import { scratchFile } from '../../server/testing/scratchFiles';
import { weatherCsv } from '../../server/testing/weatherCsv';
import { connectFollower, publishCatch, uploadPhoto } from './anglers';
import { bucket, useCluster, type Node } from './cluster';
import { inDays } from '../time';

// Holds its answers back, so that the refresh is still running when both nodes are asked.
const weatherReads: (() => void)[] = [];
const weatherSource = createServer((_request, response) => {
  const from = new Date(new Date().setUTCMinutes(0, 0, 0)).toISOString();
  weatherReads.push(() => response.end(weatherCsv({ from, lat: 52.44, lng: 13.65 })));
});
beforeAll(async () => void (await once(weatherSource.listen(0, '127.0.0.1'), 'listening')));
afterAll(() => void weatherSource.close());

const cluster = useCluster(() => ({
  WEATHER_SOURCE: `http://127.0.0.1:${(weatherSource.address() as AddressInfo).port}/weather.csv`,
}));

test('two nodes that start at once on an empty database load the catalogue once', async () => {
  for (const node of [cluster.a, cluster.b])
    expect(await node.ok('GET', '/health')).toMatchObject({ status: 'ok', database: 'postgres' });
  expect(await cluster.query('select id from waters')).toHaveLength(starterWaters.length);
});

test('one node reads the weather source, and both serve what it read', async () => {
  const { a, b } = cluster;
  const as = await a.register();
  await cluster.petri(['pro', 'grant', as.email, '--until', inDays(1)]);
  const [water] = (await a.ok('GET', '/waters?q=Müggelsee')).items;
  const weatherAt = (node: Node) => node.ok('GET', `/waters/${water.id}/weather`, { as });
  expect(await Promise.all([a, b].map(weatherAt))).toMatchObject([{ hours: [] }, { hours: [] }]);

  await expect.poll(() => weatherReads).toHaveLength(1);
  weatherReads[0]!();
  for (const node of [a, b]) await expect.poll(async () => (await weatherAt(node)).hours).toHaveLength(48);
  expect((await weatherAt(a)).asOf).toBe((await weatherAt(b)).asOf);
  expect(weatherReads).toHaveLength(1);
});

test('a catch published on one node reaches a follower on the other, and deleting it removes its objects', async () => {
  const { a, b, s3 } = cluster;
  const as = await a.register();
  const follower = await connectFollower(b, as);
  const keys = [await uploadPhoto(a, as, 'teal'), await uploadPhoto(b, as, 'olive')];
  const { id } = await publishCatch(a, as, keys);

  const { notificationId } = await follower.next('push');
  expect(await b.ok('GET', `/notifications/${notificationId}`, follower)).toMatchObject({ refId: id });
  expect((await b.ok('GET', '/feed', follower)).items).toMatchObject([{ id, photoKeys: keys }]);
  for (const path of keys.flatMap((key) => photoSizes.map((size) => `/media/${key}?size=${size}`))) {
    const bytes = await b.ok('GET', path, follower);
    expect(bytes.toString('hex', 0, 2)).toBe('ffd8');
    expect(await a.ok('GET', path, { as })).toEqual(bytes);
  }
  const objects = async () => (await Promise.all(keys.map((key) => s3.objectNames(bucket, key)))).flat();
  expect(await objects()).toHaveLength(keys.length * photoSizes.length);

  await b.ok('DELETE', `/catches/${id}`, { as });
  expect((await a.request('GET', `/media/${keys[0]}`, { as })).status).toBe(404);
  await expect.poll(objects).toEqual([]);
});

test("an import reaches each node's map and search", async () => {
  const nodes = [cluster.a, cluster.b];
  const pinsAt = async (node: Node) =>
    (await node.ok('GET', '/map/pins?south=50.099&north=50.101&west=9.099&east=9.101&zoom=16')).pins;
  for (const node of nodes) expect(await pinsAt(node)).toEqual([]);

  const csv = 'name,type,lat,lng,region,gaugeId\nBeispielweiher,pond,50.1,9.1,Hessen,\n';
  await cluster.petri(['import', 'waters', scratchFile('waters.csv', csv)]);
  for (const node of nodes) {
    await expect.poll(() => pinsAt(node)).toMatchObject([{ waters: [{ name: 'Beispielweiher' }] }]);
    expect((await node.ok('GET', '/waters?q=Beispielweiher')).items[0].name).toBe('Beispielweiher');
  }
});

test('wrong passwords count against one limit on all nodes', async () => {
  const { a, b } = cluster;
  const { email } = await a.register();
  const guesses = Array.from({ length: 14 }, (_, at) =>
    (at % 2 ? a : b).request('POST', '/auth/login', { body: { email, password: 'not the password' } }),
  );
  const statuses = (await Promise.all(guesses)).map(({ status }) => status);
  expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
});

test('a backup of a running cluster restores into a new database and bucket', async () => {
  const { a } = cluster;
  const as = await a.register();
  const { id, photoKeys } = await publishCatch(a, as);
  const archive = join(cluster.folder, 'backup.tar');
  await cluster.petri(['backup', archive]);

  await cluster.query('create database restored');
  const target = {
    ...(await cluster.s3.openBucket('restored')),
    DATABASE_URL: cluster.postgres.url.replace(/postgres$/, 'restored'),
    WEATHER_SOURCE: '',
  };
  await cluster.petri(['restore', archive], target);
  const restored = await cluster.startNode('restored', target);
  const photos = photoSizes.map((size) => `/media/${photoKeys[0]}?size=${size}`);
  for (const path of ['/me', `/catches/${id}`, ...photos])
    expect(await restored.ok('GET', path, { as })).toEqual(await a.ok('GET', path, { as }));
  expect(await cluster.s3.objectNames('restored', photoKeys[0])).toHaveLength(photoSizes.length);
});

test('a wrong bucket or key stops the start with the name of the setting', async () => {
  const { S3_URL } = await cluster.s3.openBucket(bucket);
  for (const wrong of [{ S3_SECRET_KEY: 'wrong' }, { S3_URL: `${S3_URL}-missing` }, { S3_URL: '' }]) {
    await expect(cluster.petri(['backup', join(cluster.folder, 'never.tar')], wrong)).rejects.toMatchObject({
      stderr: expect.stringContaining(Object.keys(wrong)[0]!),
    });
  }
});
