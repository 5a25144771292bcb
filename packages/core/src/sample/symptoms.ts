import { USUAL_RELIEVER_PUFFS } from '../doses/dose';
import type { DiaryRecord } from '../records/registry';
import { NO_SYMPTOMS, type Severity } from '../symptoms/symptoms';
import type { Story, StoryDay } from './story';

const NOTES = {
  en: { bad: 'Had to stop twice on the stairs.', sport: 'Tight chest after the evening run.' },
  de: { bad: 'Musste auf der Treppe zweimal stehen bleiben.', sport: 'Enge in der Brust nach dem Laufen.' },
};

function symptomsOn(day: StoryDay, story: Story): DiaryRecord<'symptoms'> {
  const { strain, trigger } = day;
  const entry = {
    kind: 'symptoms' as const,
    id: story.newId(),
    personId: story.personId,
    ...story.around(day.date, '20:30'),
    ...NO_SYMPTOMS,
  };
  const notes = NOTES[story.language];
  if (!trigger) {
    return story.chance(0.06)
      ? { ...entry, wheeze: 1, triggers: ['exercise'], note: story.chance(0.2) ? notes.sport : undefined }
      : entry;
  }
  const severity = (weight: number) =>
    Math.max(0, Math.min(3, Math.round(strain * weight + story.noise(0.35)))) as Severity;
  return {
    ...entry,
    cough: severity(3.2),
    wheeze: severity(2.6),
    breathless: severity(2.4),
    nightWaking: severity(1.9),
    activityLimited: strain > 0.5,
    triggers: [trigger],
    note: strain > 0.6 && story.chance(0.3) ? notes.bad : undefined,
  };
}

export const sampleSymptoms = (story: Story): DiaryRecord[] =>
  story.days
    .filter((day) => day.recorded && (day.trigger || story.chance(0.85)))
    .map((day) => symptomsOn(day, story));

const RELIEVER_TIMES = ['17:40', '05:10', '12:20', '22:30'];

export const sampleRelief = (story: Story, medicineId: string): DiaryRecord<'dose'>[] =>
  story.days
    .filter((day) => day.recorded)
    .flatMap((day) =>
      RELIEVER_TIMES.slice(0, Math.round(day.strain * 3.6) + Number(story.chance(0.08))).map((time) => ({
        kind: 'dose',
        id: story.newId(),
        personId: story.personId,
        ...story.around(day.date, time),
        medicineId,
        purpose: 'relief',
        status: 'taken',
        amount: USUAL_RELIEVER_PUFFS,
      })),
    );
