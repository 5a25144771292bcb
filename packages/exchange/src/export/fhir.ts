/** One person's diary as a FHIR R4 collection. It has LOINC and UCUM codes only, since SNOMED CT needs a licence. */
import type { Entry } from '@asthma-diary/core/history/entry';
import { describeMedicine } from '@asthma-diary/core/medicines/describe';
import { measures, type ReadingType } from '@asthma-diary/core/readings/measures';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { symptomScales } from '@asthma-diary/core/symptoms/symptoms';
import { dateOf, type Moment, momentAt } from '@asthma-diary/core/time/moment';
import type { Wording } from '@asthma-diary/core/wording/wording';
import type {
  Bundle,
  CodeableConcept,
  Device,
  MedicationStatement,
  Observation,
  ObservationComponent,
  Patient,
} from '@medplum/fhirtypes';
import { v5 } from 'uuid';
import { localTimeOf, offsetOf } from './isoTime';

export interface FhirContent {
  person: DiaryRecord<'person'>;
  entries: Entry[];
  bests: DiaryRecord<'personalBest'>[];
  medicines: DiaryRecord<'medicine'>[];
  now: number;
  isSample?: boolean;
}

const LOINC: Record<ReadingType, string[]> = {
  pef: ['19935-6'],
  fev1: ['20150-9'],
  weight: ['29463-7'],
  spo2: ['2708-6', '59408-5'],
};
const FEV1_BY_RELIEVER = { before: '20157-4', after: '20155-8' };
const PERSONAL_BEST = '83368-1';
const HEIGHT = '8302-2';

const TERMINOLOGY = 'http://terminology.hl7.org/CodeSystem';
const VITAL_SIGNS = [{ coding: [{ system: `${TERMINOLOGY}/observation-category`, code: 'vital-signs' }] }];
const TEST_DATA = { security: [{ system: `${TERMINOLOGY}/v3-ActReason`, code: 'HTEST' }] };

const loinc = (codes: string[], text: string): CodeableConcept => ({
  coding: codes.map((code) => ({ system: 'http://loinc.org', code })),
  text,
});
const ucum = (value: number, unit: string) => ({
  value,
  unit,
  system: 'http://unitsofmeasure.org',
  code: unit,
});
const urn = (id: string) => `urn:uuid:${id}`;
const timeOf = (moment: Moment) =>
  moment.precision ? dateOf(moment) : localTimeOf(moment) + offsetOf(moment);

/** FHIR allows neither an empty list nor an empty text. */
const unlessEmpty = <T>(list: T[]) => (list.length > 0 ? list : undefined);
const notesOf = (...texts: (string | false | undefined)[]) =>
  unlessEmpty(texts.flatMap((text) => (typeof text === 'string' && text.trim() ? { text } : [])));

type Resource = (Patient | Device | Observation | MedicationStatement) & { id: string };

export function fhirBundle(content: FhirContent, { t }: Wording): Bundle {
  const { person, entries, bests, medicines, now, isSample } = content;
  const subject = { reference: urn(person.id), display: person.name };
  const devices = new Map<string, Resource>();

  const observation = (id: string, moment: Moment, code: CodeableConcept): Observation & Resource => ({
    resourceType: 'Observation',
    id,
    status: 'final',
    code,
    subject,
    performer: [subject],
    effectiveDateTime: timeOf(moment),
  });

  const partOfDay = ({ precision }: Moment) =>
    precision && precision !== 'day' && t(`common.precision.${precision}`);

  function deviceFor(type: ReadingType) {
    const id = v5(`device ${type}`, person.id);
    devices.set(id, {
      resourceType: 'Device',
      id,
      type: { text: t(`readings.type.${type}`) },
      patient: subject,
    });
    return { reference: urn(id) };
  }

  function measured(entry: DiaryRecord<'reading' | 'lowReading'>): Resource {
    const { id, type, value, note } = entry;
    const { reliever, source } = entry.kind === 'reading' ? entry : { reliever: undefined, source: 'manual' };
    const codes = type === 'fev1' && reliever ? [FEV1_BY_RELIEVER[reliever]] : LOINC[type];
    const isSimulated = source === 'simulated';
    return {
      ...observation(id, entry, loinc(codes, t(`readings.type.${type}`))),
      meta: isSimulated ? TEST_DATA : undefined,
      category: type === 'weight' || type === 'spo2' ? VITAL_SIGNS : undefined,
      valueQuantity: ucum(value, measures[type].unit),
      device: source === 'device' ? deviceFor(type) : undefined,
      note: notesOf(
        isSimulated && t('exchange.simulated'),
        partOfDay(entry),
        reliever && t(`readings.reliever.${reliever}`),
        note,
      ),
    };
  }

  function answered(entry: DiaryRecord<'symptoms'>): Resource {
    const scales = symptomScales.map((scale) => ({
      code: { text: `${t(`symptoms.scale.${scale}`)} (0–3)` },
      valueInteger: entry[scale],
    }));
    const flags = (['activityLimited', 'tooBreathless'] as const).map((flag) => ({
      code: { text: t(`exchange.role.${flag}`) },
      valueBoolean: entry[flag],
    }));
    const triggers = (entry.triggers ?? []).map((trigger) => ({
      code: { text: t('exchange.role.triggers') },
      valueString: t(`symptoms.trigger.${trigger}`),
    }));
    const components: ObservationComponent[] = [...scales, ...flags, ...triggers];
    return {
      ...observation(entry.id, entry, { text: t('symptoms.title') }),
      component: unlessEmpty(
        components.filter(
          (each) => (each.valueInteger ?? each.valueBoolean ?? each.valueString) !== undefined,
        ),
      ),
      note: notesOf(partOfDay(entry), entry.note),
    };
  }

  function taken(dose: DiaryRecord<'dose'>): Resource {
    const medicine = medicines.find(({ id }) => id === dose.medicineId);
    const text = t(`medicines.amount.${medicine?.form ?? 'inhaler'}`, {
      count: dose.amount,
      amount: dose.amount,
    });
    return {
      resourceType: 'MedicationStatement',
      id: dose.id,
      status: dose.status === 'taken' ? 'completed' : 'not-taken',
      medicationCodeableConcept: { text: medicine ? describeMedicine(medicine) : t('exchange.role.puffs') },
      subject,
      effectiveDateTime: timeOf(dose),
      dosage: [
        {
          text,
          asNeededBoolean: dose.purpose !== 'scheduled',
          doseAndRate: [{ doseQuantity: { value: dose.amount } }],
        },
      ],
      note: notesOf(partOfDay(dose), dose.note),
    };
  }

  function resourceOf(entry: Entry): Resource | [] {
    if (entry.kind === 'reading' || entry.kind === 'lowReading') return measured(entry);
    if (entry.kind === 'symptoms') return answered(entry);
    if (entry.kind === 'dose') return taken(entry);
    if (entry.kind !== 'attack') return [];
    return {
      ...observation(entry.id, entry, { text: t(`attacks.type.${entry.type}`) }),
      ...(entry.days ? { valueQuantity: ucum(entry.days, 'd') } : { valueBoolean: true }),
      note: notesOf(entry.note),
    };
  }

  const resources: Resource[] = [
    {
      resourceType: 'Patient',
      id: person.id,
      name: person.name ? [{ text: person.name }] : undefined,
      birthDate: person.birthDate,
    },
    ...bests.map((best) => ({
      ...observation(best.id, best, loinc([PERSONAL_BEST], t('readings.personalBest'))),
      valueQuantity: ucum(best.value, measures.pef.unit),
    })),
    ...entries.flatMap(resourceOf),
    ...devices.values(),
  ];
  if (person.heightCm) {
    // The profile holds a height without a date, so it is given as stated on the day of the export.
    const today: Moment = { ...momentAt(now), precision: 'day' };
    resources.push({
      ...observation(v5('height', person.id), today, loinc([HEIGHT], t('exchange.statedHeight'))),
      category: VITAL_SIGNS,
      valueQuantity: ucum(person.heightCm, 'cm'),
    });
  }
  return {
    resourceType: 'Bundle',
    meta: isSample ? TEST_DATA : undefined,
    type: 'collection',
    timestamp: timeOf(momentAt(now)),
    entry: resources.map((resource) => ({ fullUrl: urn(resource.id), resource })),
  };
}
