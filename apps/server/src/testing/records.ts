import { randomUUID } from 'node:crypto';
import { syncApi } from '@asthma-diary/core/api/sync';
import { bodyOf } from '@asthma-diary/core/records/envelope';
import { nextVersion } from '@asthma-diary/core/records/version';
import { sampleDiary } from '@asthma-diary/core/sample/sampleDiary';

const INSTALLATION = randomUUID();
const PERSON = randomUUID();
export const versionAt = (time: number) => nextVersion(time, INSTALLATION);

export const reading = (body = {}, envelope = {}) => ({
  kind: 'reading',
  id: randomUUID(),
  personId: PERSON,
  version: versionAt(1000),
  body: { type: 'pef', value: 420, source: 'manual', at: 1_800_000_000_000, offset: 60, ...body },
  ...envelope,
});

export const sampleEnvelopes = (days: number) =>
  sampleDiary({ now: Date.UTC(2027, 0, 6), days, language: 'de' }).map((record) => ({
    kind: record.kind,
    id: record.id,
    personId: record.personId,
    version: versionAt(1000),
    body: JSON.parse(JSON.stringify(bodyOf(record))),
  }));

export const sync = (user, records = [], cursor = null) =>
  user.call(syncApi, { protocol: 1, cursor, records });

export async function pullAll(user, from = null) {
  const records = [];
  let cursor = from;
  do {
    const page = await sync(user, [], cursor);
    records.push(...page.records);
    cursor = page.cursor;
  } while (cursor.position < cursor.commit);
  return records;
}
