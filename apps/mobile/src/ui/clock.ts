import { type LocalDate, MINUTE } from '@asthma-diary/core/time/dates';
import { momentAt, todayAt } from '@asthma-diary/core/time/moment';
import { AppState } from 'react-native';
import { create } from 'zustand';

const useClock = create(() => ({ now: Date.now() }));
let timer: ReturnType<typeof setTimeout> | undefined;

function tick(): void {
  const now = Date.now();
  useClock.setState({ now });
  clearTimeout(timer);
  timer = setTimeout(tick, MINUTE - (now % MINUTE));
}

tick();
// Timers sleep while the app is in the background.
AppState.addEventListener('change', tick);

/** Moves on at each full minute, and on returning to the app. For display; writes use `store.now()`. */
export const useNow = (): number => useClock((clock) => clock.now);

export const useToday = (): LocalDate => useClock((clock) => todayAt(clock.now));

/** Changes when the phone changes its time zone, or the clocks change. */
export const useZoneOffset = (): number => useClock((clock) => momentAt(clock.now).offset);
