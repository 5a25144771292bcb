import { deleteEntry } from '@asthma-diary/client/diary/entries';
import { type AsNeededDose, asNeededDose, loadRelievers } from '@asthma-diary/client/doses/relief';
import { momentAt } from '@asthma-diary/core/time/moment';
import { useAction, useUndoToast } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary, useDiaryQuery } from '../diary/useDiary';

export const useRelievers = () =>
  useDiaryQuery(['relievers'], ({ store, personId }) => loadRelievers(store, personId)).data;

/** Records a dose now, and offers Undo under the name `said`. */
export function useAsNeeded() {
  const { t } = useWording();
  const { store, personId } = useDiary();
  const offerUndo = useUndoToast();
  return useAction(async (what: Pick<AsNeededDose, 'medicineId' | 'amount' | 'purpose'>, said: string) => {
    const dose = asNeededDose({ ...what, id: store.newId(), personId, moment: momentAt(store.now()) });
    await store.save([dose]);
    offerUndo(t('medicines.dose.recorded', { dose: said }), () => deleteEntry(store, dose));
  });
}
