import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { CHROMIUM_ADVICE, findChromium, skipForWantOf } from './prerequisites.js';
import { npm } from './run.js';

if (findChromium()) {
  npm(['run', '--silent', 'build']);
  const playwright = createRequire(import.meta.url).resolve('@playwright/test/cli');
  const { status } = spawnSync(process.execPath, [playwright, 'test', ...process.argv.slice(2)], {
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} else {
  skipForWantOf('The browser tests', CHROMIUM_ADVICE);
}
