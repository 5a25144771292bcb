/** Five medicines: a controller, a reliever, two tablets and an injection, with their doses and packs. */
import { sum } from 'd3-array';
import type { Medicine } from '../medicines/medicine';
import { doseIdOf } from '../medicines/occurrences';
import { type Regimen, slotsOn } from '../medicines/schedule';
import type { DiaryRecord } from '../records/registry';
import { medicineReminderId } from '../reminders/reminder';
import { momentOn } from '../time/moment';
import type { Story } from './story';
import { sampleRelief } from './symptoms';

interface Prescription {
  medicine: Medicine;
  regimen: Omit<Regimen, 'slots'> & { times: string[]; amount: number };
  packUnits: number;
  /** What is left today, so that the sample always shows one warning. */
  leftToday: number;
}

function prescriptions({ language, days }: Story): Prescription[] {
  const de = language === 'de';
  return [
    {
      medicine: {
        name: de ? 'Budesonid/Formoterol' : 'Budesonide/formoterol',
        strength: de ? '160/4,5 µg' : '160/4.5 µg',
        form: 'inhaler',
      },
      regimen: { times: ['07:30', '20:00'], amount: 2 },
      packUnits: 120,
      leftToday: 38,
    },
    {
      medicine: { name: 'Salbutamol', strength: '100 µg', form: 'inhaler' },
      regimen: { times: [], amount: 2, asNeeded: 2, reliever: true },
      packUnits: 200,
      leftToday: 126,
    },
    {
      medicine: { name: 'Montelukast', strength: '10 mg', form: 'tablet' },
      regimen: { times: ['21:30'], amount: 1 },
      packUnits: 100,
      leftToday: 61,
    },
    {
      medicine: { name: de ? 'Cetirizin' : 'Cetirizine', strength: '10 mg', form: 'tablet' },
      regimen: { times: ['07:30'], amount: 1 },
      packUnits: 100,
      leftToday: 44,
    },
    {
      medicine: { name: 'Mepolizumab', strength: '100 mg', form: 'injection' },
      regimen: {
        times: ['18:00'],
        amount: 1,
        everyDays: 28,
        start: days[(days.length + 10) % 28]?.date ?? days[0]?.date,
      },
      packUnits: 3,
      leftToday: 2,
    },
  ];
}

function scheduledDoses(story: Story, medicineId: string, regimen: Regimen): DiaryRecord<'dose'>[] {
  return story.days.flatMap(({ date, recorded, daysAgo }) =>
    slotsOn(regimen, date).flatMap(({ id: slotId, time, amount }) => {
      if (!regimen.everyDays && (!recorded || (daysAgo > 1 && story.chance(0.04)))) return [];
      const status = !regimen.everyDays && story.chance(0.015) ? 'skipped' : 'taken';
      const id = doseIdOf({ medicineId, date, slotId });
      return {
        kind: 'dose',
        id,
        personId: story.personId,
        ...story.around(date, time),
        medicineId,
        purpose: 'scheduled',
        status,
        amount,
        dueDate: date,
        dueTime: time,
        slotId,
      };
    }),
  );
}

/** A new pack whenever the last is used up. The first is part used, so that today's count comes out right. */
function packsFor(
  story: Story,
  { packUnits, leftToday }: Prescription,
  medicineId: string,
  doses: DiaryRecord<'dose'>[],
  firstDate: string,
) {
  const taken = doses
    .filter(({ status, at }) => status === 'taken' && at <= story.now)
    .sort((a, b) => a.at - b.at);
  const pack = (at: number, offset: number, units: number): DiaryRecord<'stockChange'> => ({
    kind: 'stockChange',
    id: story.newId(),
    personId: story.personId,
    at,
    offset,
    medicineId,
    change: 'pack',
    units,
  });
  let left = (sum(taken, ({ amount }) => amount) + leftToday) % packUnits || packUnits;
  const first = momentOn(firstDate, '00:00');
  const packs = [pack(first.at, first.offset, left)];
  for (const { at, offset, amount } of taken) {
    if (left < amount) {
      packs.push(pack(at - 1, offset, packUnits));
      left += packUnits;
    }
    left -= amount;
  }
  return packs;
}

export function sampleMedicines(story: Story): DiaryRecord[] {
  const { personId, newId } = story;
  const firstDate = story.days[0]?.date ?? '';
  const since = momentOn(firstDate, '00:00');
  const records = prescriptions(story).flatMap((prescription): DiaryRecord[] => {
    const medicineId = newId();
    const { times, amount, ...rest } = prescription.regimen;
    const regimen = { ...rest, slots: times.map((time) => ({ id: newId(), time, amount })) };
    const doses = regimen.reliever
      ? sampleRelief(story, medicineId)
      : scheduledDoses(story, medicineId, regimen);
    return [
      { kind: 'medicine', id: medicineId, personId, ...prescription.medicine },
      { kind: 'schedule', id: newId(), personId, medicineId, ...since, ...regimen, replaces: [] },
      { kind: 'medicineReminder', id: medicineReminderId(medicineId), personId, medicineId, enabled: true },
      ...packsFor(story, prescription, medicineId, doses, firstDate),
      ...doses,
    ];
  });
  const evening: DiaryRecord = {
    kind: 'measureReminder',
    id: newId(),
    personId,
    readingType: 'pef',
    time: '19:30',
    days: [1, 2, 3, 4, 5, 6, 7],
    enabled: true,
    since: since.at,
  };
  return [...records, evening];
}
