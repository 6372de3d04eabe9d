import { onTestFinished } from 'vitest';
import { createPostgresDatabase, postgresUrl } from './postgres';
import { scratchFolder } from './scratchFiles';

/** The settings of a server that has never run, for the running test. */
export async function emptyPlace() {
  const database = postgresUrl ? await createPostgresDatabase() : undefined;
  if (database) onTestFinished(database.drop);
  return { DATA_DIR: scratchFolder(), DATABASE_URL: database?.url, LOG_LEVEL: 'error' };
}
