/** The two ways to run the server, as real processes, with what an operator can do to each. */
import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { diskStorage } from '@asthma-diary/server/files/diskStorage';
import { s3Storage } from '@asthma-diary/server/files/s3Storage';
import { readSettings } from '@asthma-diary/server/settings';
import { startOutside } from '@asthma-diary/server/testing/pollen';
import { SEAWEED_ADVICE, startS3, weed } from '@asthma-diary/server/testing/seaweed';
import { findPrograms, POSTGRES_ADVICE, startPostgres } from '../../scripts/postgres.js';
import { createInstance } from './instance';
import { followSteps } from './manual';
import { PGBOUNCER_ADVICE, pgbouncer, startPgbouncer } from './pgbouncer';

/** Empty if a cluster can be started. */
export const missingPrograms = [
  findPrograms() ? [] : POSTGRES_ADVICE,
  pgbouncer ? [] : PGBOUNCER_ADVICE,
  weed ? [] : SEAWEED_ADVICE,
]
  .flat()
  .join(' ');

/** Stops whatever has been started, last first, also when a later part fails to start. */
async function assemble<T>(build: (folder: string, keep: <P>(part: P) => P) => Promise<T>) {
  const folder = mkdtempSync(join(tmpdir(), 'asthma-diary-deployment-'));
  const parts = [];
  async function stop() {
    for (const part of parts.toReversed()) await (part.end?.('SIGKILL') ?? part.stop());
    rmSync(folder, { recursive: true });
  }
  try {
    return { ...(await build(folder, (part) => parts[parts.push(part) - 1])), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** Instances that share Postgres and S3 and nothing else. The first connects directly, the rest through pgbouncer. */
export const startCluster = (size: number) =>
  assemble(async (folder, keep) => {
    const outside = keep(await startOutside());
    const postgres = keep(await startPostgres());
    const databaseUrl = postgres.url.replace('postgres@', 'diary@').replace(/postgres$/, 'diary');
    const follow = (heading: string) =>
      followSteps(heading, folder, {
        PATH: [postgres.programs, process.env.PATH].join(delimiter),
        ADMIN_URL: postgres.url,
        DATABASE_URL: databaseUrl,
        DATABASE_PASSWORD: 'not asked for',
      });
    await follow('Create the database');
    const bouncer = keep(await startPgbouncer(databaseUrl));
    const s3 = keep(await startS3());

    const instances = [];
    for (let index = 0; index < size; index++)
      instances.push(
        keep(
          await createInstance({
            ...s3.env,
            EXPO_BASE_URL: outside.env.EXPO_BASE_URL,
            DATABASE_URL: index === 0 ? databaseUrl : bouncer.url,
            DATA_DIR: join(folder, `instance-${index}`),
          }),
        ),
      );
    // Together, on an empty database.
    const startAll = () => Promise.all(instances.map((instance) => instance.start()));
    await startAll();

    return {
      instances,
      postgres,
      databaseUrl,
      outside,
      storage: s3Storage(readSettings(s3.env).s3),
      backUp: () => follow('Back up Postgres'),
      async restore() {
        await Promise.all(instances.map((instance) => instance.end('SIGTERM')));
        await follow('Restore Postgres');
        await startAll();
      },
      fillStore: () => s3.setFull(true),
      freeStore: () => s3.setFull(false),
    };
  });

/** The default: one process, with its database and its files in one folder. */
export const startEmbedded = () =>
  assemble(async (folder, keep) => {
    const { env } = keep(await startOutside());
    const DATA_DIR = join(folder, 'data');
    const instance = keep(await createInstance({ DATA_DIR, EXPO_BASE_URL: env.EXPO_BASE_URL }));
    await instance.start();
    async function whileStopped(heading: string) {
      await instance.end('SIGTERM');
      await followSteps(heading, folder, { DATA_DIR });
      await instance.start();
    }
    const [incoming, aside] = [join(DATA_DIR, 'incoming'), join(folder, 'aside')];
    return {
      instances: [instance],
      storage: diskStorage(join(DATA_DIR, 'files')),
      backUp: () => whileStopped('Back up the embedded database'),
      restore: () => whileStopped('Restore the embedded database'),
      // Only root can make a small disk. Without this folder, each write of a file fails just the same.
      fillStore: async () => renameSync(incoming, aside),
      freeStore: async () => renameSync(aside, incoming),
    };
  });

export type Deployment = Awaited<ReturnType<typeof startCluster | typeof startEmbedded>>;
