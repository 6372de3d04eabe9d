import type { Locks } from './ports';

/** Locks within one JavaScript runtime. */
export function createProcessLocks(): Locks {
  const lastInLine = new Map<string, Promise<unknown>>();
  return {
    async run(name, work) {
      const result = (lastInLine.get(name) ?? Promise.resolve()).then(work);
      const settled = Promise.allSettled([result]);
      lastInLine.set(name, settled);
      try {
        return await result;
      } finally {
        if (lastInLine.get(name) === settled) lastInLine.delete(name);
      }
    },
    isHeld: async (name) => lastInLine.has(name),
  };
}
