/** Without PUBLIC_URL the server is in local mode: loopback only, and no outside host. docs/server.md lists all. */

import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { billingEnvironment, billingSettings, missingForApple, usesStores } from './billing/settings';
import { fileEnvironment, missingForS3, s3SettingsOf } from './files/settings';
import { pollenEnvironment, pollenSettings } from './pollen/settings';

const LOOPBACK = ['127.0.0.1', 'localhost', '::1'];

const isOutside = (url = '') =>
  URL.canParse(url) && !LOOPBACK.includes(new URL(url).hostname.replace(/[[\]]/g, ''));

const environment = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    METRICS_PORT: z.coerce.number().int().min(1).max(65535).optional(),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default(envPaths('asthma-diary', { suffix: '' }).data),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
      .optional(),
    PUBLIC_URL: z
      .string()
      .regex(/^https:\/\/[^\s/?#@]+\/?$/, 'must be https:// and a host, with no path')
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
    MAIL_FROM: z.string().includes('@').optional(),
    TRUST_PROXY: z.coerce.number().int().min(1).max(5).optional(),
    STORAGE_MB_PER_USER: z.coerce.number().positive().default(500),
    ...pollenEnvironment,
    ...billingEnvironment,
    ...fileEnvironment.shape,
  })
  .superRefine((env, context) => {
    const demand = (name: string, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    for (const name of missingForS3(env)) demand(name, 'is needed to keep files in S3');
    for (const name of missingForApple(env)) demand(name, 'is needed to check Apple’s receipts');
    if (!env.PUBLIC_URL) {
      if (usesStores(env) && !env.STORE_URL)
        demand('STORE_URL', 'must be on loopback unless PUBLIC_URL is set');
      if (!LOOPBACK.includes(env.HOST)) demand('HOST', 'must be a loopback address unless PUBLIC_URL is set');
      for (const name of ['DWD_URL', 'OPEN_METEO_URL', 'EXPO_BASE_URL', 'STORE_URL'] as const)
        if (isOutside(env[name])) demand(name, 'must be on loopback unless PUBLIC_URL is set');
      return;
    }
    if (!env.SMTP_URL) demand('SMTP_URL', 'is needed with PUBLIC_URL, to send reset mails');
    if (!env.MAIL_FROM) demand('MAIL_FROM', 'is needed with PUBLIC_URL, as the sender of reset mails');
    if (!env.TRUST_PROXY)
      demand('TRUST_PROXY', 'is needed with PUBLIC_URL: the number of proxies in front, which end TLS');
  });

export function readSettings(env: NodeJS.ProcessEnv) {
  // A variable that is set but empty, as compose files leave them, counts as unset.
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new Error(
      [
        'The settings are not valid:',
        ...parsed.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`),
      ].join('\n'),
    );
  }
  const { data } = parsed;
  return {
    port: data.PORT,
    metricsPort: data.METRICS_PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL?.replace(/\/$/, ''),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? 'asthma-diary@localhost',
    trustedProxies: data.PUBLIC_URL ? (data.TRUST_PROXY ?? 0) : 0,
    fileKey: data.FILE_KEY,
    s3: s3SettingsOf(data),
    bytesPerUser: Math.round(data.STORAGE_MB_PER_USER * 1024 * 1024),
    billing: billingSettings(data),
    ...pollenSettings(data),
  };
}

export type Settings = ReturnType<typeof readSettings>;
