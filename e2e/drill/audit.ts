/** Holds a household's journal against the server, both of its phones and a new one. */
import { selectEnvelopes } from '@asthma-diary/client/store/envelopes';
import type { Envelope } from '@asthma-diary/core/records/envelope';
import { pullAll } from '@asthma-diary/server/testing/records';
import type { Household } from './household';
import { createPhone, type World } from './phone';

/** Each holds the ids or marks of the entries concerned. */
export const noFindings = () => ({ lost: new Set(), doubled: new Set(), revived: new Set() });
type Findings = ReturnType<typeof noFindings>;

export function compare({ journal }: Pick<Household, 'journal'>, copy: Envelope[], findings: Findings): void {
  const live = copy.filter(({ body }) => body !== null);
  const marks = new Set();
  for (const { kind, body } of live) {
    const mark = kind === 'person' ? 'person' : (body.note ?? body.title);
    if (marks.has(mark)) findings.doubled.add(mark);
    marks.add(mark);
  }
  for (const [id, { isDeleted, value, mark }] of journal) {
    const body = live.find((record) => record.id === id)?.body;
    if (isDeleted && marks.has(mark)) findings.revived.add(id);
    if (!isDeleted && (!body || body.value !== value)) findings.lost.add(id);
  }
}

async function auditDeleted(world: World, household: Household, findings: Findings): Promise<void> {
  const { deletedAccountId, phones, credentials } = household;
  const files = await world.deployment.storage.list(deletedAccountId);
  const newPhone = createPhone(world);
  const refusal = await newPhone.accounts.signIn(credentials, {}).catch((error) => error.code);
  await newPhone.quit();
  if (files.length > 0 || refusal !== 'wrongCredentials' || phones.some(({ diary }) => diary))
    findings.revived.add(deletedAccountId);
}

export async function audit(world: World, household: Household, findings: Findings): Promise<void> {
  if (household.deletedAccountId) return auditDeleted(world, household, findings);
  const newPhone = createPhone(world);
  await newPhone.accounts.signIn(household.credentials, {});
  const { store, auth, files, signIn } = newPhone.diary;
  compare(household, await pullAll(auth), findings);
  for (const { diary } of [...household.phones, newPhone])
    compare(household, await selectEnvelopes(diary.store.query, 'true', []), findings);

  // A download is held against its record's checksum.
  for (const document of await store.list('document'))
    await files.download(document).catch(() => findings.lost.add(document.id));
  for (const { id } of await world.deployment.storage.list(signIn.accountId))
    if (household.journal.get(id)?.isDeleted) findings.revived.add(id);
  await newPhone.quit();
}
