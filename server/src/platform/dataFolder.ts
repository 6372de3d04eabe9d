import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { errorCode, OperatorError } from './errors';

/** How long the lock of a killed process stays in the way. */
const staleMs = 5000;

export function folderInUse(folder: string): OperatorError {
  return new OperatorError(`The data folder ${folder} is in use by another Petri process.`);
}

/** Two processes on one embedded database would lose each other's commits. Gives the release. */
export async function lockDataFolder(folder: string): Promise<() => Promise<void>> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    return await lock(folder, {
      lockfilePath: join(folder, 'lock'),
      stale: staleMs,
      retries: { retries: staleMs / 250 + 8, factor: 1, minTimeout: 250 },
    });
  } catch (error) {
    throw errorCode(error) === 'ELOCKED' ? folderInUse(folder) : error;
  }
}
