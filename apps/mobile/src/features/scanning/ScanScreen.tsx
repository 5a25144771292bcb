import { lookUpPack, rememberCode } from '@asthma-diary/client/scanning/lookUpPack';
import { describeMedicine } from '@asthma-diary/core/medicines/describe';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import type { ScannedPack } from '@asthma-diary/core/scanning/readScan';
import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useEffect, useState } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Card, Footnote } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { request } from '../diary/diaries';
import { useDiary, useSnapshot } from '../diary/useDiary';
import { addMedicine } from '../medicines/form/newMedicine';
import { PremiumOnly } from '../premium/PremiumScreen';
import { Viewfinder } from './Viewfinder';

function Listed({
  medicine,
  pack: { code, expiry },
}: {
  medicine: DiaryRecord<'medicine'>;
  pack: ScannedPack;
}) {
  const { t, format } = useWording();
  const { store } = useDiary();
  const record = useAction(async () => {
    await rememberCode(store, medicine.id, code);
    router.dismissTo('/medicines');
    router.navigate({
      pathname: '/medicine/stock',
      params: { medicineId: medicine.id, change: 'pack', expiry },
    });
  });
  return (
    <Card>
      <EmptyState
        icon={PackageCheck}
        title={describeMedicine(medicine)}
        body={expiry ? t('packs.scan.listedUntil', { date: format.date(expiry) }) : t('packs.scan.listed')}
      >
        <Button label={t('packs.scan.recordPack')} onPress={record.run} />
      </EmptyState>
    </Card>
  );
}

function Found({ pack }: { pack: ScannedPack }) {
  const wording = useWording();
  const query = useSnapshot(['pack', pack], (diary) => lookUpPack(diary, pack.code, request, wording));
  const product = query.data && 'product' in query.data ? query.data.product : undefined;
  useEffect(() => {
    if (product) addMedicine({ ...product, expiry: pack.expiry }, router.replace);
  }, [product, pack]);
  if (query.isPending) return <Footnote>{wording.t('packs.scan.lookingUp')}</Footnote>;
  return (
    <Loaded query={query}>
      {(match) => 'listed' in match && <Listed medicine={match.listed} pack={pack} />}
    </Loaded>
  );
}

function Scanner() {
  const { t } = useWording();
  const [pack, setPack] = useState<ScannedPack>();
  return (
    <Screen
      title={t('packs.scan.title')}
      footer={
        <Button
          look="tinted"
          icon={PencilLine}
          label={t('catalog.manually')}
          onPress={() => addMedicine(undefined, router.replace)}
        />
      }
    >
      {pack ? <Found pack={pack} /> : <Viewfinder onPack={setPack} />}
    </Screen>
  );
}

export const ScanScreen = () => (
  <PremiumOnly>
    <Scanner />
  </PremiumOnly>
);
