import { loadZones } from '@asthma-diary/client/diary/entries';
import { loadPlans } from '@asthma-diary/client/plan/plans';
import type { Store } from '@asthma-diary/client/store/store';
import { zoneScaleAt } from '@asthma-diary/core/readings/zones';
import { useQuery } from '@tanstack/react-query';
import { Footnote } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useWording } from '@/ui/wording';
import { DIARY_QUERIES, useOpenDiary } from '../diary/diaries';
import { usePeople } from '../family/usePeople';
import { PlanCards } from './PlanCards';

const loadOwnPlan = async (store: Store, personId: string) => ({
  plans: await loadPlans(store, personId),
  scale: zoneScaleAt(await loadZones(store, personId), store.now()),
});

/** Heads the emergency screen, also while the sign-in has expired. The sample's made-up plan never does. */
export function EmergencyPlan() {
  const { t } = useWording();
  const diary = useOpenDiary();
  const store = diary.status === 'open' && diary.name !== 'sample' ? diary.store : undefined;
  const personId = usePeople().open?.id;
  const { data } = useQuery({
    queryKey: [DIARY_QUERIES, 'emergency-plan', Boolean(store), personId],
    queryFn: () => (store && personId ? loadOwnPlan(store, personId) : null),
  });
  const plan = data?.plans[0];
  if (!plan) return <Text strong>{t('emergency.followPlan')}</Text>;
  return (
    <>
      <Text strong>{t('plan.yours')}</Text>
      {data.plans.length > 1 && <Footnote>{t('plan.conflict.title')}</Footnote>}
      <PlanCards
        plan={plan}
        zones={(['red', 'yellow'] as const).filter((zone) => plan[zone])}
        scale={data.scale}
      />
      <Text strong>{t('plan.generalSteps')}</Text>
    </>
  );
}
