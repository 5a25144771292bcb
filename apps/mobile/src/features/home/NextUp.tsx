import { loadMedicines } from '@asthma-diary/client/medicines/loadMedicines';
import { loadOpenMeasurements } from '@asthma-diary/client/reminders/loadPlan';
import { together } from '@asthma-diary/client/store/batch';
import { doseKeyOf, isAnswered, MISSED_AFTER } from '@asthma-diary/core/medicines/occurrences';
import type { MedicineStatus } from '@asthma-diary/core/medicines/status';
import type { OpenMeasurement } from '@asthma-diary/core/reminders/measurements';
import { addDays } from '@asthma-diary/core/time/dates';
import { momentAt } from '@asthma-diary/core/time/moment';
import { describeMoment } from '@asthma-diary/core/time/relativeDay';
import { router } from 'expo-router';
import GitCompare from 'lucide-react-native/icons/git-compare';
import { memo, type ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { useNow, useToday } from '@/ui/clock';
import { Loaded } from '@/ui/Loaded';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { useOwner } from '@/ui/owner';
import { Row, RowGroup } from '@/ui/Row';
import { useWording } from '@/ui/wording';
import { useDiary, useDiaryQuery } from '../diary/useDiary';
import { useAnswer, useDoseWords } from '../doses/DoseCards';
import { openPerson } from '../family/usePeople';
import { openMedicine } from '../medicines/useMedicines';
import { ObstacleBanner } from '../reminders/ObstacleBanner';
import { StockWarning } from '../stock/StockSection';

/** Shown once today has nothing left. */
const LATER_SHOWN = 2;

interface Line {
  at: number;
  later: boolean;
  row: ReactElement;
}

/** A row may be about someone else, whose diary then opens first. */
function useInOwnDiary() {
  const { personId } = useDiary();
  return (open: () => void) => () => {
    openPerson(personId);
    open();
  };
}

function useMeasurementLines(open: OpenMeasurement[]): Line[] {
  const wording = useWording();
  const { t, format } = wording;
  const [now, today] = [useNow(), useToday()];
  const inOwnDiary = useInOwnDiary();
  return open
    .filter(({ at }) => at > now - MISSED_AFTER)
    .map(({ reminder: { id, readingType, time }, date, at }) => {
      const when = date === today ? format.clockTime(time) : describeMoment(momentAt(at), today, wording);
      const row = (
        <Row
          key={id + date}
          title={t(`reminders.measure.${readingType}`)}
          detail={at <= now ? t('reminders.dueSince', { time: when }) : when}
          onPress={inOwnDiary(() => router.navigate(`/reading?type=${readingType}`))}
        />
      );
      return { at, later: date > today, row };
    });
}

function useDoseLines(medicines: MedicineStatus[]): Line[] {
  const { t } = useWording();
  const wordsOf = useDoseWords();
  const answer = useAnswer();
  const inOwnDiary = useInOwnDiary();
  return medicines.flatMap((status) =>
    [...status.doses.filter((dose) => !isAnswered(dose)), ...(status.next ? [status.next] : [])].map(
      (occurrence) => {
        const shown = { ...status, occurrence };
        const { title, state, spoken } = wordsOf(shown);
        const later = occurrence === status.next;
        // Tomorrow's dose has no button here: one slip of the thumb would record it a day early.
        const taken = !later && (
          <Button
            compact
            look={occurrence.state === 'upcoming' ? 'tinted' : 'primary'}
            label={t('medicines.dose.taken')}
            spokenLabel={t('medicines.dose.takenFor', { dose: spoken })}
            busy={answer.busy}
            onPress={() => answer.run(shown, 'taken')}
          />
        );
        return {
          at: occurrence.dueAt,
          later,
          row: (
            <Row
              key={doseKeyOf(occurrence)}
              title={title}
              detail={state}
              trailing={taken}
              onPress={inOwnDiary(() => openMedicine(status.medicine.id))}
            />
          ),
        };
      },
    ),
  );
}

interface Due {
  medicines: MedicineStatus[];
  measurements: OpenMeasurement[];
}

/** Read together, so that no row arrives late and moves a Taken button under the thumb. */
export function useDue() {
  const today = useToday();
  return useDiaryQuery(
    ['next-up', useNow()],
    ({ store, personId }): Promise<Due> =>
      together({
        medicines: loadMedicines(store, personId),
        measurements: loadOpenMeasurements(store, personId, today, addDays(today, 7)),
      }),
  );
}

function useLines({ medicines, measurements }: Due) {
  const lines = [...useDoseLines(medicines), ...useMeasurementLines(measurements)].sort(
    (a, b) => a.at - b.at,
  );
  return { lines, todays: lines.filter(({ later }) => !later) };
}

export function DueForOther() {
  const { t } = useWording();
  const name = useOwner()?.name ?? '';
  const { todays } = useLines(useDue().data ?? { medicines: [], measurements: [] });
  if (todays.length === 0) return null;
  return (
    <Section title={t('family.dueFor', { name })}>
      <RowGroup>{todays.map(({ row }) => row)}</RowGroup>
    </Section>
  );
}

function Lines(due: Due) {
  const { t } = useWording();
  const { lines, todays } = useLines(due);
  if (lines.length === 0) return null;
  return (
    <Section
      title={t('medicines.nextUp')}
      action={
        <Button
          compact
          look="plain"
          label={t('reminders.title')}
          onPress={() => router.navigate('/reminders')}
        />
      }
    >
      <RowGroup>{(todays.length > 0 ? todays : lines.slice(0, LATER_SHOWN)).map(({ row }) => row)}</RowGroup>
      <ObstacleBanner />
    </Section>
  );
}

/** Home's part about medicines and reminders: what needs attention, then what is due. */
export const NextUp = memo(function NextUp() {
  const { t } = useWording();
  const query = useDue();
  return (
    <Loaded query={query}>
      {({ medicines, measurements }) => (
        <>
          {medicines
            .filter(({ rivals }) => rivals.length > 0)
            .map(({ medicine: { id, name } }) => (
              <Notice
                key={id}
                icon={GitCompare}
                title={name}
                body={t('medicines.rival.title')}
                action={
                  <Button
                    compact
                    look="plain"
                    label={t('account.sync.show')}
                    onPress={() => openMedicine(id)}
                  />
                }
              />
            ))}
          {medicines.map(
            (status) => !status.archived && <StockWarning key={status.medicine.id} status={status} />,
          )}
          <Lines medicines={medicines} measurements={measurements} />
        </>
      )}
    </Loaded>
  );
});
