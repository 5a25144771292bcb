/** A real client in Node: the app's own session code, on SQLite files, over a network that can fail. */

import { createHash, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createAccounts } from '@asthma-diary/client/account/accounts';
import { createRequest } from '@asthma-diary/client/api/request';
import { createDiaries, type Platform } from '@asthma-diary/client/diary/openDiary';
import { createFileServer } from '@asthma-diary/client/files/fileServer';
import { connectSqlite } from '@asthma-diary/client/testing/sqlite';

export const checksum = async (bytes) => createHash('sha256').update(bytes).digest('hex');

export type Network = 'fine' | 'offline' | 'losesReplies' | 'repeats' | 'captivePortal';

/** `carry` stands for whatever lies between the device and the server. */
export function createDevice(serverUrl: string, folder: string, carry = fetch) {
  const installationId = randomUUID();
  let secret: string | null = null;

  async function send(url: string, init: RequestInit): Promise<Response> {
    const { network } = device;
    if (network === 'offline') throw new TypeError('offline');
    if (network === 'captivePortal') return new Response('{"error":"login"}', { status: 401 });
    const deliver = async () => {
      const response = await carry(url, { ...init, headers: { ...init.headers, connection: 'close' } });
      return new Response(await response.arrayBuffer(), response);
    };
    if (network === 'repeats') await deliver();
    const response = await deliver();
    await device.beforeReply?.();
    if (network === 'losesReplies') throw new TypeError('reply lost');
    return response;
  }

  const platform: Platform = {
    databases: {
      async connect(name) {
        const connection = connectSqlite(join(folder, name));
        await connection.exec('PRAGMA synchronous = OFF');
        return connection;
      },
      erase: async (name) => rmSync(join(folder, name), { force: true }),
    },
    vault: {
      read: async () => secret,
      async write(text) {
        secret = text;
      },
    },
    request: createRequest(serverUrl, send),
    fileServer: createFileServer(
      serverUrl,
      async ({ url, headers, body }) => {
        const response = await send(url, { method: 'POST', headers, body });
        return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
      },
      checksum,
    ),
    surroundings: () => ({ now: () => Date.now() + device.clockError, newId: randomUUID, installationId }),
    random: () => 1,
  };

  const boot = () => {
    const diaries = createDiaries(platform);
    return { diaries, accounts: createAccounts(diaries, platform) };
  };

  const device = {
    ...boot(),
    network: 'fine' as Network,
    clockError: 0,
    beforeReply: undefined as (() => Promise<unknown>) | undefined,
    get diary() {
      return device.diaries.opened();
    },
    async quit() {
      device.diary?.sync?.stop();
      device.diary?.files?.stop();
      await device.diary?.sync?.syncNow();
      await device.diary?.store.close();
    },
    async restart() {
      await device.quit();
      Object.assign(device, boot());
      await device.diaries.resume();
    },
  };
  return device;
}
