/**
 * Installs and builds what is missing or outdated: `setup.js [server] [web]`. It runs before anything is
 * installed, so it is plain JavaScript and loads the build tools only when it needs them.
 */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, root } from './run.js';

process.chdir(root);

const packageSources = readdirSync('packages').map((name) => `packages/${name}/src`);
const shared = ['package.json', 'package-lock.json', 'scripts/build', ...packageSources];
const app = ['app', 'src', 'public', 'index.ts', 'app.config.ts', 'metro.config.js'].map(
  (path) => `apps/mobile/${path}`,
);

const builds = {
  server: {
    output: 'dist/bin/cli.js',
    inputs: [...shared, 'apps/server/src', 'apps/server/migrations'],
    load: () => import('./build/server.js'),
  },
  web: { output: 'dist/web/sw.js', inputs: [...shared, ...app], load: () => import('./build/web.js') },
};

/** @param {string} path @returns {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>} */
const lockedPackages = (path) => (existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {});

/** npm records what it has installed in a lockfile of its own. */
function isInstalled() {
  const installed = lockedPackages('node_modules/.package-lock.json');
  return Object.entries(lockedPackages('package-lock.json')).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes('node_modules/') ||
      optional ||
      devOptional ||
      (installed[path] && installed[path].version === version),
  );
}

/** @param {string} path @returns {string[]} */
const filesIn = (path) =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];

/** @param {string[]} inputs */
function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn)) {
    if (!/\.test\.tsx?$/.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

if (!isInstalled()) {
  console.error('Installing dependencies (about a minute)…');
  // Without scripts, or this would call itself. The other flags undo those of an outer `npm install -g`.
  npm([
    'ci',
    '--ignore-scripts',
    '--include=dev',
    '--global=false',
    '--location=project',
    '--prefix',
    '.',
    '--dry-run=false',
  ]);
}

for (const [name, { output, inputs, load }] of Object.entries(builds)) {
  if (!process.argv.includes(name)) continue;
  const stamp = `dist/.${name}-inputs`;
  const wanted = fingerprint(inputs);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) continue;
  console.error(
    name === 'web' ? 'Building the app (about a minute the first time)…' : 'Building the server…',
  );
  rmSync(stamp, { force: true });
  mkdirSync('dist', { recursive: true });
  await (await load()).build();
  writeFileSync(stamp, wanted);
}
