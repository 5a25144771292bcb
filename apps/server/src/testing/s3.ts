/** A throwaway S3 server on loopback, from SeaweedFS if it is installed. */
import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import which from 'which';
import { freePort } from '../../../../scripts/postgres.js';
import { skipForWantOf } from '../../../../scripts/prerequisites.js';
import { s3ClientFor } from '../files/s3Storage';
import { readSettings } from '../settings';
import { scratchFolder } from './server';

export const weed = which.sync('weed', { nothrow: true });
if (!weed)
  skipForWantOf(
    'The storage tests on S3',
    'Install SeaweedFS (conda-forge: seaweedfs), with weed on the PATH.',
  );

export async function startS3() {
  const folder = scratchFolder();
  const credentials = [{ accessKey: 'test', secretKey: 'test-secret' }];
  writeFileSync(
    join(folder, 's3.json'),
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
  );
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const port of ['port', 'port.grpc']) ports[`${part}.${port}`] = await freePort();
  const options = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.raftHashicorp': true,
    'master.volumeSizeLimitMB': 64,
  };
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const server = spawn(weed, ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  const stop = () => server.kill('SIGKILL');
  const env = {
    S3_BUCKET: 'diary',
    S3_ENDPOINT: `http://127.0.0.1:${ports['s3.port']}`,
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test-secret',
    FILE_KEY: 'ab'.repeat(32),
  };
  const client = s3ClientFor(readSettings(env).s3);
  await vi
    .waitFor(() => client.send(new CreateBucketCommand({ Bucket: env.S3_BUCKET })), {
      timeout: 50_000,
      interval: 500,
    })
    .catch((error) => {
      stop();
      throw error;
    });
  return { env, stop };
}
