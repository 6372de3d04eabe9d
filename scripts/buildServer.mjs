import { build } from 'esbuild';
import { readFileSync } from 'node:fs';

// The root package depends only on what cannot be bundled: native code and WebAssembly.
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['server/src/petri.ts', 'server/src/databaseWorker.ts'],
  outdir: 'server/dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: [...Object.keys(dependencies), 'pg-native'],
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
  },
  // Node keeps the whole source in memory, at two bytes a character if a comment is not ASCII. Names stay, for stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'linked',
  logLevel: 'warning',
});
