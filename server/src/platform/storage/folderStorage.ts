import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { errorCode } from '../errors';
import type { Storage } from './storage';

async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function folderStorage(root: string): Storage {
  const pathOf = (name: string): string => join(root, name.slice(0, 2), name);
  const partOf = (name: string): string => `${pathOf(name)}.part`;
  return {
    async write(name, bytes) {
      const path = pathOf(name);
      if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) await syncFolder(root);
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
