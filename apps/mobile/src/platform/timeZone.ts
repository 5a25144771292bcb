import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/** Hermes reads the time zone once (its issue 1751), so after a flight `Date` is right only in a new runtime. */
export function followTimeZone(): void {
  const startedIn = getCalendars()[0].timeZone;
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && getCalendars()[0].timeZone !== startedIn)
      void reloadAppAsync('The time zone has changed');
  });
}
