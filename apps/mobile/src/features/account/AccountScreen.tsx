import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { confirm } from '@/ui/confirm';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { accounts } from '../diary/diaries';
import { SyncRow } from '../sync/SyncStatus';
import { accountOnly } from './AccountOnly';

export const AccountScreen = accountOnly(({ account }) => {
  const { t } = useWording();
  const signOut = useAction(() =>
    accounts.signOut(account, (count) =>
      confirm({
        title: t('account.leaving.title'),
        body: count > 0 ? t('account.leaving.unsent', { count }) : t('account.leaving.allSent'),
        confirmLabel: t('account.signOut'),
        cancelLabel: t('common.cancel'),
      }),
    ),
  );
  return (
    <Screen title={t('account.title')} subtitle={account.signIn.email}>
      <RowGroup>
        <SyncRow sync={account.sync} />
      </RowGroup>
      <RowGroup>
        <Row
          icon={KeyRound}
          title={t('account.change.title')}
          onPress={() => router.navigate('/account/password')}
        />
        <Row
          icon={Smartphone}
          title={t('account.signIns.title')}
          onPress={() => router.navigate('/account/sign-ins')}
        />
        <Row icon={LogOut} title={t('account.signOut')} onPress={signOut.run} />
      </RowGroup>
      <RowGroup>
        <Row
          icon={Trash}
          color="redText"
          title={t('account.delete.title')}
          onPress={() => router.navigate('/account/delete')}
        />
      </RowGroup>
    </Screen>
  );
});
