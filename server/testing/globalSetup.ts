import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { openApp } from '../src/app';
import { memoryEngine } from './memoryEngine';
import { createPostgresDatabase, postgresUrl } from './postgres';

/** Starts the server once, so that each test app can begin from a copy of a migrated database. */
export default async function setup(project: TestProject) {
  const folder = await mkdtemp(join(tmpdir(), 'petri-template-'));
  const env = { PETRI_MODE: 'test', LOG_LEVEL: 'error', DATA_DIR: folder };
  const database = postgresUrl ? await createPostgresDatabase() : undefined;
  if (database) {
    await (await openApp({ ...env, DATABASE_URL: database.url })).close();
    project.provide('template', database.name);
  } else {
    const engine = await memoryEngine();
    const app = await openApp(env, { engine });
    await engine.database.exec('checkpoint');
    const dump = await engine.database.dumpDataDir('none');
    await app.close();
    await writeFile(join(folder, 'template.tar'), Buffer.from(await dump.arrayBuffer()));
    project.provide('template', join(folder, 'template.tar'));
  }
  return async () => {
    await database?.drop();
    await rm(folder, { recursive: true });
  };
}

declare module 'vitest' {
  interface ProvidedContext {
    template: string;
  }
}
