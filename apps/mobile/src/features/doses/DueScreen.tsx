/** Where a dose's reminder leads: the dose as it stands now, which may be "taken". */
import { findOccurrence } from '@asthma-diary/client/doses/answerDose';
import { doseRefsIn } from '@asthma-diary/core/reminders/notification';
import { useLocalSearchParams } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useNow } from '@/ui/clock';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { useWording } from '@/ui/wording';
import { useDiaryQuery } from '../diary/useDiary';
import { DoseCards, type ShownDose } from './DoseCards';

export function DueScreen() {
  const { t } = useWording();
  const refs = doseRefsIn(useLocalSearchParams<{ doses?: string }>().doses);
  const query = useDiaryQuery(['due', refs, useNow()], async ({ store, personId }) => {
    const doses: ShownDose[] = [];
    for (const ref of refs) {
      const [medicine, occurrence] = [
        await store.get('medicine', ref.medicineId),
        await findOccurrence(store, ref, store.now()),
      ];
      if (medicine?.personId === personId && occurrence) doses.push({ medicine, occurrence });
    }
    return doses;
  });
  return (
    <Screen title={t('reminders.doses.title')}>
      <Loaded query={query}>
        {(doses) =>
          doses.length > 0 ? (
            <DoseCards doses={doses} />
          ) : (
            <EmptyState icon={CircleSlash} title={t('reminders.doses.gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
