/** Turns what a device measured into readings, all in one transaction. */
import { type DatedValue, fingerprintOf, SAME_WEIGHING } from '@asthma-diary/core/readings/deviceValues';
import type { Reading } from '@asthma-diary/core/readings/reading';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { type Blow, bestTrace, bestValues } from '@asthma-diary/core/spirometry/blows';
import { curveOf } from '@asthma-diary/core/spirometry/curve';
import { addDays } from '@asthma-diary/core/time/dates';
import { dateOf, type Moment } from '@asthma-diary/core/time/moment';
import { least } from 'd3-array';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';

type StoredReading = DiaryRecord<'reading'>;
export type Origin = Pick<Reading, 'source' | 'deviceName' | 'note'>;

/** Peak flow and FEV1 share one instant, and the curve belongs to the first of them. */
export async function saveBlows(
  store: Store,
  blows: Blow[],
  shared: Origin & Moment & Pick<StoredReading, 'personId' | 'reliever'>,
): Promise<StoredReading[]> {
  const readings = bestValues(blows).map(
    (best): StoredReading => ({ kind: 'reading', id: store.newId(), ...shared, ...best }),
  );
  const [owner] = readings;
  const trace = bestTrace(blows);
  const curves: DiaryRecord<'curve'>[] =
    owner && trace
      ? [
          {
            kind: 'curve',
            id: store.newId(),
            personId: owner.personId,
            readingId: owner.id,
            ...curveOf(trace),
          },
        ]
      : [];
  await store.save([...readings, ...curves]);
  return readings;
}

const SEEN = { note: 'seenDeviceValues', kept: 500 };

/** Values that were saved or turned down, so that a device's replay brings none back, even a deleted one. */
export const loadSeenValues = async (reader: Reader): Promise<string[]> =>
  (await reader.note<string[]>(SEEN.note)) ?? [];

async function sameWeighing(
  reader: Reader,
  personId: string,
  moment: Moment,
): Promise<StoredReading | undefined> {
  const range = { from: addDays(dateOf(moment), -1), to: addDays(dateOf(moment), 1) };
  const weights = await reader.list('reading', { personId, range, where: { type: 'weight' } });
  const distance = ({ at }: Moment) => Math.abs(at - moment.at);
  return least(
    weights.filter((weight) => !weight.precision && distance(weight) <= SAME_WEIGHING),
    distance,
  );
}

/** A value without a person was someone else's. */
export const saveValues = (
  store: Store,
  values: (DatedValue & { personId?: string })[],
  origin: Origin,
): Promise<StoredReading[]> =>
  store.transact(async (transaction) => {
    const saved = new Map<string, StoredReading>();
    for (const { type, value, moment, personId } of values) {
      if (!personId) continue;
      const earlier = type === 'weight' ? await sameWeighing(transaction, personId, moment) : undefined;
      const id = earlier?.id ?? store.newId();
      const note = origin.note ?? earlier?.note;
      const reading: StoredReading = {
        kind: 'reading',
        id,
        personId,
        type,
        value,
        ...moment,
        ...origin,
        note,
      };
      await transaction.save([reading]);
      saved.set(id, reading);
    }
    const seen = [
      ...(await loadSeenValues(transaction)),
      ...values.flatMap((value) => fingerprintOf(value) ?? []),
    ];
    await transaction.setNote(SEEN.note, seen.slice(-SEEN.kept));
    return [...saved.values()];
  });

export const loadLastWeight = async (reader: Reader, personId: string): Promise<number | undefined> =>
  (await reader.list('reading', { personId, where: { type: 'weight' }, newest: 1 }))[0]?.value;
