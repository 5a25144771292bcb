import { dismissDangers } from '@asthma-diary/client/diary/today';
import type { Danger } from '@asthma-diary/core/emergency/danger';
import { describeMoment } from '@asthma-diary/core/time/relativeDay';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { View } from 'react-native';
import { useAnnouncement } from '@/ui/announce';
import { Button, SideBySide } from '@/ui/Button';
import { useToday } from '@/ui/clock';
import { Notice } from '@/ui/Notice';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { StoredPlanButton } from '../documents/StoredPlanButton';

const REASONS_SHOWN = 3;

export function DangerCard({ dangers }: { dangers: Danger[] }) {
  const wording = useWording();
  const { t, format } = wording;
  const { store, personId } = useDiary();
  const today = useToday();
  const dismiss = useAction(() => dismissDangers(store, personId, dangers));
  useAnnouncement(t('emergency.card.title'));

  const reasons = dangers.slice(0, REASONS_SHOWN).map(({ entry, reason }) => {
    const measured =
      entry.kind === 'reading' || entry.kind === 'lowReading'
        ? { type: t(`readings.type.${entry.type}`), value: format.measurement(entry.type, entry.value) }
        : undefined;
    const mark =
      entry.kind === 'reading' && entry.source === 'simulated' ? ` · ${t('readings.source.simulated')}` : '';
    return `${t(`emergency.card.${reason}`, measured)} · ${describeMoment(entry, today, wording)}${mark}`;
  });

  return (
    <View role="alert">
      <Notice tone="red" icon={Siren} title={t('emergency.card.title')} body={reasons}>
        <StoredPlanButton />
        <SideBySide>
          <Button
            look="emergency"
            label={t('emergency.card.open')}
            onPress={() => router.navigate('/emergency')}
          />
          <Button look="destructive" label={t('emergency.card.dismiss')} onPress={dismiss.run} />
        </SideBySide>
      </Notice>
    </View>
  );
}
