import { NewerDatabaseError } from '@asthma-diary/client/store/migrations';
import { reloadAppAsync } from 'expo';
import { Button } from '@/ui/Button';
import { useWording } from '@/ui/wording';
import { Trouble } from '../shell/Trouble';
import { useEraseDiary } from './useEraseDiary';

export function DiaryFailed({ error }: { error: unknown }) {
  const { t } = useWording();
  const erase = useEraseDiary();
  if (error instanceof NewerDatabaseError) {
    return <Trouble title={t('diary.failed.title')} body={t('diary.failed.newer')} />;
  }
  return (
    <Trouble title={t('diary.failed.title')} body={t('diary.failed.body')}>
      <Button label={t('common.tryAgain')} onPress={() => reloadAppAsync()} />
      <Button look="destructive" label={t('diary.failed.startOver')} onPress={erase.run} />
    </Trouble>
  );
}
