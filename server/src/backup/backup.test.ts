import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { createPostgresDatabase, postgresUrl } from '../../testing/postgres';
import { useTestApp } from '../../testing/testApp';
import { openApp } from '../app';
import { restoreBackup } from './restore';

const app = useTestApp();
const quiet = () => undefined;

async function emptyPlace(name) {
  const database = postgresUrl ? await createPostgresDatabase() : undefined;
  if (database) onTestFinished(database.drop);
  return { DATA_DIR: join(app.folder, name), DATABASE_URL: database?.url, LOG_LEVEL: 'error' };
}

async function answers(fastify, { token }, paths) {
  const headers = { authorization: `Bearer ${token}` };
  const get = (path) => fastify.inject({ url: `/api/v1${path}`, headers });
  return (await Promise.all(paths.map(get))).map(({ statusCode, body }) => [statusCode, body]);
}

it('restores to the same answers, and refuses a cut-off file and a used database', async () => {
  const as = await app.createUser({ displayName: 'Größe "1" \\' });
  const item = await app.publishCatch(as, {
    weightKg: 0.1 + 0.2,
    notes: 'Zeile 1\nZeile 2 🎣',
    waterId: (await app.createWater()).id,
  });
  const file = join(app.folder, 'backup.tar');
  expect(await app.petri('backup', file)).toContain('1 photos');

  const env = await emptyPlace('restored');
  const cutOff = join(app.folder, 'cut.tar');
  await writeFile(cutOff, (await readFile(file)).subarray(0, -2048));
  await expect(restoreBackup(env, cutOff, quiet)).rejects.toThrow('not a whole Petri backup');
  await restoreBackup(env, file, quiet);
  await expect(restoreBackup(env, file, quiet)).rejects.toThrow('has been used before');

  const restored = await openApp(env);
  const paths = ['/me', `/catches/${item.id}`, `/media/${item.photoKeys[0]}`, `/waters/${item.waterId}`];
  const after = await answers(restored.router.fastify, as, paths).finally(restored.close);
  expect(after.map(([status]) => status)).toEqual([200, 200, 200, 200]);
  expect(after).toEqual(await answers(app.fastify, as, paths));
});

// Never write this fixture again: it stands for the archives that operators already hold.
it('opens an archive of format 1', async () => {
  const file = join(app.folder, 'format1.tar');
  await writeFile(file, gunzipSync(await readFile(new URL('fixtures/format1.tar.gz', import.meta.url))));
  const env = await emptyPlace('format1');
  await restoreBackup(env, file, quiet);
  const restored = await openApp(env);
  const id = '11111111-1111-4111-8111-111111111111';
  const get = (url) => restored.router.fastify.inject(`/api/v1${url}`);
  const item = (await get(`/catches/${id}`)).json();
  const photo = await get(`/media/${item.photoKeys[0]}`).finally(restored.close);
  expect(item).toMatchObject({
    species: 'pike',
    weightKg: 3.47,
    waterName: 'Müritz',
    owner: { displayName: 'Sample' },
  });
  expect(photo.headers['content-type']).toBe('image/jpeg');
});
