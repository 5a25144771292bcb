/** A throwaway S3 server on loopback, from SeaweedFS. It needs no test runner, so the drill uses it too. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { CreateBucketCommand } from '@aws-sdk/client-s3';
import which from 'which';
import { freePort } from '../../../../scripts/postgres.js';
import { s3ClientFor } from '../files/s3Storage';
import { readSettings } from '../settings';
import { eventually } from './eventually';

export const weed = which.sync('weed', { nothrow: true });
export const SEAWEED_ADVICE = 'Install SeaweedFS (conda-forge: seaweedfs), with weed on the PATH.';

export async function startS3() {
  const folder = mkdtempSync(join(tmpdir(), 'asthma-diary-s3-'));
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
  async function stop() {
    if (server.kill('SIGKILL')) await once(server, 'exit');
    rmSync(folder, { recursive: true, force: true });
  }
  const env = {
    S3_BUCKET: 'diary',
    S3_ENDPOINT: `http://127.0.0.1:${ports['s3.port']}`,
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test-secret',
    FILE_KEY: 'ab'.repeat(32),
  };
  const client = s3ClientFor(readSettings(env).s3);
  await eventually(() => client.send(new CreateBucketCommand({ Bucket: env.S3_BUCKET }))).catch(
    async (error) => {
      await stop();
      throw error;
    },
  );

  const addressOf = (part: string) => `127.0.0.1:${ports[`${part}.port`]}.${ports[`${part}.port.grpc`]}`;
  /** Leaves the bucket as SeaweedFS's quota check leaves a full one: it takes nothing new, but still deletes. */
  async function setFull(isFull: boolean) {
    const shell = promisify(execFile)(
      weed,
      ['shell', `-master=${addressOf('master')}`, `-filer=${addressOf('filer')}`],
      { cwd: folder, timeout: 50_000 },
    );
    shell.child.stdin.end(
      `fs.configure -locationPrefix=/buckets/${env.S3_BUCKET}/ ${isFull ? '-readOnly' : '-delete'} -apply\n`,
    );
    await shell;
  }
  return { env, stop, setFull };
}
