import type { FileRecord } from '@asthma-diary/core/files/file';
import type { FileQueue } from '../files/fileQueue';
import { readFile } from '../files/localFiles';
import { selectEnvelopes } from '../store/envelopes';
import type { Store } from '../store/store';

/** Every record of every person, whatever its kind. A file that is only on the server is fetched first. */
export const backupContent = async (store: Store, files?: FileQueue) => ({
  madeAt: store.now(),
  records: await selectEnvelopes(store.query, 'body IS NOT NULL ORDER BY rowid', []),
  async readFile(file: Pick<FileRecord, 'id' | 'sizeBytes'>) {
    const here = await readFile(store.query, file);
    if (here) return here;
    // Offline, the backup is still made, and says what it lacks.
    await files?.download(file as FileRecord).catch(() => {});
    return readFile(store.query, file);
  },
});
