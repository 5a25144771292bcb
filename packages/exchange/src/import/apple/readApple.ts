import type { ImportedEntry } from '@asthma-diary/core/imports/importedEntry';
import { isChildOn } from '@asthma-diary/core/people/person';
import { isFuture } from '@asthma-diary/core/time/moment';
import type { Pieces } from '../../bytes/source';
import type { Attributes } from '../../bytes/xml';
import { createCollector, entryOf } from '../entries';
import { type Fault, type ImportContext, isFault, type Outcome } from '../outcome';
import { momentOfWritten, readDate } from '../times';
import { type Quantity, rangeFault, readValue, unitNamed } from '../values';
import { scanRecords, TYPE_PREFIX } from './scan';

const quantities: Record<string, Quantity> = {
  PeakExpiratoryFlowRate: 'pef',
  ForcedExpiratoryVolume1: 'fev1',
  BodyMass: 'weight',
  OxygenSaturation: 'spo2',
  InhalerUsage: 'puffs',
};

function readRecord(
  quantity: Quantity,
  { startDate, unit: unitName, value: text }: Attributes,
  { now, person }: ImportContext,
): ImportedEntry | Fault {
  if (startDate === undefined || text === undefined) return { reason: 'unreadable', text: '' };
  const written = readDate(startDate);
  const date = written?.meanings.ymd;
  if (!date) return { reason: 'badDate', text: startDate };
  const moment = momentOfWritten(date, written.time);
  if (isFuture(moment, now)) return { reason: 'future', text: startDate };
  const unit = unitNamed(quantity, unitName ?? '');
  if (!unit) return { reason: 'unknownUnit', text: unitName ?? '' };
  const value = readValue(quantity, text, unit);
  if (isFault(value)) return value;
  return rangeFault(quantity, value, text, isChildOn(person, date)) ?? entryOf(quantity, value, moment);
}

export async function readApple(pieces: Pieces, context: ImportContext): Promise<Outcome> {
  const collector = createCollector();
  const isComplete = await scanRecords(pieces, Object.keys(quantities), (type, attributes) => {
    const quantity = quantities[type];
    // BodyMassIndex begins like BodyMass.
    if (!quantity || (attributes.type && attributes.type !== TYPE_PREFIX + type)) return;
    const place = { label: attributes.startDate ?? type };
    const read = readRecord(quantity, attributes, context);
    if (isFault(read)) collector.skip({ ...read, place });
    else collector.add(read, place);
  });
  if (!isComplete) collector.skip({ reason: 'cutOff', text: '', place: { label: 'Apple Health' } });
  return collector.outcome();
}
