import { loadEntryContext } from '@asthma-diary/client/diary/entries';
import { loadHistory } from '@asthma-diary/client/medicines/loadMedicines';
import { isShown } from '@asthma-diary/core/history/entry';
import { doseKeyOf, type Occurrence, occurrences } from '@asthma-diary/core/medicines/occurrences';
import { intervalOf } from '@asthma-diary/core/medicines/schedule';
import type { MedicineStatus } from '@asthma-diary/core/medicines/status';
import { addDays, type DateRange, lastDays } from '@asthma-diary/core/time/dates';
import { describeDay, describeMoment } from '@asthma-diary/core/time/relativeDay';
import { useState } from 'react';
import { Button, SideBySide } from '@/ui/Button';
import { useToday } from '@/ui/clock';
import { Loaded } from '@/ui/Loaded';
import { Footnote, Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { useWording } from '@/ui/wording';
import { type Diary, useDiaryQuery } from '../diary/useDiary';
import { EntryRow } from '../history/EntryRow';
import { openDose, stateIcons } from './DoseCards';

/** Scheduled doses in their state, and every recorded one, also if the schedule no longer has its time. */
async function loadLog({ store, personId }: Diary, medicineId: string, range: DateRange, today: string) {
  const history = await loadHistory(store, medicineId, range);
  const all = occurrences(history, range, store.now());
  const recorded = (await store.list('dose', { parentId: medicineId, range })).filter(
    ({ dueDate }) => !dueDate,
  );
  const unscheduled = [
    ...history.doses.filter(({ id }) => !all.some(({ dose }) => dose?.id === id)),
    ...recorded,
  ].filter(isShown);
  const lines = [
    ...all
      .filter(({ date }) => date < today)
      .map((occurrence) => ({ at: occurrence.dueAt, occurrence, entry: undefined })),
    ...unscheduled.map((entry) => ({ at: entry.at, occurrence: undefined, entry })),
  ];
  return { lines: lines.sort((a, b) => b.at - a.at), context: await loadEntryContext(store, personId) };
}

export function DoseLog({ status: { medicine, regimen, doses } }: { status: MedicineStatus }) {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const [page, setPage] = useState(0);
  const days = regimen.slots.length > 0 ? Math.round(7 * intervalOf(regimen)) : 28;
  const range = lastDays(days, addDays(today, -page * days));
  const query = useDiaryQuery(['dose-log', medicine.id, range, today], (diary) =>
    loadLog(diary, medicine.id, range, today),
  );

  function outcomeOf({ state, dose }: Occurrence): string | undefined {
    if (state === 'taken' && dose) return `${t('medicines.dose.taken')} ${format.time(dose)}`;
    return state === 'skipped' || state === 'missed' ? t(`medicines.dose.${state}`) : undefined;
  }

  return (
    <Section title={t('medicines.log')}>
      <Footnote>{format.range(range)}</Footnote>
      <Loaded query={query}>
        {({ lines, context }) => (
          <RowGroup>
            {lines.length === 0 && (
              <Row
                color="muted"
                title={t(page === 0 && doses.length > 0 ? 'medicines.logOnlyToday' : 'medicines.logEmpty')}
              />
            )}
            {lines.map(({ occurrence, entry }) =>
              occurrence ? (
                <Row
                  key={doseKeyOf(occurrence)}
                  icon={stateIcons[occurrence.state]}
                  title={`${describeDay(occurrence.date, today, wording)}, ${format.clockTime(occurrence.time)}`}
                  value={outcomeOf(occurrence)}
                  onPress={() => openDose(occurrence)}
                />
              ) : (
                <EntryRow
                  key={entry.id}
                  entry={entry}
                  context={context}
                  when={describeMoment(entry, today, wording)}
                />
              ),
            )}
          </RowGroup>
        )}
      </Loaded>
      <SideBySide>
        <Button compact look="plain" label={t('medicines.earlier')} onPress={() => setPage(page + 1)} />
        {page > 0 && (
          <Button compact look="plain" label={t('medicines.later')} onPress={() => setPage(page - 1)} />
        )}
      </SideBySide>
    </Section>
  );
}
