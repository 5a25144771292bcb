import { cpSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import esbuild from 'esbuild';

/** For `asthma-diary report`. */
const fonts = {
  regular: 'inter/400Regular/Inter_400Regular.ttf',
  bold: 'inter/600SemiBold/Inter_600SemiBold.ttf',
  emoji: 'noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  arabic: 'noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
};

export async function build() {
  // A consumer gets only the root's dependencies, so those stay outside the bundle and all else goes in.
  const { dependencies = {} } = JSON.parse(readFileSync('package.json', 'utf8'));
  for (const folder of ['dist/bin', 'dist/migrations']) rmSync(folder, { recursive: true, force: true });
  cpSync('apps/server/migrations', 'dist/migrations', { recursive: true });
  for (const [name, file] of Object.entries(fonts))
    cpSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${file}`), `dist/fonts/${name}.ttf`);
  await esbuild.build({
    entryPoints: ['apps/server/src/cli.ts'],
    outdir: 'dist/bin',
    splitting: true,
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
