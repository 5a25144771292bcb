/** Syncs after each save and now and then, one run at a time, and backs off while that fails. */
import { ApiError } from '@asthma-diary/core/api/errors';
import { createStore } from 'zustand/vanilla';
import type { Auth } from '../account/auth';
import { Unreachable } from '../api/request';
import type { Store } from '../store/store';
import { CURSOR_NOTE, syncFully } from './exchange';
import { countOutbox, type OutboxCounts } from './outbox';

export interface SyncStatus extends OutboxCounts {
  /** How the last run ended. */
  state: 'syncing' | 'synced' | 'offline' | 'failed' | 'outdated';
  /** The share that is done, during a download of several pages. */
  downloaded?: number;
}

const DELAY_MS = { afterSave: 300, whileOpen: 30_000, firstRetry: 2000, longestRetry: 300_000 };

function stateAfter(error: unknown): SyncStatus['state'] {
  if (error instanceof Unreachable) return 'offline';
  return error instanceof ApiError && error.code === 'unsupportedProtocol' ? 'outdated' : 'failed';
}

export function startAutoSync(store: Store, auth: Auth, random: () => number) {
  const status = createStore<SyncStatus>(() => ({ state: 'syncing', unsent: 0, refused: 0 }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;
  let askedAgain = false;
  let failures = 0;
  let stopped = false;

  function schedule(delay: number): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(syncNow, delay);
  }

  /** How it went, and how long to wait before the next. */
  async function attempt(): Promise<{ state: SyncStatus['state']; delay: number }> {
    try {
      await syncFully(store, auth.call, (downloaded) => status.setState({ downloaded }));
      failures = 0;
      return { state: 'synced', delay: DELAY_MS.whileOpen };
    } catch (error) {
      // The spread keeps all devices from returning at once after an outage.
      const backoff =
        Math.min(DELAY_MS.longestRetry, DELAY_MS.firstRetry * 2 ** failures++) * (0.5 + random() / 2);
      const delay = Math.max(backoff, error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0);
      return { state: stateAfter(error), delay };
    }
  }

  async function run(): Promise<void> {
    clearTimeout(timer);
    askedAgain = false;
    const { state, delay } = await attempt();
    const counts = await countOutbox(store).catch(() => ({}));
    const goesOn = !stopped && !auth.signIn()?.ended;
    // Also after a failure: the network may have come back since that request left.
    if (askedAgain && goesOn) return run();
    running = undefined;
    status.setState({ ...counts, state, downloaded: undefined });
    if (goesOn) schedule(delay);
  }

  /** Never rejects: the status tells how it went. */
  function syncNow(): Promise<void> {
    askedAgain = true;
    if (!stopped) running ??= run();
    return running ?? Promise.resolve();
  }

  const unsubscribe = store.subscribe((changed) => {
    // A pulled page always moves the cursor, and a save never does.
    if (!changed.has(CURSOR_NOTE) && !auth.signIn()?.ended) schedule(DELAY_MS.afterSave);
  });
  void syncNow();

  return {
    status,
    syncNow,
    stop(): void {
      stopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}

export type AutoSync = ReturnType<typeof startAutoSync>;
