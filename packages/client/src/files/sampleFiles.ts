import { fileKinds } from '@asthma-diary/core/files/file';
import { sampleFiles } from '@asthma-diary/core/sample/documents';
import type { Language } from '@asthma-diary/core/wording/messages';
import type { Store } from '../store/store';
import { putFile } from './localFiles';

/** Gives the sample's records their files. */
export const addSampleFiles = (store: Store, language: Language): Promise<void> =>
  store.transact(async (transaction) => {
    const files = sampleFiles(language);
    for (const kind of fileKinds) {
      for (const { id, sha256 } of await transaction.list(kind)) {
        const bytes = files.get(sha256);
        if (bytes) await putFile(transaction, id, bytes);
      }
    }
  });
