import { fileURLToPath } from 'node:url';

// This file lies one folder below `server/`, as source and in the build alike.
const below = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const migrationsFolder = below('migrations');
export const webAppFolder = below('../mobile/dist');
export const databaseWorkerFile = below(
  import.meta.url.endsWith('.ts') ? 'src/databaseWorker.ts' : 'dist/databaseWorker.js',
);
