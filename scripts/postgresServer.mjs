import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePorts } from './freePorts.mjs';

// Debian keeps the server's programs off the PATH.
const debian = '/usr/lib/postgresql';
const programs = existsSync(debian) ? join(debian, readdirSync(debian).sort().at(-1), 'bin') : '';

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
const userToRunAs = () => (process.getuid() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined);

/** A throw-away PostgreSQL on a free loopback port, which can be stopped and started again. */
export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'petri-postgres-'));
  const user = userToRunAs();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (name, ...words) => promisify(execFile)(join(programs, name), words, { ...user, cwd: folder });
  const [port] = await freePorts(1);
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c fsync=off -c shared_buffers=1GB -c max_connections=300`;
  const start = () => run('pg_ctl', '-D', 'data', '-l', 'log', '-o', options, '-w', 'start');
  const stop = (mode) => run('pg_ctl', '-D', 'data', '-m', mode, 'stop');

  await run('initdb', '-D', 'data', '-U', 'petri', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://petri@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(join(folder, 'data/postmaster.pid'))) await stop('immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
