import { stockChange } from '@asthma-diary/client/medicines/stock';
import { describeAmount, describeWarning } from '@asthma-diary/core/medicines/describe';
import type { MedicineStatus } from '@asthma-diary/core/medicines/status';
import type { Outlook } from '@asthma-diary/core/stock/outlook';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { Button, SideBySide } from '@/ui/Button';
import { useToday } from '@/ui/clock';
import { Card, Column, Footnote, Inline, Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useAction, useUndoToast } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';

const openStockForm = (medicineId: string, change: string) =>
  router.navigate({ pathname: '/medicine/stock', params: { medicineId, change } });

/** On Home, and on the medicine's page. */
export function StockWarning({ status: { medicine, stock } }: { status: MedicineStatus }) {
  const wording = useWording();
  const { t } = wording;
  const { store } = useDiary();
  const offerUndo = useUndoToast();
  const startNext = useAction(async () => {
    const change = stockChange(store, medicine, { change: 'nextPack', units: 0 });
    await store.save([change]);
    offerUndo(t('stock.change.nextPack'), () => store.remove([change.id]));
  });
  const warning = stock && describeWarning(stock, medicine.form, wording);
  if (!stock || !warning) return null;
  const hasSpare =
    stock.packs.length > 1 &&
    (stock.warning === 'fewUnits' || stock.packs[0]?.expiry === stock.expiry) &&
    stock.warning !== 'fewDays';
  return (
    <Notice
      icon={Package}
      title={`${medicine.name}: ${warning}`}
      action={
        hasSpare ? (
          <Button
            compact
            look="plain"
            label={t('stock.startNext')}
            busy={startNext.busy}
            onPress={startNext.run}
          />
        ) : (
          <Button
            compact
            look="plain"
            label={t('stock.addPack')}
            onPress={() => openStockForm(medicine.id, 'pack')}
          />
        )
      }
    />
  );
}

function Packs({ stock, status }: { stock: Outlook; status: MedicineStatus }) {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const amount = (units: number) => describeAmount(units, status.medicine.form, wording);
  const { total, daysLeft, runsOutOn, packs, expiry } = stock;
  return (
    <Column gap="xs">
      <Inline spread wrap>
        <Text variant="title">{amount(total)}</Text>
        {daysLeft !== undefined && <Text strong>{t('stock.daysLeft', { count: daysLeft })}</Text>}
      </Inline>
      {runsOutOn && total > 0 && <Footnote>{t('stock.runsOut', { date: format.date(runsOutOn) })}</Footnote>}
      {(packs.length > 1 || expiry) && (
        <Footnote>
          {packs
            .map((pack, index) => {
              const dated = pack.expiry
                ? ` · ${t(pack.expiry < today ? 'stock.expired' : 'stock.expires', { date: format.date(pack.expiry) })}`
                : '';
              return `${t(index === 0 ? 'stock.inUse' : 'stock.unopened')}: ${amount(pack.left)}${dated}`;
            })
            .join('\n')}
        </Footnote>
      )}
    </Column>
  );
}

export function StockSection({ status }: { status: MedicineStatus }) {
  const { t } = useWording();
  const { medicine, stock } = status;
  const correction = medicine.form === 'inhaler' ? 'counter' : 'total';
  return (
    <Section title={t('stock.title')}>
      <StockWarning status={status} />
      <Card role="region" aria-label={t('stock.title')}>
        {stock ? <Packs stock={stock} status={status} /> : <Footnote>{t('stock.none')}</Footnote>}
        <SideBySide>
          <Button
            compact
            look="tinted"
            label={t('stock.addPack')}
            onPress={() => openStockForm(medicine.id, 'pack')}
          />
          <Button
            compact
            look="tinted"
            label={t(`stock.correct.${correction}`)}
            onPress={() => openStockForm(medicine.id, correction)}
          />
        </SideBySide>
      </Card>
    </Section>
  );
}
