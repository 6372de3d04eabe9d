import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { scratchFile } from './scratchFiles';

/** A file for a setting to name, which lasts as long as the test file. */
export function settingFile(name: string, content: string | Uint8Array) {
  const folder = mkdtempSync(join(tmpdir(), 'petri-test-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return scratchFile(name, content, folder);
}
