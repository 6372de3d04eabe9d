import type { Locks } from './ports';
import { createProcessLocks } from './processLocks';

const tabLocks: Locks = {
  run: async (name, work) => navigator.locks.request(name, work),
  isHeld: (name) => navigator.locks.request(name, { ifAvailable: true }, (lock) => lock === null),
};

// Browsers withhold Web Locks from plain HTTP, as when a phone opens a server in the home network.
export const locks: Locks = globalThis.isSecureContext ? tabLocks : createProcessLocks();

/** Reports what other tabs write. */
export function onForeignWrite(keyPrefix: string, listener: () => void): () => void {
  const onStorage = (event: StorageEvent): void => {
    if (event.key === null || event.key.startsWith(keyPrefix)) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
