import fs from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { pack } from 'tar-stream';
import { expect, it, onTestFinished, vi } from 'vitest';
import { emptyPlace } from '../../testing/emptyPlace';
import { scratchFile, scratchFolder } from '../../testing/scratchFiles';
import { useTestApp } from '../../testing/testApp';
import { openApp } from '../app';
import { dispatchCommand } from '../cli/commands';
import { restoreBackup } from './restore';

const app = useTestApp();
const quiet = () => undefined;

async function answers(fastify, { token }, paths) {
  const headers = { authorization: `Bearer ${token}` };
  const get = (path) => fastify.inject({ url: `/api/v1${path}`, headers });
  return (await Promise.all(paths.map(get))).map(({ statusCode, body }) => [statusCode, body]);
}

it('restores to the same answers, and refuses a cut-off or changed file and a used database', async () => {
  const as = await app.createUser({ displayName: 'Größe "1" \\' });
  const item = await app.publishCatch(as, {
    weightKg: 0.1 + 0.2,
    notes: 'Zeile 1\nZeile 2 🎣',
    waterId: (await app.createWater()).id,
  });
  const file = join(app.folder, 'backup.tar');
  expect(await app.petri('backup', file)).toContain('1 photos');

  const env = await emptyPlace();
  const cutOff = join(app.folder, 'cut.tar');
  await writeFile(cutOff, (await readFile(file)).subarray(0, -2048));
  await expect(restoreBackup(env, cutOff, quiet)).rejects.toThrow('not a whole Petri backup');
  for (const [text, changed] of [
    ['Zeile 1', 'Zeile 7'],
    ['"notes":', '"notes"?'],
  ]) {
    const bytes = Buffer.from((await readFile(file, 'latin1')).replace(text, changed), 'latin1');
    await expect(restoreBackup(env, scratchFile('changed.tar', bytes), quiet)).rejects.toThrow('not a whole');
  }
  await restoreBackup(env, file, quiet);
  await expect(restoreBackup(env, file, quiet)).rejects.toThrow('has been used before');

  const restored = await openApp(env);
  const paths = ['/me', `/catches/${item.id}`, `/media/${item.photoKeys[0]}`, `/waters/${item.waterId}`];
  const after = await answers(restored.router.fastify, as, paths).finally(restored.close);
  expect(after.map(([status]) => status)).toEqual([200, 200, 200, 200]);
  expect(after).toEqual(await answers(app.fastify, as, paths));
});

it('refuses an entry that claims to be huge before reading it', async () => {
  const archive = pack();
  archive.entry({ name: 'petri-backup.json', size: 2 ** 32 });
  const { value: header } = await archive[Symbol.asyncIterator]().next();
  const file = scratchFile('huge.tar', header);
  fs.truncateSync(file, 2 ** 33);
  await expect(restoreBackup({}, file, quiet)).rejects.toThrow('not a whole Petri backup');
});

it.each([0, 3])(
  'keeps the earlier backup and serves on when the disk is full after %i writes',
  async (room) => {
    await app.publishCatch(await app.createUser());
    const folder = scratchFolder();
    const file = scratchFile('backup.tar', 'earlier', folder);
    const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    let writes = 0;
    for (const method of ['_write', '_writev']) {
      const write = vi.spyOn(fs.WriteStream.prototype, method);
      write.mockImplementation((...call) => call.at(-1)(writes++ < room ? null : full));
      onTestFinished(() => write.mockRestore());
    }
    await expect(app.petri('backup', file)).rejects.toThrow('no space left');
    expect([await readdir(folder), await readFile(file, 'utf8')]).toEqual([['backup.tar'], 'earlier']);
    expect((await app.request('GET', '/health')).status).toBe(200);
  },
);

it('refuses to back up a folder without data, and onto a folder', async () => {
  const request = { name: 'backup', args: ['backup.tar'], options: {}, cwd: scratchFolder() };
  await expect(dispatchCommand({ DATA_DIR: request.cwd }, request, {})).rejects.toThrow(
    'holds no Petri data',
  );
  await expect(app.petri('backup', request.cwd)).rejects.toThrow('Name a file');
});

// Never write this fixture again: it stands for the archives that operators already hold.
it('opens an archive of format 1', async () => {
  const file = join(app.folder, 'format1.tar');
  await writeFile(file, gunzipSync(await readFile(new URL('fixtures/format1.tar.gz', import.meta.url))));
  const env = await emptyPlace();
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
