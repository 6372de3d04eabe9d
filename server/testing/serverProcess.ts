import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const repository = fileURLToPath(new URL('../..', import.meta.url));
export const builtPetri = ['server/dist/petri.js'];
export const sourcePetri = ['--import', 'tsx', 'server/src/petri.ts'];

export interface ServerProcess {
  origin: string;
  child: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Only what a process needs to run, so that a developer's own database and sources stay out. */
export function processEnvironment(settings: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  const { PATH, HOME, TMPDIR } = process.env;
  return { PATH, HOME, TMPDIR, PORT: '0', LOG_LEVEL: 'error', RATE_LIMIT_FACTOR: '1000', ...settings };
}

/** Starts a Node program that prints "running at ORIGIN", by default the built server, on a free port. */
export async function startProcess(
  settings: NodeJS.ProcessEnv,
  words = [...builtPetri, 'serve'],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, words, {
    cwd: repository,
    env: processEnvironment(settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const origin = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /running at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
      else if (line.startsWith('{')) console.error(line);
    });
    void exited.then(() => reject(new Error('The server did not start.')));
  });
  const stop = async (signal?: NodeJS.Signals): Promise<void> => {
    child.kill(signal);
    await exited;
  };
  return { origin, child, stop };
}
