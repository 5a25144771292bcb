/**
 * Sends this device's files and fetches those that it must have, one at a time, after each sync. Entries
 * never wait for it, and a file that fails holds up no other. The server's list says what is sent.
 */
import { ApiError } from '@asthma-diary/core/api/errors';
import { filesApi } from '@asthma-diary/core/api/files';
import { type FileRecord, fileKinds } from '@asthma-diary/core/files/file';
import { createStore } from 'zustand/vanilla';
import type { Auth } from '../account/auth';
import type { Store } from '../store/store';
import type { AutoSync } from '../sync/autoSync';
import type { FileServer } from './fileServer';
import { putFile, readFile, setUploadState, type UploadState, uploadStates } from './localFiles';

/** Other documents are fetched when they are first opened. */
const isKeptOnEveryDevice = (record: FileRecord): boolean =>
  record.kind !== 'document' || record.category === 'emergencyPlan';

/** The pause after a file's failure doubles. Its first retry comes with the next sync. */
const PAUSE_MS = { second: 30_000, longest: 15 * 60_000 };

function verdictOn(error: unknown): UploadState {
  const code = error instanceof ApiError ? error.code : undefined;
  if (code === 'storageFull') return code;
  return code === 'unsupportedMediaType' || code === 'tooLarge' ? 'refused' : 'waiting';
}

export function startFileQueue(store: Store, auth: Auth, sync: AutoSync, server: FileServer) {
  /** The share that is done, of each file that is under way. */
  const progress = createStore<Record<string, number | undefined>>(() => ({}));
  const transfers = new Map<string, Promise<void>>();
  const failures = new Map<string, { count: number; retryAt: number }>();
  let hasCompared = false;
  let running: Promise<void> | undefined;
  let askedAgain = false;
  let stopped = false;

  /** Whoever asks for a file that is under way joins that transfer. */
  function transfer(id: string, work: (onShare: (share: number) => void) => Promise<void>): Promise<void> {
    const begin = () => {
      progress.setState({ [id]: 0 });
      return work((share) => progress.setState({ [id]: share })).finally(() => {
        transfers.delete(id);
        progress.setState({ [id]: undefined });
      });
    };
    const current = transfers.get(id) ?? begin();
    transfers.set(id, current);
    return current;
  }

  const download = (record: FileRecord) =>
    transfer(record.id, async (onShare) => {
      const bytes = await auth.withToken((accessToken) => server.download(record, { accessToken, onShare }));
      await store.transact((transaction) => putFile(transaction, record.id, bytes, 'sent'));
    });

  const upload = (record: FileRecord) =>
    transfer(record.id, async (onShare) => {
      const bytes = await readFile(store.query, record);
      if (!bytes) return;
      try {
        await auth.withToken((accessToken) => server.upload(record, bytes, { accessToken, onShare }));
        await setUploadState(store, [record.id], 'sent');
      } catch (error) {
        await setUploadState(store, [record.id], verdictOn(error));
        throw error;
      }
    });

  async function attempt(record: FileRecord, move: (record: FileRecord) => Promise<void>): Promise<void> {
    if (stopped) return;
    try {
      await move(record);
      failures.delete(record.id);
    } catch {
      const count = failures.get(record.id)?.count ?? 0;
      const pause = count && Math.min(PAUSE_MS.longest, PAUSE_MS.second * 2 ** (count - 1));
      failures.set(record.id, { count: count + 1, retryAt: store.now() + pause });
    }
  }

  async function pass(): Promise<void> {
    const records = (await Promise.all(fileKinds.map((kind) => store.list(kind)))).flat();
    const here = await uploadStates(store);
    const due = records.filter(({ id }) => (failures.get(id)?.retryAt ?? 0) <= store.now());
    const wanted = due.filter((record) => !here.has(record.id) && isKeptOnEveryDevice(record));
    const own = due.filter(({ id }) => here.has(id));
    // Once after each start the sent ones are compared too, in case the server has lost files alone.
    if (wanted.length === 0 && own.every(({ id }) => hasCompared && here.get(id) === 'sent')) return;

    const held = new Set((await auth.call(filesApi.list, undefined)).ids);
    hasCompared = true;
    const lost = [...here.keys()].filter((id) => here.get(id) === 'sent' && !held.has(id));
    await setUploadState(store, lost, 'waiting');
    await setUploadState(store, [...held], 'sent');

    for (const record of wanted) if (held.has(record.id)) await attempt(record, download);
    const unsent = own.filter(({ id }) => !held.has(id));
    unsent.sort((a, b) => Number(isKeptOnEveryDevice(b)) - Number(isKeptOnEveryDevice(a)));
    for (const record of unsent) await attempt(record, upload);
  }

  async function run(): Promise<void> {
    do {
      askedAgain = false;
      // Without the server's list nothing can move. The next sync brings another try.
      await pass().catch(() => {});
    } while (askedAgain && !stopped);
    running = undefined;
  }

  // The server takes a file only once it has the record, so a finished sync is what starts a pass.
  const unsubscribe = sync.status.subscribe(({ state, downloaded }) => {
    if (state !== 'synced' || downloaded !== undefined) return;
    askedAgain = true;
    running ??= run();
  });

  return {
    progress,
    download,
    /** Syncs, and tries every file at once, whatever its pause. Never rejects. */
    async sendNow(): Promise<void> {
      failures.clear();
      await sync.syncNow();
      await running;
    },
    stop(): void {
      stopped = true;
      unsubscribe();
    },
  };
}

export type FileQueue = ReturnType<typeof startFileQueue>;
