import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactNode } from 'react';
import { useWording } from '@/ui/wording';
import { Trouble } from '../shell/Trouble';
import { useStartUp } from './diaries';

/** Shows its children once this copy of the app may use the device's storage. */
export function StartUpGate({ children }: { children: ReactNode }) {
  const { t } = useWording();
  const phase = useStartUp();
  switch (phase) {
    case 'starting':
      return null;
    case 'waitingForOtherTab':
      return <Trouble icon={AppWindow} title={t('diary.otherTab.title')} body={t('diary.otherTab.body')} />;
    case 'noStorage':
      return <Trouble title={t('diary.failed.title')} body={t('diary.failed.noStorage')} />;
    case 'started':
      return children;
  }
}
