import { listEmergencyPlans } from '@asthma-diary/client/documents/documents';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileHeart from 'lucide-react-native/icons/file-heart';
import { Button } from '@/ui/Button';
import { useWording } from '@/ui/wording';
import { DIARY_QUERIES, useOpenDiary } from '../diary/diaries';
import { usePeople } from '../family/usePeople';

/** Works outside the diary's screens, so also after a sign-in has ended. Without a plan it shows nothing. */
export function StoredPlanButton() {
  const { t } = useWording();
  const diary = useOpenDiary();
  const personId = usePeople().open?.id;
  const { data: plans = [] } = useQuery({
    queryKey: [DIARY_QUERIES, 'storedPlans', personId],
    queryFn: () => (diary.status === 'open' && personId ? listEmergencyPlans(diary.store, personId) : []),
  });
  return plans.map(({ id, title }) => (
    <Button
      key={id}
      look="surface"
      icon={FileHeart}
      label={plans.length > 1 ? title : t('documents.openPlan')}
      onPress={() => router.navigate({ pathname: '/document', params: { id } })}
    />
  ));
}
