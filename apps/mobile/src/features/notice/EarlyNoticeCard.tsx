import { hideNotice } from '@asthma-diary/client/diary/today';
import { describeComparison } from '@asthma-diary/core/notice/describe';
import type { Comparison } from '@asthma-diary/core/notice/earlyNotice';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import { Button, SideBySide } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';

/** Facts and a way to the plan. It is never a notification, and it can be put away. */
export function EarlyNoticeCard({ facts }: { facts: Comparison[] }) {
  const wording = useWording();
  const { t } = wording;
  const { store, personId } = useDiary();
  const hide = useAction(() => hideNotice(store, personId));
  return (
    <Notice
      icon={Activity}
      title={t('notice.title')}
      body={facts.map((fact) => describeComparison(fact, wording))}
    >
      <SideBySide>
        <Button
          compact
          look="surface"
          label={t('notice.openPlan')}
          onPress={() => router.navigate('/plan')}
        />
        <Button compact look="plain" label={t('notice.hide')} onPress={hide.run} />
      </SideBySide>
    </Notice>
  );
}
