import {
  buyPremium,
  checkPremium,
  type PremiumOutcome,
  restorePremium,
} from '@asthma-diary/client/premium/premium';
import { useQuery } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Info from 'lucide-react-native/icons/info';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/ui/announce';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Footnote } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { diaries } from '../diary/diaries';
import { openBilling, usePremium } from './usePremium';

function useOffer() {
  const wording = useWording();
  return useQuery({
    queryKey: ['premium-offer'],
    gcTime: 0,
    async queryFn() {
      const billing = await openBilling(wording);
      const diary = diaries.opened();
      // It may have been bought on another device, and then nobody should pay twice.
      const [price] = await Promise.all([
        billing?.price().catch(() => undefined),
        diary && checkPremium(diary, billing),
      ]);
      return { billing, price };
    },
  });
}

function Benefits() {
  const { t } = useWording();
  return (
    <>
      <RowGroup>
        <Row icon={ScanBarcode} title={t('premium.scan.title')} detail={t('premium.scan.body')} />
        <Row icon={Camera} title={t('premium.photos.title')} detail={t('premium.photos.body')} />
      </RowGroup>
      <Footnote>{t('premium.free')}</Footnote>
    </>
  );
}

function Paywall() {
  const { t } = useWording();
  const offer = useOffer();
  const { billing, price } = offer.data ?? {};
  const [outcome, setOutcome] = useState<PremiumOutcome>();
  const act = useAction(async (buying: boolean) => {
    const diary = diaries.opened();
    setOutcome(undefined);
    if (diary)
      setOutcome(await (buying && billing ? buyPremium(diary, billing) : restorePremium(diary, billing)));
  });
  const problem = billing && !price ? 'noPrice' : outcome === 'unlocked' ? undefined : outcome;
  const message = problem && t(`premium.outcome.${problem}`);
  useAnnouncement(message);

  return (
    <Screen
      title={t('premium.title')}
      footer={
        offer.isPending ? (
          <Footnote>{t('premium.asking')}</Footnote>
        ) : (
          <>
            <View role="status">{message && <Notice tone="quiet" icon={Info} title={message} />}</View>
            {price && (
              <Button label={t('premium.buy', { price })} busy={act.busy} onPress={() => act.run(true)} />
            )}
            {billing && !price && <Button label={t('common.tryAgain')} onPress={() => offer.refetch()} />}
            <Button
              look="plain"
              label={t('premium.restore')}
              busy={act.busy}
              onPress={() => act.run(false)}
            />
          </>
        )
      }
    >
      <EmptyState icon={Sparkles} title={t('premium.headline')} body={t('premium.once')} />
      <Benefits />
      {billing?.isSandbox && (
        <Notice icon={FlaskConical} title={t('premium.sandbox.title')} body={t('premium.sandbox.body')} />
      )}
      {offer.isSuccess && !billing && (
        <Notice icon={Smartphone} title={t('premium.noStore.title')} body={t('premium.noStore.body')} />
      )}
    </Screen>
  );
}

/** Shows the paywall in place of its children, so that a purchase leads on to where the person was going. */
export function PremiumOnly({ children }: { children: ReactNode }) {
  const premium = usePremium();
  if (premium === undefined) return null;
  return premium ? children : <Paywall />;
}

export function PremiumScreen() {
  const { t } = useWording();
  return (
    <PremiumOnly>
      <Screen title={t('premium.title')}>
        <EmptyState icon={BadgeCheck} title={t('premium.unlocked')} body={t('premium.thanks')} />
        <Benefits />
      </Screen>
    </PremiumOnly>
  );
}
