import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { momentAt } from '@asthma-diary/core/time/moment';
import { putFile, uploadStates } from '../files/localFiles';
import type { PreparedFile, Redrawing } from '../files/prepareFile';
import type { Store } from '../store/store';

/** Sharp across a phone's screen, and small enough to keep on every device. */
export const MEDICINE_PHOTO: Redrawing = { mime: 'image/jpeg', longestSide: 1200 };

/** Replaces the medicine's photo, or without a file removes it. */
export const setPhoto = (
  store: Store,
  { id: medicineId, personId }: DiaryRecord<'medicine'>,
  file?: PreparedFile,
): Promise<void> =>
  store.transact(async (transaction) => {
    const earlier = await transaction.list('medicinePhoto', { parentId: medicineId });
    await transaction.remove(earlier.map(({ id }) => id));
    if (!file) return;
    const id = store.newId();
    await transaction.save([
      { kind: 'medicinePhoto', id, personId, medicineId, ...momentAt(store.now()), ...file.facts },
    ]);
    await putFile(transaction, id, file.bytes);
  });

/** By medicine, those whose file is on this device. */
export async function loadPhotos(
  store: Store,
  personId: string,
): Promise<Map<string, DiaryRecord<'medicinePhoto'>>> {
  const here = await uploadStates(store);
  const photos = await store.list('medicinePhoto', { personId });
  return new Map(photos.filter(({ id }) => here.has(id)).map((photo) => [photo.medicineId, photo]));
}
