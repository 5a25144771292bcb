/** Which diary is open. Each has a database of its own, and one that fails to open never looks empty. */
import { sampleDiary } from '@asthma-diary/core/sample/sampleDiary';
import type { SampleOptions } from '@asthma-diary/core/sample/story';
import { createStore } from 'zustand/vanilla';
import type { SqlConnection } from '../store/database';
import { openStore, type Store, type Surroundings } from '../store/store';

/** The port that each platform fills. */
export interface Databases {
  connect(name: string): Promise<SqlConnection>;
  /** Succeeds also if there is no such database. */
  erase(name: string): Promise<void>;
}

export type DiaryName = 'local' | 'sample';

export type OpenDiary =
  | { status: 'closed' }
  | { status: 'open'; name: DiaryName; store: Store }
  | { status: 'failed'; name: DiaryName; error: unknown };

export function createDiaries(databases: Databases, surroundings: () => Surroundings) {
  const state = createStore<OpenDiary>(() => ({ status: 'closed' }));

  async function close(): Promise<void> {
    const diary = state.getState();
    state.setState({ status: 'closed' }, true);
    if (diary.status === 'open') await diary.store.close();
  }

  async function open(name: DiaryName, fill?: (store: Store) => Promise<void>): Promise<void> {
    await close();
    try {
      const store = await openStore(await databases.connect(name), surroundings());
      await fill?.(store);
      state.setState({ status: 'open', name, store }, true);
    } catch (error) {
      state.setState({ status: 'failed', name, error }, true);
    }
  }

  async function erase(name: DiaryName): Promise<void> {
    await close();
    await databases.erase(name);
  }

  /** Made anew each time, so that it ends today. */
  async function openSample(options: Omit<SampleOptions, 'now'>): Promise<void> {
    await erase('sample');
    await open('sample', (store) => store.save(sampleDiary({ ...options, now: store.now() })));
  }

  return { state, open, openSample, close, erase };
}
