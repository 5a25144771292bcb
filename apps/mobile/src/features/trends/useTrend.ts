import { loadEntryContext } from '@asthma-diary/client/diary/entries';
import { loadAttacks } from '@asthma-diary/client/figures/loadFigures';
import { loadKeptDays } from '@asthma-diary/client/pollen/keptDays';
import type { Attack } from '@asthma-diary/core/attacks/attack';
import { isSymptomOrRelief } from '@asthma-diary/core/chart/symptomPanels';
import type { EntryContext } from '@asthma-diary/core/history/describe';
import type { Entry } from '@asthma-diary/core/history/entry';
import type { KeptDay } from '@asthma-diary/core/pollen/keptDay';
import type { ReadingType } from '@asthma-diary/core/readings/measures';
import type { DateRange } from '@asthma-diary/core/time/dates';
import { wallTimeOf } from '@asthma-diary/core/time/moment';
import { useDiaryQuery } from '../diary/useDiary';

export type Subject = ReadingType | 'symptoms';

export interface Trend {
  subject: Subject;
  range: DateRange;
  /** Oldest first. */
  entries: Entry[];
  context: EntryContext;
  pollen: KeptDay[];
  attacks: Attack[];
}

export const useTrend = (subject: Subject, range: DateRange) =>
  useDiaryQuery(['trend', subject, range], async ({ store, personId }): Promise<Trend> => {
    const days = { personId, range };
    const entries =
      subject === 'symptoms'
        ? [
            ...(await store.list('symptoms', days)),
            ...(await store.list('dose', { ...days, where: { purpose: 'relief' } })),
          ]
            .filter(isSymptomOrRelief)
            .sort((a, b) => wallTimeOf(a) - wallTimeOf(b))
        : await store.list('reading', { ...days, where: { type: subject } });
    return {
      subject,
      range,
      entries,
      context: await loadEntryContext(store, personId),
      pollen: await loadKeptDays(store, personId, range),
      attacks: await loadAttacks(store, personId, range),
    };
  });
