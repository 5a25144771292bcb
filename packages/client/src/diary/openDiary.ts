/**
 * Which diary is open, and as whom. The no-account diary, the sample and each account have a database of
 * their own, so nothing can reach another's account. One that fails to open never looks empty.
 */

import { sampleDiary } from '@asthma-diary/core/sample/sampleDiary';
import type { SampleOptions } from '@asthma-diary/core/sample/story';
import { createStore } from 'zustand/vanilla';
import { type Auth, localAuth, type SignIn, serverAuth } from '../account/auth';
import type { Request } from '../api/request';
import { type FileQueue, startFileQueue } from '../files/fileQueue';
import type { FileServer } from '../files/fileServer';
import { addSampleFiles } from '../files/sampleFiles';
import type { SqlConnection } from '../store/database';
import { openStore, type Store, type Surroundings } from '../store/store';
import { type AutoSync, startAutoSync } from '../sync/autoSync';

export interface Databases {
  connect(name: string): Promise<SqlConnection>;
  /** Succeeds also if there is no such database. */
  erase(name: string): Promise<void>;
}

/** Keeps one secret text between starts. */
export interface Vault {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}

export interface Platform {
  databases: Databases;
  vault: Vault;
  request: Request;
  fileServer: FileServer;
  surroundings(): Surroundings;
  random(): number;
}

export type Owner = 'local' | 'sample' | SignIn;

export interface OpenedDiary {
  status: 'open';
  name: string;
  store: Store;
  auth: Auth;
  signIn?: SignIn;
  sync?: AutoSync;
  files?: FileQueue;
}

export type DiaryState =
  | { status: 'closed'; accountDeleted?: boolean }
  | { status: 'failed'; name: string; error: unknown }
  | OpenedDiary;

export const nameOf = (owner: Owner): string =>
  typeof owner === 'string' ? owner : `account-${owner.accountId}`;

export function createDiaries({ databases, vault, request, fileServer, surroundings, random }: Platform) {
  const state = createStore<DiaryState>(() => ({ status: 'closed' }));
  const remember = (owner: Owner | null) => vault.write(JSON.stringify(owner));
  const connect = async (owner: Owner) => openStore(await databases.connect(nameOf(owner)), surroundings());

  function opened(): OpenedDiary | undefined {
    const diary = state.getState();
    return diary.status === 'open' ? diary : undefined;
  }

  async function replace(next: DiaryState): Promise<void> {
    const previous = opened();
    previous?.sync?.stop();
    previous?.files?.stop();
    state.setState(next, true);
    if (previous?.store !== opened()?.store) await previous?.store.close();
  }

  /** Closes the diary. It is forgotten last, so that an erasure cut short is noticed at the next start. */
  async function leave({
    erase,
    accountDeleted,
  }: {
    erase: boolean;
    accountDeleted?: boolean;
  }): Promise<void> {
    const diary = state.getState();
    await replace({ status: 'closed', accountDeleted });
    if (erase && diary.status !== 'closed') await databases.erase(diary.name);
    await remember(null);
  }

  async function adopt(owner: Owner, store: Store): Promise<void> {
    await remember(owner);
    const signIn = typeof owner === 'string' ? undefined : owner;
    const auth = signIn ? serverAuth(signIn, request) : localAuth;
    auth.onChange(async (changed) => {
      // A late answer to a sign-in that has since been left must not touch the diary that is open now.
      if (opened()?.auth !== auth) return;
      if (changed.ended === 'accountDeleted') return leave({ erase: true, accountDeleted: true });
      await remember(changed);
      if (opened()?.auth === auth) state.setState({ signIn: changed });
    });
    const sync = signIn && startAutoSync(store, auth, random);
    await replace({
      status: 'open',
      name: nameOf(owner),
      store,
      auth,
      signIn,
      sync,
      files: sync && startFileQueue(store, auth, sync, fileServer),
    });
  }

  async function open(owner: Owner, fill?: (store: Store) => Promise<void>): Promise<void> {
    try {
      const store = await connect(owner);
      await fill?.(store);
      await adopt(owner, store);
    } catch (error) {
      await replace({ status: 'failed', name: nameOf(owner), error });
    }
  }

  return {
    state,
    opened,
    connect,
    adopt,
    leave,
    openLocal: () => open('local'),

    /** Made anew each time, so that it ends today. */
    async openSample(options: Omit<SampleOptions, 'now'>): Promise<void> {
      await databases.erase('sample');
      await open('sample', async (store) => {
        await store.save(sampleDiary({ ...options, now: store.now() }));
        await addSampleFiles(store, options.language);
      });
    },

    /** Opens what was open last. It needs no network. */
    async resume(): Promise<void> {
      const owner = JSON.parse((await vault.read()) ?? 'null') as Owner | null;
      if (owner) await open(owner);
    },
  };
}

export type Diaries = ReturnType<typeof createDiaries>;
