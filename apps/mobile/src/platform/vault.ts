import type { Vault } from '@asthma-diary/client/diary/openDiary';
import { File, Paths } from 'expo-file-system';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { keystoreOptions } from './keystore';

const ITEM = 'open-diary';

/** iOS keeps the keychain when the app is deleted. This file goes with the app, and with its diaries. */
const ownMark = () => new File(Paths.document, 'vault-in-use');

export const vault: Vault = {
  async read() {
    if (ownMark().exists) return getItemAsync(ITEM, keystoreOptions);
    await deleteItemAsync(ITEM, keystoreOptions);
    return null;
  },

  async write(text) {
    await setItemAsync(ITEM, text, keystoreOptions);
    if (!ownMark().exists) ownMark().create();
  },
};
