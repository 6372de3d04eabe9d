// Runs a command with TEST_DATABASE_URL set, on a throw-away PostgreSQL unless one is given.
import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const [command, ...parameters] = process.argv.slice(2);
const runWith = (env) => spawnSync(command, parameters, { stdio: 'inherit', env }).status ?? 1;
if (process.env.TEST_DATABASE_URL) process.exit(runWith(process.env));

// Debian keeps the server's programs off the PATH.
const debian = '/usr/lib/postgresql';
const programs = existsSync(debian) ? join(debian, readdirSync(debian).sort().at(-1), 'bin') : '';
const folder = mkdtempSync(join(tmpdir(), 'petri-postgres-'));

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
const user = process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
if (user) chownSync(folder, user.uid, user.gid);
const postgres = (name, ...words) => execFileSync(join(programs, name), words, { ...user, cwd: folder });

const probe = createServer().listen(0, '127.0.0.1');
await once(probe, 'listening');
const { port } = probe.address();
await once(probe.close(), 'close');

postgres('initdb', '-D', 'data', '-U', 'petri', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c fsync=off -c shared_buffers=1GB -c max_connections=300`;
postgres('pg_ctl', '-D', 'data', '-l', 'log', '-o', options, '-w', 'start');
process.on('SIGINT', () => (process.exitCode = 130));
try {
  process.exitCode = runWith({
    ...process.env,
    TEST_DATABASE_URL: `postgres://petri@127.0.0.1:${port}/postgres`,
  });
} finally {
  postgres('pg_ctl', '-D', 'data', '-m', 'immediate', 'stop');
  rmSync(folder, { recursive: true });
}
