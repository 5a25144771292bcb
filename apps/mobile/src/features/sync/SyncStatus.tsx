import type { AutoSync } from '@asthma-diary/client/sync/autoSync';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useStore } from 'zustand';
import { Button, IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Footnote, Inline } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Progress } from '@/ui/Progress';
import { Row } from '@/ui/Row';
import { useWording } from '@/ui/wording';
import { useAccount } from '../account/useAccount';

function Trouble({ sync }: { sync: AutoSync }) {
  const { t } = useWording();
  const { state, refused, downloaded } = useStore(sync.status);
  if (downloaded !== undefined) return <Progress label={t('account.downloading')} share={downloaded} />;
  if (refused > 0) {
    const show = (
      <Button
        compact
        look="plain"
        label={t('account.sync.show')}
        onPress={() => router.navigate('/account/refused')}
      />
    );
    return <Notice icon={CircleAlert} title={t('account.sync.refused', { count: refused })} action={show} />;
  }
  if (state === 'synced' || state === 'syncing') return null;
  return (
    <Inline role="status">
      <Icon shape={CloudOff} color="muted" size={16} />
      <Footnote>{t(`account.sync.${state}`)}</Footnote>
    </Inline>
  );
}

/** Home's line about sync. While all is well there is none. */
export function SyncLine() {
  const account = useAccount();
  return account && <Trouble sync={account.sync} />;
}

export function SyncRow({ sync }: { sync: AutoSync }) {
  const { t } = useWording();
  const { state, unsent, refused } = useStore(sync.status);
  return (
    <Row
      icon={state === 'synced' ? CloudCheck : CloudOff}
      title={refused > 0 ? t('account.sync.refused', { count: refused }) : t(`account.sync.${state}`)}
      detail={unsent > 0 ? t('account.sync.unsent', { count: unsent }) : undefined}
      onPress={refused > 0 ? () => router.navigate('/account/refused') : undefined}
      trailing={<IconButton icon={RefreshCw} label={t('account.sync.now')} onPress={sync.syncNow} />}
    />
  );
}
