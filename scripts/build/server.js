import { cpSync, readFileSync, rmSync } from 'node:fs';
import esbuild from 'esbuild';

export async function build() {
  // A consumer gets only the root's dependencies, so those stay outside the bundle and all else goes in.
  const { dependencies = {} } = JSON.parse(readFileSync('package.json', 'utf8'));
  rmSync('dist/migrations', { recursive: true, force: true });
  cpSync('apps/server/migrations', 'dist/migrations', { recursive: true });
  await esbuild.build({
    entryPoints: ['apps/server/src/cli.ts'],
    outfile: 'dist/bin/cli.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    // Bundled CommonJS libraries call `require` for Node's own modules.
    banner: {
      js: "import { createRequire as __createRequire } from 'node:module'; const require = __createRequire(import.meta.url);",
    },
  });
}
