// Runs a command with TEST_DATABASE_URL set, on a throw-away PostgreSQL unless one is given.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgresServer.mjs';

const [command, ...parameters] = process.argv.slice(2);
const runWith = (env) => spawnSync(command, parameters, { stdio: 'inherit', env }).status ?? 1;
if (process.env.TEST_DATABASE_URL) process.exit(runWith(process.env));

// Outlives an interrupted command, to stop the database.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (process.exitCode = 130));
const postgres = await startPostgres();
try {
  process.exitCode = runWith({ ...process.env, TEST_DATABASE_URL: postgres.url });
} finally {
  await postgres.remove();
}
