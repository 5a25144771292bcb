/** Puts an entry into words, the same for the history, the Trends table and the PDF. */
import { describeAmount } from '../medicines/describe';
import type { Reading } from '../readings/reading';
import { rateReading, type ZoneHistory, type ZoneRating } from '../readings/zones';
import type { DiaryRecord } from '../records/registry';
import {
  isSymptomFree,
  type Severity,
  type SymptomScale,
  type Symptoms,
  symptomScales,
} from '../symptoms/symptoms';
import { dateOf } from '../time/moment';
import type { Wording } from '../wording/wording';
import type { Entry } from './entry';

/** What a description needs besides the entry. */
export interface EntryContext {
  zones: ZoneHistory;
  medicines: DiaryRecord<'medicine'>[];
}

export interface EntryDescription {
  /** What was recorded: "Peak flow". */
  title: string;
  /** "420 L/min". Symptoms have none. */
  value?: string;
  rating?: ZoneRating;
  source?: string;
  details: string[];
}

export const describeRating = ({ zone, percent }: ZoneRating, { t, format }: Wording): string =>
  `${t(`readings.zone.${zone}`)} · ${format.percent(percent)}`;

export const describePuffs = (count: number, wording: Wording): string =>
  describeAmount(count, 'inhaler', wording);

export const describeSeverity = (scale: SymptomScale, severity: Severity, { t }: Wording): string =>
  t(`symptoms.${scale === 'nightWaking' ? 'waking' : 'severity'}.${severity}`);

function readingDetails(reading: Reading, { t, format }: Wording): string[] {
  const blows = reading.blows?.map((blow) => format.value(reading.type, blow)).join(' / ');
  return [
    ...(reading.reliever ? [t(`readings.reliever.${reading.reliever}`)] : []),
    ...(blows ? [t('readings.blows', { values: blows })] : []),
  ];
}

function symptomDetails(entry: Symptoms, wording: Wording): string[] {
  const { t } = wording;
  const details = entry.tooBreathless ? [t('symptoms.tooBreathless')] : [];
  if (!isSymptomFree(entry)) {
    // Beside a symptom, the answers "none" are noise; alone, they are all that the entry says.
    const hasSymptom = symptomScales.some((scale) => entry[scale]);
    for (const scale of symptomScales) {
      const severity = entry[scale];
      if (severity === undefined || (severity === 0 && hasSymptom)) continue;
      details.push(
        `${t(`symptoms.scale.${scale}`)}: ${describeSeverity(scale, severity, wording).toLowerCase()}`,
      );
    }
    if (entry.activityLimited) details.push(t('symptoms.activityLimited'));
    else if (entry.activityLimited === false && !hasSymptom) details.push(t('symptoms.activityNotLimited'));
  }
  if (entry.triggers?.length) {
    const names = entry.triggers.map((trigger) => t(`symptoms.trigger.${trigger}`));
    details.push(`${t('symptoms.triggers')}: ${names.join(', ')}`);
  }
  return details;
}

function doseDetails(dose: DiaryRecord<'dose'>, { t, format }: Wording): string[] {
  const { purpose, dueDate, dueTime, medicineId } = dose;
  if (purpose !== 'scheduled')
    return medicineId || purpose !== 'relief' ? [t(`medicines.dose.purpose.${purpose}`)] : [];
  if (!dueDate || !dueTime) return [];
  const day = dueDate === dateOf(dose) ? '' : `${format.date(dueDate, 'weekday')}, `;
  return [t('medicines.dose.dueFor', { when: day + format.clockTime(dueTime) })];
}

function describeMedicineEntry(
  entry: DiaryRecord<'dose' | 'stockChange'>,
  { medicines }: EntryContext,
  wording: Wording,
): EntryDescription {
  const { t } = wording;
  const { name: title = t('symptoms.reliever'), form = 'inhaler' } =
    medicines.find(({ id }) => id === entry.medicineId) ?? {};
  if (entry.kind === 'stockChange') {
    const value = entry.change === 'nextPack' ? undefined : describeAmount(entry.units, form, wording);
    return { title, value, details: [t(`stock.change.${entry.change}`)] };
  }
  const value =
    entry.status === 'skipped' ? t('medicines.dose.skipped') : describeAmount(entry.amount, form, wording);
  return { title, value, details: doseDetails(entry, wording) };
}

export function describeEntry(entry: Entry, context: EntryContext, wording: Wording): EntryDescription {
  const { t, format } = wording;
  switch (entry.kind) {
    case 'reading':
      return {
        title: t(`readings.type.${entry.type}`),
        value: format.measurement(entry.type, entry.value),
        rating: rateReading(entry, context.zones),
        source: t(`readings.source.${entry.source}`),
        details: readingDetails(entry, wording),
      };
    case 'lowReading':
      return {
        title: t(`readings.type.${entry.type}`),
        value: format.measurement(entry.type, entry.value),
        details: [t('readings.belowRange')],
      };
    case 'symptoms':
      return {
        title: t(isSymptomFree(entry) ? 'symptoms.none' : 'symptoms.title'),
        details: symptomDetails(entry, wording),
      };
    case 'attack':
      return {
        title: t(`attacks.type.${entry.type}`),
        value: entry.days ? t('attacks.days', { count: entry.days }) : undefined,
        details: [],
      };
    case 'dose':
    case 'stockChange':
      return describeMedicineEntry(entry, context, wording);
  }
}
