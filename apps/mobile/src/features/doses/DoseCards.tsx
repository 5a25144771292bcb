import { deleteEntry } from '@asthma-diary/client/diary/entries';
import { answerDose } from '@asthma-diary/client/doses/answerDose';
import { describeAmount } from '@asthma-diary/core/medicines/describe';
import { doseKeyOf, type Occurrence } from '@asthma-diary/core/medicines/occurrences';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { DAY, HOUR } from '@asthma-diary/core/time/dates';
import { describeDay } from '@asthma-diary/core/time/relativeDay';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { Button, SideBySide } from '@/ui/Button';
import { useNow, useToday } from '@/ui/clock';
import { useOwner } from '@/ui/owner';
import { Row, RowGroup } from '@/ui/Row';
import { space } from '@/ui/theme';
import { useAction, useUndoToast } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';

export interface ShownDose {
  medicine: DiaryRecord<'medicine'>;
  occurrence: Occurrence;
  takenAbroadAt?: number;
}

export const stateIcons = {
  upcoming: Clock,
  due: Clock,
  missed: CircleAlert,
  taken: CircleCheck,
  skipped: CircleMinus,
};

/** The form in which a dose gets its real time or amount. */
export const openDose = ({ dose, ...due }: Occurrence): void =>
  router.navigate({ pathname: '/dose', params: dose ? { id: dose.id } : { due: doseKeyOf(due) } });

export function useDoseWords(): (dose: ShownDose) => { title: string; state: string; spoken: string } {
  const wording = useWording();
  const { t, format } = wording;
  const [now, today] = [useNow(), useToday()];
  const owner = useOwner();
  return ({ medicine, occurrence: { date, time, state, amount, dose }, takenAbroadAt }) => {
    const when = `${date === today ? '' : `${describeDay(date, today, wording)}, `}${format.clockTime(time)}`;
    const title = `${medicine.name} · ${describeAmount(dose?.amount ?? amount, medicine.form, wording)}`;
    const lines = [t(`medicines.dose.state.${state}`, { when, at: dose ? format.time(dose) : '' })];
    if (takenAbroadAt && !dose)
      lines.push(t('medicines.dose.lastTaken', { hours: Math.round((now - takenAbroadAt) / HOUR) }));
    return { title, state: lines.join('\n'), spoken: [owner?.name, title, when].filter(Boolean).join(', ') };
  };
}

/** One action for a whole list: after a tap the next dose may slide under the finger, and must not be taken too. */
export function useAnswer() {
  const { t } = useWording();
  const { store } = useDiary();
  const offerUndo = useUndoToast();
  const wordsOf = useDoseWords();
  return useAction(async (shown: ShownDose, status: 'taken' | 'skipped' | 'undone') => {
    const { occurrence } = shown;
    if (status === 'undone') return occurrence.dose && deleteEntry(store, occurrence.dose);
    const dose = await answerDose(store, occurrence, status);
    if (dose)
      offerUndo(t(`medicines.dose.${status}For`, { dose: wordsOf(shown).title }), () =>
        deleteEntry(store, dose),
      );
  });
}

/** Doses in their present state, with Taken and Skipped, or Undo for 24 hours. */
export function DoseCards({ doses }: { doses: ShownDose[] }) {
  const { t } = useWording();
  const now = useNow();
  const wordsOf = useDoseWords();
  const answer = useAnswer();
  return (
    <RowGroup>
      {doses.map((shown) => {
        const { occurrence } = shown;
        const { title, state, spoken } = wordsOf(shown);
        const action = (status: 'taken' | 'skipped' | 'undone') => ({
          busy: answer.busy,
          onPress: () => answer.run(shown, status),
        });
        const undo = occurrence.dose && now - occurrence.dose.at < DAY && (
          <Button
            compact
            look="plain"
            label={t('common.undo')}
            spokenLabel={t('medicines.dose.undoFor', { dose: spoken })}
            {...action('undone')}
          />
        );
        return (
          <View key={doseKeyOf(occurrence)}>
            <Row
              icon={stateIcons[occurrence.state]}
              title={title}
              detail={state}
              trailing={undo}
              onPress={() => openDose(occurrence)}
            />
            {!occurrence.dose && (
              <View style={styles.answers}>
                <SideBySide narrowest={120}>
                  <Button
                    compact
                    look={occurrence.state === 'upcoming' ? 'tinted' : 'primary'}
                    label={t('medicines.dose.taken')}
                    spokenLabel={t('medicines.dose.takenFor', { dose: spoken })}
                    {...action('taken')}
                  />
                  <Button
                    compact
                    look="plain"
                    label={t('medicines.dose.skipped')}
                    spokenLabel={t('medicines.dose.skippedFor', { dose: spoken })}
                    {...action('skipped')}
                  />
                </SideBySide>
              </View>
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ answers: { paddingHorizontal: space.l, paddingBottom: space.m } });
