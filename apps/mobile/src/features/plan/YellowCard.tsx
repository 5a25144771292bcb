import type { Today } from '@asthma-diary/client/diary/today';
import { remindToMeasureAgain } from '@asthma-diary/client/reminders/measureAgain';
import { momentAt } from '@asthma-diary/core/time/moment';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button, SideBySide } from '@/ui/Button';
import { Column, Inline } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { askOnceForNotifications } from '../reminders/reminders';

/** The person picks what their plan says. */
const WAITS_IN_MINUTES = [20, 60, 240];

export function YellowCard({ yellow: { steps, remindingAt } }: { yellow: NonNullable<Today['yellow']> }) {
  const { t, format } = useWording();
  const { store, personId } = useDiary();
  const remind = useAction(async (minutes: number) => {
    await remindToMeasureAgain(store, personId, minutes);
    void askOnceForNotifications();
  });
  return (
    <Notice
      tone="yellow"
      icon={TriangleAlert}
      title={t(steps ? 'plan.yellow.title' : 'plan.yellow.noPlanTitle')}
      body={steps ?? t('plan.yellow.noPlanBody')}
    >
      <Column gap="s">
        <Text variant="secondary" strong>
          {remindingAt
            ? t('plan.yellow.reminding', { time: format.time(momentAt(remindingAt)) })
            : t('plan.yellow.remind')}
        </Text>
        {!remindingAt && (
          <SideBySide narrowest={80}>
            {WAITS_IN_MINUTES.map((minutes) => (
              <Button
                key={minutes}
                compact
                look="surface"
                label={
                  minutes < 60
                    ? t('plan.yellow.inMinutes', { count: minutes })
                    : t('plan.yellow.inHours', { count: minutes / 60 })
                }
                onPress={() => remind.run(minutes)}
              />
            ))}
          </SideBySide>
        )}
        {!steps && (
          <Inline>
            <Button
              compact
              look="surface"
              label={t('plan.add')}
              onPress={() => router.navigate('/plan/edit')}
            />
          </Inline>
        )}
      </Column>
    </Notice>
  );
}
