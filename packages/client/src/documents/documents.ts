import type { DocumentCategory } from '@asthma-diary/core/documents/document';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { momentAt } from '@asthma-diary/core/time/moment';
import { putFile, type UploadState, uploadStates } from '../files/localFiles';
import type { PreparedFile } from '../files/prepareFile';
import type { Store } from '../store/store';

export interface DocumentLabel {
  title: string;
  category: DocumentCategory;
}

/** Needs no network. Returns the document's id. */
export async function addDocument(
  store: Store,
  personId: string,
  label: DocumentLabel,
  { bytes, facts }: PreparedFile,
): Promise<string> {
  const id = store.newId();
  await store.transact(async (transaction) => {
    await transaction.save([
      { kind: 'document', id, personId, ...momentAt(store.now()), ...label, ...facts },
    ]);
    await putFile(transaction, id, bytes);
  });
  return id;
}

export interface ListedDocument {
  document: DiaryRecord<'document'>;
  /** Undefined while the file is not on this device. */
  upload?: UploadState;
}

/** Newest first. */
export async function listDocuments(store: Store, personId?: string): Promise<ListedDocument[]> {
  const here = await uploadStates(store);
  const documents = await store.list('document', { personId });
  return documents.reverse().map((document) => ({ document, upload: here.get(document.id) }));
}

/** Newest first, but one that opens offline comes before one that has yet to arrive. */
export async function listEmergencyPlans(store: Store, personId: string): Promise<DiaryRecord<'document'>[]> {
  const plans = (await listDocuments(store, personId)).filter(
    ({ document }) => document.category === 'emergencyPlan',
  );
  return [...plans.filter(({ upload }) => upload), ...plans.filter(({ upload }) => !upload)].map(
    ({ document }) => document,
  );
}
