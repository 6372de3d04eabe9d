// Brings a fresh or changed clone to the point where it runs: prepare.mjs [--as-dependency] [server] [web]
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, realpathSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

const generated = new Set(['node_modules', 'dist', '.expo', 'ios', 'android']);

function changedAt(path) {
  if (!statSync(path).isDirectory()) return path.endsWith('.tsbuildinfo') ? 0 : statSync(path).mtimeMs;
  const names = readdirSync(path).filter((name) => !generated.has(name));
  return Math.max(0, ...names.map((name) => changedAt(join(path, name))));
}

const steps = {
  packages: {
    title: 'Installing packages',
    makes: 'node_modules/.package-lock.json',
    from: ['package-lock.json'],
    run: ['npm', 'ci', '--include=dev', '--loglevel=error'],
  },
  server: {
    title: 'Building the server',
    makes: 'server/dist/petri.js',
    from: ['package-lock.json', 'server/src', 'contract/src'],
    run: [process.execPath, 'scripts/buildServer.mjs'],
  },
  web: {
    title: 'Building the web app, which takes about a minute',
    makes: 'mobile/dist/index.html',
    from: ['package-lock.json', 'mobile', 'contract/src'],
    run: ['npm', 'run', '-s', 'build:web', '-w', 'mobile'],
  },
};

const { values, positionals } = parseArgs({
  options: { 'as-dependency': { type: 'boolean' } },
  allowPositionals: true,
});
// npm runs "prepare" when another project installs this one from git, but also after each install in a clone.
const installingProject = realpathSync(process.env.npm_config_local_prefix ?? '.');
if (values['as-dependency'] && installingProject === realpathSync('.')) process.exit(0);

for (const name of ['packages', ...positionals]) {
  const { title, makes, from, run } = steps[name];
  if (existsSync(makes) && from.every((path) => changedAt(path) <= changedAt(makes))) continue;
  // Progress goes to standard error, so that a command's own output stays clean.
  console.error(`${title} …`);
  execFileSync(run[0], run.slice(1), { stdio: ['ignore', 2, 2] });
}
