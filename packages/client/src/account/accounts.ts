/** Entering and leaving an account. Each step leaves the device with a whole diary, wherever it is cut short. */

import { accountsApi, CONSENT_VERSION, type Session } from '@asthma-diary/core/api/accounts';
import { type Diaries, nameOf, type OpenedDiary, type Platform } from '../diary/openDiary';
import { countUnsentFiles } from '../files/localFiles';
import { syncFully } from '../sync/exchange';
import { countOutbox } from '../sync/outbox';
import { moveDiary } from './moveDiary';

export interface Credentials {
  email: string;
  password: string;
  device: string;
}

export interface SignInDialogue {
  /** Asked when both this device's diary and the account's have been begun. */
  askToJoin(): Promise<boolean>;
  onDownload?(share: number): void;
}

/** Such a diary has no copy on the server, so it may move into an account. */
export const isOnlyOnDevice = (diary: OpenedDiary): boolean =>
  diary.name === 'local' || diary.signIn?.ended === 'accountUnknown';

/** How long signing out waits for unsent entries to go. */
const LAST_SYNC_MS = 3000;

export function createAccounts(diaries: Diaries, { request, databases }: Platform) {
  /** No sign-in leads back to an unknown account's diary, so it becomes the one without an account. */
  async function keepWithoutAccount({ store }: OpenedDiary): Promise<void> {
    const local = await diaries.connect('local');
    try {
      await moveDiary(store, local, local.newId());
    } finally {
      await local.close();
    }
  }

  async function enter(session: Session, dialogue?: SignInDialogue): Promise<void> {
    const previous = diaries.opened();
    if (previous?.name === nameOf(session)) return diaries.adopt(session, previous.store);

    const store = await diaries.connect(session);
    const hasBegun = async (diary: typeof store) => (await diary.list('person')).length > 0;
    let moved: OpenedDiary | undefined;
    try {
      // A new account is empty. Any other is downloaded first, to know whether there is anything to join.
      if (dialogue)
        await syncFully(
          store,
          (endpoint, body) => request(endpoint, body, session.tokens.accessToken),
          dialogue.onDownload,
        );
      if (previous && isOnlyOnDevice(previous) && (await hasBegun(previous.store))) {
        if (!(await hasBegun(store)) || (await dialogue?.askToJoin())) moved = previous;
        else if (previous.signIn) await keepWithoutAccount(previous);
      }
      // An account's first person has the account's id, so that two devices never begin two.
      if (moved) await moveDiary(moved.store, store, session.accountId);
    } catch (error) {
      await store.close();
      throw error;
    }
    await diaries.adopt(session, store);
    if (moved) await databases.erase(moved.name);
  }

  return {
    signUp: async (credentials: Credentials) =>
      enter(await request(accountsApi.signUp, { ...credentials, consentVersion: CONSENT_VERSION })),

    signIn: async (credentials: Credentials, dialogue: SignInDialogue) =>
      enter(await request(accountsApi.signIn, credentials), dialogue),

    /** `confirm` is told what is unsent. The diary leaves the device only if the server has all of it. */
    async signOut(diary: OpenedDiary, confirm: (unsent: number) => Promise<boolean>): Promise<void> {
      const notOnServer = async () => {
        const { unsent, refused } = await countOutbox(diary.store);
        return unsent + refused + (await countUnsentFiles(diary.store));
      };
      await Promise.race([diary.files?.sendNow(), new Promise((waited) => setTimeout(waited, LAST_SYNC_MS))]);
      if (!(await confirm(await notOnServer()))) return;
      await diaries.leave({ erase: !diary.auth.signIn()?.ended && (await notOnServer()) === 0 });
      // Offline, the server's half of the sign-in stays until it expires or is ended from another device.
      diary.auth.call(accountsApi.signOut, undefined).catch(() => {});
    },

    async deleteAccount(diary: OpenedDiary, password: string): Promise<void> {
      await diary.auth.call(accountsApi.deleteAccount, { password });
      await diaries.leave({ erase: true, accountDeleted: true });
    },
  };
}
