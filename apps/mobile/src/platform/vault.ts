import type { Vault } from '@asthma-diary/client/diary/openDiary';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { keystoreOptions } from './keystore';

export const vault: Vault = {
  read: () => getItemAsync('open-diary', keystoreOptions),
  write: (text) => setItemAsync('open-diary', text, keystoreOptions),
};
