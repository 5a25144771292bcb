import type { Vault } from '@asthma-diary/client/diary/openDiary';

/** A browser has no keystore. The page's content security policy keeps foreign scripts from this. */
export const vault: Vault = {
  read: async () => localStorage.getItem('open-diary'),
  write: async (text) => localStorage.setItem('open-diary', text),
};
