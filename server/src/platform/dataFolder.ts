import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { badSetting, errorCode, OperatorError } from './errors';

/** How long the lock of a killed process stays in the way. */
const staleMs = 5000;

export function folderInUse(folder: string): OperatorError {
  return new OperatorError(`The data folder ${folder} is in use by another Petri process.`);
}

export const databaseFolder = (folder: string): string => join(folder, 'database');

/** Opening a wrong folder would make a new database in it, and a backup of that would look like success. */
export function assertHasDatabase(folder: string): void {
  if (!existsSync(databaseFolder(folder))) throw badSetting('DATA_DIR', `${folder} holds no Petri data`);
}

/** Two processes on one embedded database would lose each other's commits. Gives the release. */
export async function lockDataFolder(folder: string): Promise<() => Promise<void>> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    return await lock(folder, {
      lockfilePath: join(folder, 'lock'),
      stale: staleMs,
      retries: { retries: staleMs / 250 + 8, factor: 1, minTimeout: 250 },
    });
  } catch (error) {
    throw errorCode(error) === 'ELOCKED' ? folderInUse(folder) : badSetting('DATA_DIR', error);
  }
}
