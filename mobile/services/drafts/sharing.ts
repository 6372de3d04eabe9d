import type { Locks } from './ports';
import { createProcessLocks } from './processLocks';

export const locks: Locks = createProcessLocks();

/** A phone runs one copy of the app, so nothing else writes its drafts. */
export function onForeignWrite(_keyPrefix: string, _listener: () => void): () => void {
  return () => undefined;
}
