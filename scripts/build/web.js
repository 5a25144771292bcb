import { resolve } from 'node:path';
import { generateSW } from 'workbox-build';
import { appFolder, expo } from '../run.js';

export async function build(folder = resolve('dist/web'), project = appFolder) {
  expo(['export', '--platform', 'web', '--output-dir', folder], project);
  // Everything is cached at the first visit, the PDF's code and fonts too: they are needed offline.
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // A deployed server does not serve the sandbox.
    globIgnores: ['metadata.json', '**/sandboxKit-*'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: `${folder}/sw.js`,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
