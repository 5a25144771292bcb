import { deleteEntry } from '@asthma-diary/client/diary/entries';
import { recordRelief } from '@asthma-diary/client/doses/relief';
import { USUAL_RELIEVER_PUFFS } from '@asthma-diary/core/doses/dose';
import { describePuffs } from '@asthma-diary/core/history/describe';
import { momentAt } from '@asthma-diary/core/time/moment';
import { Button } from '@/ui/Button';
import { useAction, useUndoToast } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';

export function RelieverButton() {
  const wording = useWording();
  const { t } = wording;
  const { store, personId } = useDiary();
  const offerUndo = useUndoToast();
  const puffs = describePuffs(USUAL_RELIEVER_PUFFS, wording);
  const record = useAction(async () => {
    const relief = {
      id: store.newId(),
      personId,
      moment: momentAt(store.now()),
      puffs: USUAL_RELIEVER_PUFFS,
    };
    const dose = await store.transact((transaction) => recordRelief(transaction, relief));
    offerUndo(t('symptoms.puffsSaved', { puffs }), () => deleteEntry(store, dose));
  });
  return (
    <Button
      compact
      look="surface"
      label={`${t('symptoms.reliever')}, ${puffs}`}
      onPress={record.run}
      busy={record.busy}
    />
  );
}
