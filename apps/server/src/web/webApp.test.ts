import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { scratchFolder } from '../testing/server';
import { serveWebApp } from './webApp';

test.each([
  [true, 200],
  [false, 404],
])('with the sandbox %s, its chunk answers %i under any spelling', async (withSandbox, status) => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'sandboxKit-1.js'), '');
  const app = Fastify();
  await serveWebApp(app, folder, { withSandbox });
  for (const url of ['/sandboxKit-1.js', '/sandbox%4Bit-1.js'])
    expect((await app.inject(url)).statusCode).toBe(status);
});
