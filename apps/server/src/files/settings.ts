/** The settings for stored files. docs/documents.md lists them. */
import { z } from 'zod';

export const fileEnvironment = z.object({
  FILE_KEY: z
    .string()
    .regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits, as "openssl rand -hex 32" makes them')
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

type FileEnvironment = z.infer<typeof fileEnvironment>;

const S3_NAMES = ['S3_BUCKET', 'S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

/** Half of the S3 settings must not quietly mean the disk. A bucket outlives DATA_DIR, so its key must too. */
export const missingForS3 = (env: FileEnvironment): string[] =>
  S3_NAMES.some((name) => env[name]) ? [...S3_NAMES, 'FILE_KEY' as const].filter((name) => !env[name]) : [];

export function s3SettingsOf(env: FileEnvironment) {
  const { S3_BUCKET: bucket, S3_ENDPOINT: endpoint, S3_REGION: region } = env;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (!bucket || !endpoint || !accessKeyId || !secretAccessKey) return undefined;
  return { bucket, endpoint, region, accessKeyId, secretAccessKey };
}

export type S3Settings = NonNullable<ReturnType<typeof s3SettingsOf>>;
