import type { DiaryName } from '@asthma-diary/client/diary/openDiary';
import { showToast } from '@/ui/toast';
import { useAction, useConfirmDeletion } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { diaries } from './diaries';

export function useEraseDiary(name: DiaryName) {
  const { t } = useWording();
  const confirmDeletion = useConfirmDeletion();
  return useAction(async () => {
    if (!(await confirmDeletion(t('settings.deleteAll.title'), t('settings.deleteAll.body')))) return;
    await diaries.erase(name);
    showToast({ message: t('settings.deleteAll.done') });
  });
}
