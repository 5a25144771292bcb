import { loadBestToReview } from '@asthma-diary/client/people/people';
import { dateOf } from '@asthma-diary/core/time/moment';
import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import { Button, SideBySide } from '@/ui/Button';
import { useToday } from '@/ui/clock';
import { Notice } from '@/ui/Notice';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary, useDiaryQuery } from '../diary/useDiary';

export function ReviewBestCard() {
  const { t, format } = useWording();
  const { store, person } = useDiary();
  const best = useDiaryQuery(['best-to-review', person, useToday()], () =>
    loadBestToReview(store, person),
  ).data;
  const keep = useAction(() => store.save([{ ...person, bestReviewedAt: store.now() }]));
  if (!best) return null;
  const facts = { value: format.measurement('pef', best.value), date: format.date(dateOf(best)) };
  return (
    <Notice icon={Ruler} title={t('family.review.title')} body={t('family.review.body', facts)}>
      <SideBySide narrowest={120}>
        <Button
          compact
          look="surface"
          label={t('family.review.open')}
          onPress={() => router.navigate('/personal-best')}
        />
        <Button compact look="plain" label={t('family.review.keep')} onPress={keep.run} />
      </SideBySide>
    </Notice>
  );
}
