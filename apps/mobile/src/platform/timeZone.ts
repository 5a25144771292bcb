/** Hermes reads the time zone once (its issue 1751), so after a flight `Date` is right only in a new runtime. */
import { reloadAppAsync } from 'expo';
import { File, Paths } from 'expo-file-system';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/** Android tells of the tap that brought the app to the front only once it is there. */
const WAIT_FOR_TAP_MS = 1000;

const zone = () => getCalendars()[0].timeZone;
const startedIn = zone();
const carried = () => new File(Paths.cache, 'carried-over.json');

export const hasZoneChanged = (): boolean => zone() !== startedIn;

let reloading: ReturnType<typeof setTimeout> | undefined;

function reloadSoon(): void {
  clearTimeout(reloading);
  reloading = setTimeout(() => void reloadAppAsync('The time zone has changed'), WAIT_FOR_TAP_MS);
}

export function followTimeZone(): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && hasZoneChanged()) reloadSoon();
  });
}

/** For work that the reload would cut short. It is stored unencrypted. */
export function carryOverReload(work: unknown): void {
  carried().write(JSON.stringify(work));
  reloadSoon();
}

export function takeCarriedOver(): unknown {
  const file = carried();
  if (!file.exists) return undefined;
  const text = file.textSync();
  file.delete();
  return text ? JSON.parse(text) : undefined;
}
