/** Phones write without a pause while everything that can go wrong with a server does. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { eventually } from '@asthma-diary/server/testing/eventually';
import type { Deployment } from '../cluster/deployments';
import { audit, noFindings } from './audit';
import { createHousehold, type Household } from './household';
import { pick, type World } from './phone';

export interface DrillOptions {
  /** At least 6. Two share an account. */
  clients: number;
  /** How often an instance is killed, before the restore and again after it. */
  kills: number;
  /** The mean pause between two saves on one phone. */
  pauseMs: number;
  report?(step: string): void;
}

/** A few at a time, as people would come. */
async function forAll<T>(items: T[], work: (item: T) => Promise<unknown>): Promise<void> {
  const queue = items.values();
  await Promise.all(
    Array.from({ length: 8 }, async () => {
      for (const item of queue) await work(item);
    }),
  );
}

/** As when each owner opens the app: twice round, so that each phone gets what the other has just sent. */
const settle = (household: Household) =>
  eventually(async () => {
    for (const phone of [...household.phones, ...household.phones]) {
      phone.network = 'fine';
      if (phone.diary?.signIn.ended) await household.enter(phone);
      await phone.diary?.files.sendNow();
      const state = phone.diary?.sync.status.getState().state ?? 'synced';
      if (state !== 'synced') throw new Error(`A phone's sync stays ${state}`);
    }
  });

export async function runDrill(deployment: Deployment, options: DrillOptions) {
  const { clients, kills, pauseMs, report } = options;
  const folder = mkdtempSync(join(tmpdir(), 'asthma-diary-drill-'));
  const felt = { unanswered: 0, failed: 0, uploadsFailed: 0, startOvers: 0, refreshes: 0 };
  const world: World = { deployment, folder, felt };
  const households = Array.from({ length: clients / 2 }, () => createHousehold(world));
  const phones = households.flatMap((household) => household.phones);
  // Of every twenty, one deletes its account after the backup, and two make theirs only then.
  const leaving = households.filter((_, index) => index % 20 === 1);
  const late = households.filter((_, index) => index % 10 === 2);
  const written = () => households.reduce((sum, { saves }) => sum + saves, 0);

  let isWriting = true;
  const writers: Promise<unknown>[] = [];
  const failures: unknown[] = [];
  async function begin(household: Household) {
    await household.begin();
    for (const phone of household.phones) {
      const keepWriting = async () => {
        for (; isWriting; await setTimeout(Math.random() * 2 * pauseMs)) await household.use(phone);
      };
      writers.push(keepWriting().catch((error) => failures.push(error)));
    }
  }
  const until = (what: string, holds: () => boolean) =>
    eventually(() => {
      if (!holds()) throw new Error(`The drill waited in vain until ${what}`, { cause: failures[0] });
    });
  async function step(name: string, work: () => Promise<unknown>) {
    await work();
    const enough = written() + clients * 2;
    await until('the phones had written more', () => written() >= enough);
    report?.(`${name}: ${written()} saves so far`);
  }
  async function killInstances() {
    for (let count = 0; count < kills; count++) {
      const instance = pick(deployment.instances);
      await setTimeout(Math.random() * 2 * pauseMs);
      await instance.end('SIGKILL');
      await instance.start();
    }
  }

  try {
    const early = households.filter((household) => !late.includes(household));
    await step('Signed up', () => forAll(early, begin));
    await step('Backed up', deployment.backUp);
    await step('More accounts made, some deleted, tokens renewed, while instances were killed', async () => {
      for (const phone of phones.filter((_, index) => index % 3 === 0)) phone.expireToken();
      await Promise.all([
        killInstances(),
        forAll(late, begin),
        forAll(leaving, (household) => household.deleteAccount()),
      ]);
    });
    if ('postgres' in deployment)
      await step('Postgres crashed and restarted', async () => {
        const before = felt.failed;
        deployment.postgres.crash();
        await until('a request had failed', () => felt.failed > before);
        deployment.postgres.start();
      });
    await step('The file store was full', async () => {
      await deployment.fillStore();
      const before = felt.uploadsFailed;
      await until('uploads had failed', () => felt.uploadsFailed > before + clients / 4);
      await deployment.freeStore();
    });
    await step('The backup was restored, and instances were killed again', async () => {
      await deployment.restore();
      await killInstances();
    });
    isWriting = false;
    await Promise.all(writers);
    if (failures.length > 0) throw new Error('A phone could not save', { cause: failures[0] });
    if (!deployment.instances.every((instance) => instance.isRunning()))
      throw new Error('An instance has stopped by itself');

    await forAll(households, settle);
    const findings = noFindings();
    await forAll(households, (household) => audit(world, household, findings));
    const { lost, doubled, revived } = findings;
    return {
      counts: { written: written(), lost: lost.size, doubled: doubled.size, revived: revived.size },
      felt,
    };
  } finally {
    isWriting = false;
    await Promise.all(writers);
    await forAll(phones, (phone) => phone.quit());
    rmSync(folder, { recursive: true });
  }
}
