/** Keeps pollen, its record in the diary and its alerts up to date while a diary is open. */
import type { OpenedDiary } from '@asthma-diary/client/diary/openDiary';
import { planLocalAlerts } from '@asthma-diary/client/pollen/localAlerts';
import { refreshOutlook } from '@asthma-diary/client/pollen/outlook';
import { registerForPush } from '@asthma-diary/client/pollen/push';
import { alertedAllergens } from '@asthma-diary/core/pollen/alerts';
import { MINUTE } from '@asthma-diary/core/time/dates';
import type { Language } from '@asthma-diary/core/wording/messages';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { create } from 'zustand';
import { pushToken } from '@/platform/pushToken';
import { onConnectionChange } from '@/platform/server';
import { useNow } from '@/ui/clock';
import { useWording } from '@/ui/wording';
import { diaries } from '../diary/diaries';
import { useDiary } from '../diary/useDiary';
import { useReminderState } from '../reminders/reminders';

export const usePollenState = create(() => ({ unreachable: false, connections: 0 }));

onConnectionChange(() => usePollenState.setState(({ connections }) => ({ connections: connections + 1 })));

async function update({ store, auth, name }: OpenedDiary, language: Language, force: boolean): Promise<void> {
  let unreachable = false;
  for (const { id, pollenPlace } of await store.list('person'))
    if (pollenPlace && !(await refreshOutlook(store, auth, id, pollenPlace, force))) unreachable = true;
  usePollenState.setState({ unreachable });
  if (name === 'sample') return;

  const people = await store.list('person');
  const isWanted = people.some((person) => alertedAllergens(person).length > 0);
  const isPushed = await registerForPush(store, auth, async () => ({
    token: isWanted ? await pushToken() : null,
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    language,
  }));
  for (const person of people) await planLocalAlerts(store, person, isPushed);
}

let last = Promise.resolve();

/** One at a time. A diary that closes meanwhile fails it, and a failed one is simply made again later. */
export function updatePollen(language: Language, force = false): Promise<void> {
  last = last
    .then(() => {
      const diary = diaries.opened();
      return diary && update(diary, language, force);
    })
    .catch(() => {});
  return last;
}

export function PollenService() {
  const { language } = useWording();
  const { pollenPlace, allergens, pollenAlerts } = useDiary().person;
  const occasion = JSON.stringify([
    pollenPlace,
    allergens,
    pollenAlerts,
    Math.floor(useNow() / (15 * MINUTE)),
    usePollenState((state) => state.connections),
    useReminderState((state) => state.obstacle),
  ]);
  useEffect(() => void (occasion && updatePollen(language)), [occasion, language]);
  return null;
}
