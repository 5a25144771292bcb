import { useQuery } from '@tanstack/react-query';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { askToKeepStorage } from '@/platform/storage';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { setPreferences, usePreferences } from '../shell/preferences';
import { diaries } from './diaries';
import { useDiary } from './useDiary';

export function SampleNotice() {
  const { t } = useWording();
  const leave = useAction(() => diaries.leave({ erase: true }));
  if (!useDiary().isSample) return null;
  return (
    <Notice
      icon={FlaskConical}
      title={t('diary.sample.title')}
      body={t('diary.sample.body')}
      action={<Button compact look="plain" label={t('diary.sample.leave')} onPress={leave.run} />}
    />
  );
}

/** Asks the browser to keep the diary, and says so if it will not. */
export function StorageNotice({ dismissible }: { dismissible?: boolean }) {
  const { t } = useWording();
  const { isSample } = useDiary();
  const seen = usePreferences((preferences) => preferences.storageWarningSeen);
  const kept = useQuery({ queryKey: ['storage-kept'], queryFn: askToKeepStorage, enabled: !isSample });
  if (isSample || kept.data !== false || (dismissible && seen)) return null;
  const dismiss = () => setPreferences({ storageWarningSeen: true });
  return (
    <Notice
      tone="quiet"
      icon={HardDrive}
      title={t('diary.storage.title')}
      body={t('diary.storage.body')}
      action={dismissible && <Button compact look="plain" label={t('diary.storage.ok')} onPress={dismiss} />}
    />
  );
}
