import { existsSync } from 'node:fs';
import { startServer } from './server';

export default async function globalSetup() {
  if (!existsSync(new URL('../mobile/dist/index.html', import.meta.url))) {
    throw new Error('Build the web app first: npm run build:web -w mobile');
  }
  const server = await startServer({ PORT: process.env.E2E_PORT ?? '0' });
  process.env.E2E_URL = server.url;
  process.env.E2E_DATA_DIR = server.dataFolder;
  return server.stop;
}
