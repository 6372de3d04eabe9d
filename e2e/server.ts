import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const root = fileURLToPath(new URL('..', import.meta.url));
const program = ['--import', 'tsx', 'server/src/petri.ts'];

function environment(dataFolder: string, settings: Record<string, string> = {}) {
  const testMode = {
    PETRI_MODE: 'test',
    RATE_LIMIT_FACTOR: '100',
    LOG_LEVEL: 'error',
    HOST: '127.0.0.1',
    PORT: '0',
  };
  // A developer's own database and sources stay out of the tests.
  const { PATH, HOME, TMPDIR } = process.env;
  return { PATH, HOME, TMPDIR, ...testMode, DATA_DIR: dataFolder, ...settings };
}

/** Runs the operator's command against the server in `dataFolder`, and gives what it printed. */
export async function runPetri(dataFolder: string, parameters: string[]): Promise<string> {
  const options = { cwd: root, env: environment(dataFolder) };
  return (await promisify(execFile)(process.execPath, [...program, ...parameters], options)).stdout;
}

/** The real server in test mode on a fresh data folder. A spec that needs other settings starts its own. */
export async function startServer(settings: Record<string, string> = {}) {
  const dataFolder = await mkdtemp(join(tmpdir(), 'petri-e2e-'));
  const server = spawn(process.execPath, [...program, 'serve'], {
    cwd: root,
    env: environment(dataFolder, settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  let printed = '';
  const url = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (chunk) => {
      printed += chunk;
      const address = /running at (\S+)/.exec(printed)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start:\n${printed}`)));
  });
  async function stop() {
    server.kill();
    await exited;
    await rm(dataFolder, { recursive: true, force: true });
  }
  return { url, dataFolder, stop };
}
