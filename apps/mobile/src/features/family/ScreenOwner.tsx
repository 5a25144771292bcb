import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useDiary } from '../diary/useDiary';
import { AsPerson } from './AsPerson';
import { PersonSwitcher } from './PersonSwitcher';
import { openPerson } from './usePeople';

/** Routes that concern the account or the device, and so everyone. */
const EVERYONES = /^(account|backup|devices|disclaimer|family|premium)\b/;

const switcher = <PersonSwitcher />;

/** Stays with the person for whom it was opened. Coming back to it opens their diary again. */
function Pinned({ children }: { children: ReactNode }) {
  const [id] = useState(useDiary().personId);
  useFocusEffect(useCallback(() => openPerson(id), [id]));
  return <AsPerson id={id}>{children}</AsPerson>;
}

/** The tabs follow the open person. No other screen changes hands while it is open. */
export function ScreenOwner({ route, children }: { route: string; children: ReactNode }) {
  const { personId } = useDiary();
  if (EVERYONES.test(route)) return children;
  if (route !== '(tabs)') return <Pinned>{children}</Pinned>;
  return (
    <AsPerson id={personId} switcher={switcher}>
      {children}
    </AsPerson>
  );
}
