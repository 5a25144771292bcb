/** A real client behind a load balancer that knows nothing: each request goes to any instance, alive or not. */
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { accountsApi } from '@asthma-diary/core/api/accounts';
import { filesApi } from '@asthma-diary/core/api/files';
import type { Deployment } from '../cluster/deployments';
import { createDevice } from '../support/device';

export interface World {
  deployment: Deployment;
  folder: string;
  /** What the faults did to the clients, as proof that they were felt. */
  felt: { unanswered: number; failed: number; uploadsFailed: number; startOvers: number; refreshes: number };
}

export const pick = <T>(items: T[]): T | undefined => items[Math.floor(Math.random() * items.length)];

let phones = 0;

export function createPhone(world: World) {
  const { deployment, felt } = world;
  const number = ++phones;
  const address = `10.0.${number >> 8}.${number & 255}`;
  let expired: string | undefined;

  async function carry(path: string, init: RequestInit): Promise<Response> {
    const headers = { ...init.headers, 'x-forwarded-for': address };
    if (expired && headers.authorization === `Bearer ${expired}`) headers.authorization = 'Bearer expired';
    try {
      const response = await fetch(pick(deployment.instances).url + path, { ...init, headers });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.status >= 500) felt[path === filesApi.upload.path ? 'uploadsFailed' : 'failed']++;
      if (bytes.includes('{"outcome":"startOver"}')) felt.startOvers++;
      if (path === accountsApi.refresh.path && response.ok) felt.refreshes++;
      return new Response(bytes, response);
    } catch (error) {
      felt.unanswered++;
      throw error;
    }
  }

  const phone = createDevice('', mkdtempSync(join(world.folder, 'phone-')), carry);
  return Object.assign(phone, {
    /** As a quarter of an hour would. */
    expireToken() {
      expired = phone.diary?.signIn?.tokens.accessToken;
    },
  });
}

export type Phone = ReturnType<typeof createPhone>;
