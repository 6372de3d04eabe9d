import { mkdir, open, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { errorCode } from '../errors';
import type { Storage } from './storage';

async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Photos stop short of filling the disk, so that the database on it can still sign in, read and delete. */
async function assertRoom(folder: string, bytes: number): Promise<void> {
  const { bavail, blocks, bsize } = await statfs(folder);
  const reserve = Math.min(256 * 2 ** 20, (blocks * bsize) / 20);
  if (blocks === 0 || bavail * bsize - bytes >= reserve) return;
  throw Object.assign(new Error(`No space is left for photos in ${folder}.`), { code: 'ENOSPC' });
}

export function folderStorage(root: string): Storage {
  const pathOf = (name: string): string => join(root, name.slice(0, 2), name);
  const partOf = (name: string): string => `${pathOf(name)}.part`;
  return {
    async write(name, bytes) {
      const path = pathOf(name);
      if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) await syncFolder(root);
      await assertRoom(root, bytes.length);
      await writeFile(partOf(name), bytes, { flush: true });
      await rename(partOf(name), path);
      await syncFolder(dirname(path));
    },
    async read(name) {
      try {
        return await readFile(pathOf(name));
      } catch (error) {
        if (errorCode(error) === 'ENOENT') return undefined;
        throw error;
      }
    },
    async remove(name) {
      await Promise.all([rm(pathOf(name), { force: true }), rm(partOf(name), { force: true })]);
    },
  };
}
