import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { processEnvironment, repository, sourcePetri, startProcess } from '../server/testing/serverProcess';

/** Runs the operator's command against the server in `dataFolder`, and gives what it printed. */
export async function runPetri(dataFolder: string, parameters: string[]): Promise<string> {
  const options = { cwd: repository, env: processEnvironment({ PETRI_MODE: 'test', DATA_DIR: dataFolder }) };
  return (await promisify(execFile)(process.execPath, [...sourcePetri, ...parameters], options)).stdout;
}

/** The real server in test mode on a fresh data folder. A spec that needs other settings starts its own. */
export async function startServer(settings: Record<string, string> = {}) {
  const dataFolder = await mkdtemp(join(tmpdir(), 'petri-e2e-'));
  const server = await startProcess(
    { PETRI_MODE: 'test', RATE_LIMIT_FACTOR: '100', DATA_DIR: dataFolder, ...settings },
    [...sourcePetri, 'serve'],
  );
  async function stop() {
    await server.stop();
    await rm(dataFolder, { recursive: true, force: true });
  }
  return { url: server.origin, dataFolder, stop };
}

/** The demo community. In a folder that is given, it is made once and kept. */
export async function startDemo(keptFolder?: string) {
  const folder = keptFolder ?? (await mkdtemp(join(tmpdir(), 'petri-demo-')));
  const server = await startProcess({ DATA_DIR: folder }, [...sourcePetri, 'demo']);
  async function stop() {
    await server.stop();
    if (!keptFolder) await rm(folder, { recursive: true, force: true });
  }
  return { url: server.origin, dataFolder: join(folder, 'demo'), stop };
}
