import { isOnlyOnDevice } from '@asthma-diary/client/account/accounts';
import { DAY } from '@asthma-diary/core/time/dates';
import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button, SideBySide } from '@/ui/Button';
import { useNow } from '@/ui/clock';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { useWording } from '@/ui/wording';
import { useOpenDiary } from '../diary/diaries';
import { setPreferences, usePreferences } from '../shell/preferences';
import { useAccount } from './useAccount';

const OFFER_AFTER = { firstUse: 7 * DAY, declining: 60 * DAY };

/** Says that the diary is only on this device. On Home it appears now and then, and can be put off. */
export function AccountOffer({ occasional }: { occasional?: boolean }) {
  const { t } = useWording();
  const diary = useOpenDiary();
  const now = useNow();
  const dueAt = usePreferences(({ accountDeclinedAt, disclaimerAcceptedAt = now }) =>
    accountDeclinedAt
      ? accountDeclinedAt + OFFER_AFTER.declining
      : disclaimerAcceptedAt + OFFER_AFTER.firstUse,
  );
  if (diary.status !== 'open' || !isOnlyOnDevice(diary)) return null;
  const cause = diary.signIn ? 'unknown' : 'local';
  const canPutOff = occasional && cause === 'local';
  if (canPutOff && now < dueAt) return null;
  return (
    <Notice icon={CloudOff} title={t(`account.${cause}.title`)} body={t(`account.${cause}.body`)}>
      <SideBySide>
        <Button
          compact
          look="surface"
          label={t('account.signUp')}
          onPress={() => router.navigate('/sign-up')}
        />
        {occasional && (
          <Button
            compact
            look="surface"
            label={t('exchange.backup.make')}
            onPress={() => router.navigate('/backup')}
          />
        )}
        {canPutOff ? (
          <Button
            compact
            look="plain"
            label={t('account.local.later')}
            onPress={() => setPreferences({ accountDeclinedAt: now })}
          />
        ) : (
          <Button
            compact
            look="plain"
            label={t('account.signIn')}
            onPress={() => router.navigate('/sign-in')}
          />
        )}
      </SideBySide>
    </Notice>
  );
}

export function AccountSettings() {
  const { t } = useWording();
  const account = useAccount();
  if (!account) return <AccountOffer />;
  return (
    <RowGroup>
      <Row
        icon={CircleUser}
        title={t('account.title')}
        detail={account.signIn.email}
        onPress={() => router.navigate('/account')}
      />
    </RowGroup>
  );
}
