import { build } from 'esbuild';
import { readFileSync, writeFileSync } from 'node:fs';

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
  // Node keeps the whole source in memory. Names stay, for stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'linked',
  logLevel: 'warning',
});

// One character beyond Latin-1 doubles that memory, and esbuild leaves them in patterns and tagged templates.
const bundle = 'server/dist/petri.js';
const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
writeFileSync(bundle, readFileSync(bundle, 'utf8').replace(/[\u0100-\uffff]/g, escaped));
