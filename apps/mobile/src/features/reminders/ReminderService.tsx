import { pathOf, respond } from '@asthma-diary/client/reminders/respond';
import type { NotificationResponse } from '@asthma-diary/core/reminders/notification';
import { momentAt } from '@asthma-diary/core/time/moment';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { notifications } from '@/platform/notifications';
import { useToday, useZoneOffset } from '@/ui/clock';
import { showToast } from '@/ui/toast';
import { useWriteFailure } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useOpenDiary, useStartUp } from '../diary/diaries';
import { useDiary } from '../diary/useDiary';
import { openPerson } from '../family/usePeople';
import { usePreferences } from '../shell/preferences';
import { keepReminders } from './reminders';

/** Plans anew when the diary, the language, the day or the time zone changes. An expired sign-in keeps its reminders. */
export function ReminderService() {
  const wording = useWording();
  const nameMedicines = usePreferences((preferences) => Boolean(preferences.nameMedicines));
  const diary = useOpenDiary();
  // A diary that failed to open still has its reminders, and they stay as they are.
  const isKnown = useStartUp() === 'started' && diary.status !== 'failed';
  const store = diary.status === 'open' && diary.name !== 'sample' ? diary.store : undefined;
  const dayAndZone = `${useToday()} ${useZoneOffset()}`;
  useEffect(
    () => (isKnown && dayAndZone ? keepReminders(store, { wording, nameMedicines }) : undefined),
    [isKnown, store, wording, nameMedicines, dayAndZone],
  );
  return null;
}

/** Mounted with the diary's screens, so that the tap that started the app has somewhere to go. */
export function ReminderResponses() {
  const { t, format } = useWording();
  const { store, personId } = useDiary();
  const showFailure = useWriteFailure();
  const onResponse = useEffectEvent(async (response: NotificationResponse) => {
    const snoozedUntil = await respond(store, response).catch(showFailure);
    if (snoozedUntil)
      return showToast({ message: t('reminders.snoozed', { time: format.time(momentAt(snoozedUntil)) }) });
    const { personId: whose = personId } = response.target;
    // Someone who has been removed since: the form would open for another.
    if (!(await store.get('person', whose))) return;
    openPerson(whose);
    // A screen that is open already belongs to the person before.
    (whose === personId ? router.navigate : router.push)(pathOf(response.target));
  });
  useEffect(() => notifications.onResponse(onResponse), []);
  return null;
}
