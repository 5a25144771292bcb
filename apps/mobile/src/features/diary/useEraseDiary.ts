import { showToast } from '@/ui/toast';
import { useAction, useConfirmDeletion } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { diaries } from './diaries';

/** Deletes the open diary from this device, after asking. */
export function useEraseDiary() {
  const { t } = useWording();
  const confirmDeletion = useConfirmDeletion();
  return useAction(async () => {
    if (!(await confirmDeletion(t('settings.deleteAll.title'), t('settings.deleteAll.body')))) return;
    await diaries.leave({ erase: true });
    showToast({ message: t('settings.deleteAll.done') });
  });
}
