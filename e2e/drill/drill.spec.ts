/** The cluster's small drill is in cluster.spec.ts, which has one running. */
import { reading } from '@asthma-diary/server/testing/records';
import { expect, test } from '@playwright/test';
import { startEmbedded } from '../cluster/deployments';
import { compare, noFindings } from './audit';
import { runDrill } from './drill';

test('the audit notices an entry that is missing, outdated, copied or back from deletion', () => {
  const [missing, outdated, copied, deleted] = ['a', 'b', 'c', 'd'].map((note) => reading({ note }));
  const entryOf = ({ id, body }, change = {}) => [id, { mark: body.note, value: body.value, ...change }];
  const journal = new Map([
    entryOf(missing),
    entryOf(outdated, { value: 300 }),
    entryOf(copied),
    entryOf(deleted, { isDeleted: true }),
  ]);
  const findings = noFindings();
  compare({ journal }, [outdated, copied, reading(copied.body), deleted], findings);
  expect(findings).toEqual({
    lost: new Set([missing.id, outdated.id]),
    doubled: new Set(['c']),
    revived: new Set([deleted.id]),
  });
});

test('a small drill on the embedded database loses, doubles and revives nothing', async () => {
  const embedded = await startEmbedded();
  const { counts, felt } = await runDrill(embedded, { clients: 6, kills: 1, pauseMs: 300 }).finally(
    embedded.stop,
  );
  expect(counts).toMatchObject({ lost: 0, doubled: 0, revived: 0 });
  expect(felt.startOvers).toBeGreaterThan(0);
});
