import type { DiaryRecord } from '../records/registry';
import { momentOn } from '../time/moment';
import type { Story } from './story';

// It names no dose, so that nobody can take the sample for advice.
const PLANS = {
  en: {
    green: 'Take the controller morning and evening, as prescribed.',
    yellow: 'Use the reliever as prescribed, and measure again. Ring the practice if it lasts two days.',
    red: 'Use the reliever at once and sit upright. If it does not help, call an ambulance.',
    contacts: [{ name: 'Sample practice', phone: '020 7946 0000' }],
  },
  de: {
    green: 'Das Dauerspray morgens und abends nehmen, wie verordnet.',
    yellow: 'Bedarfsspray wie verordnet nehmen und erneut messen. Nach zwei Tagen die Praxis anrufen.',
    red: 'Sofort das Bedarfsspray nehmen und aufrecht sitzen. Hilft es nicht, den Notruf wählen.',
    contacts: [{ name: 'Beispielpraxis', phone: '030 23125000' }],
  },
};

/** The plan, and a visit with a steroid course at the height of each bad spell. Both numbers are reserved for fiction. */
export function samplePlan({ days, language, personId, newId }: Story): DiaryRecord[] {
  const attacks = days
    .filter(({ strain }) => strain > 0.99)
    .flatMap(({ date }): DiaryRecord[] => {
      const day = { kind: 'attack', personId, ...momentOn(date, '12:00'), precision: 'day' } as const;
      return [
        { ...day, id: newId(), type: 'urgentVisit' },
        { ...day, id: newId(), type: 'steroidCourse', days: 5 },
      ];
    });
  const since = momentOn(days[0]?.date ?? '', '00:00');
  return [
    { kind: 'actionPlan', id: newId(), personId, ...since, ...PLANS[language], replaces: [] },
    ...attacks,
  ];
}
