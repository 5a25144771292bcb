import BellOff from 'lucide-react-native/icons/bell-off';
import { Platform } from 'react-native';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { removeObstacle, useReminderState } from './reminders';

const ACTIONS = {
  unasked: 'reminders.allow',
  denied: 'reminders.openSettings',
  inexact: 'reminders.openSettings',
  failed: 'common.tryAgain',
} as const;

/** Says why reminders cannot fire, and leads to the setting. On Home only if there are any. */
export function ObstacleBanner({ always }: { always?: boolean }) {
  const { t } = useWording();
  const { isSample } = useDiary();
  const { obstacle, anyWanted } = useReminderState();
  const mend = useAction(removeObstacle);
  if (!obstacle || isSample || !(always || anyWanted)) return null;
  const inBrowser = Platform.OS === 'web' && (obstacle === 'unasked' || obstacle === 'denied');
  return (
    <Notice
      tone="quiet"
      icon={BellOff}
      title={t(`reminders.obstacle.${obstacle}.title`)}
      body={t(inBrowser ? `reminders.webObstacle.${obstacle}` : `reminders.obstacle.${obstacle}.body`)}
    >
      {/* A page cannot open the browser's settings. */}
      {!(inBrowser && obstacle === 'denied') && (
        <Button compact look="surface" label={t(ACTIONS[obstacle])} onPress={mend.run} />
      )}
    </Notice>
  );
}
