/** Installs the command outside the checkout has it serve the app and make a PDF: `check-package.js [pack] [git]`. */
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { addressPrintedBy } from './address.js';
import { npm, root } from './run.js';

/** @type {Record<string, (folder: string) => string>} */
const sources = {
  pack(folder) {
    npm(['pack', '--silent', '--pack-destination', folder]);
    return join(folder, String(readdirSync(folder).find((name) => name.endsWith('.tgz'))));
  },
  git: () => `git+${pathToFileURL(root).href}`,
};

/** The notes need the two fonts that are loaded only on demand. @param {string} command @param {string} cwd */
function checkReport(command, cwd) {
  writeFileSync(join(cwd, 'diary.csv'), 'Date;Peak flow;Note\n2.4.2026;420;😀 ربو\n');
  const run = (/** @type {string[]} */ ...args) => execFileSync(command, args, { cwd, encoding: 'utf8' });
  assert.match(run('convert', 'diary.csv'), /^2026-04-02,pef,420,L\/min,/m);
  run('report', 'diary.csv', '--out', 'diary.pdf');
  assert.match(readFileSync(join(cwd, 'diary.pdf'), 'latin1'), /NotoEmoji/);
}

const asked = process.argv.slice(2);
for (const [name, source] of Object.entries(sources)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const folder = mkdtempSync(join(tmpdir(), 'asthma-diary-package-'));
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(['install', '--prefix', folder, source(folder)], { cwd: folder });
  const command = join(folder, 'node_modules/.bin/asthma-diary');
  const server = spawn(command, ['serve'], {
    cwd: folder,
    env: { ...process.env, PORT: '0', DATA_DIR: join(folder, 'data') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const address = await addressPrintedBy(server);
    assert.equal((await fetch(`${address}/api/health`)).status, 200);
    const precached = (await (await fetch(`${address}/sw.js`)).text()).matchAll(/url:"([^"]+)"/g);
    const files = Array.from(precached, ([, file]) => file);
    assert.ok(
      files.some((file) => file?.endsWith('.wasm')),
      'the service worker lists no database engine',
    );
    for (const file of files)
      assert.equal((await fetch(`${address}/${file}`, { method: 'HEAD' })).status, 200, file);
    checkReport(command, folder);
    console.log(
      `Installed from ${name}, the command serves the app (${files.length} files) and makes a PDF.`,
    );
  } finally {
    if (server.kill()) await once(server, 'exit');
    rmSync(folder, { recursive: true });
  }
}
