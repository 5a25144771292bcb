import { recordNoSymptoms } from '@asthma-diary/client/symptoms/recordSymptoms';
import { Button } from '@/ui/Button';
import { useAction, useUndoToast } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';

export function NoSymptomsButton() {
  const { t } = useWording();
  const { store, personId } = useDiary();
  const offerUndo = useUndoToast();
  const record = useAction(async () => {
    const id = await recordNoSymptoms(store, personId);
    offerUndo(t('symptoms.noneSaved'), () => store.remove([id]));
  });
  return (
    <Button compact look="surface" label={t('symptoms.noneToday')} onPress={record.run} busy={record.busy} />
  );
}
