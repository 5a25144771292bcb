import { stockChange } from '@asthma-diary/client/medicines/stock';
import { STOCK_UNITS } from '@asthma-diary/core/medicines/medicine';
import { parseDecimal, plainUnit } from '@asthma-diary/core/readings/typedValue';
import { optionalText } from '@asthma-diary/core/records/fields';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { type StockChange, stockChangeSchema } from '@asthma-diary/core/stock/stock';
import { localDateSchema } from '@asthma-diary/core/time/moment';
import { resolveMoment } from '@asthma-diary/core/time/typedMoment';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { FormMoment } from '@/ui/form/FormMoment';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormDate, FormNumber } from '@/ui/form/fields';
import { Loaded } from '@/ui/Loaded';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary, useSnapshot } from '../diary/useDiary';
import { useEntryDeletion } from '../history/useEntryDeletion';

type StoredChange = DiaryRecord<'stockChange'>;

interface Props {
  medicine: DiaryRecord<'medicine'>;
  change: StockChange['change'];
  stored?: StoredChange;
  /** A new pack is most likely the size of the last. */
  lastPack?: StoredChange;
}

function StockForm({ medicine, change, stored, lastPack }: Props) {
  const { t, format } = useWording();
  const { store } = useDiary();
  const scanned = localDateSchema.safeParse(useLocalSearchParams().expiry).data;
  const start = stored ?? (change === 'pack' ? lastPack : undefined);
  const form = useForm({
    defaultValues: {
      units: start ? format.number(start.units) : '',
      expiry: stored?.expiry ?? scanned ?? '',
      when: null,
    },
  });
  return (
    <FormScreen
      title={t(
        change === 'counter' || change === 'total' ? `stock.correct.${change}` : `stock.change.${change}`,
      )}
      subtitle={medicine.name}
      form={form}
      onSave={({ units, expiry, when }) => {
        const typed = { change, units: parseDecimal(units) ?? 0, expiry: optionalText(expiry) };
        return store.save([
          stored
            ? { ...stored, ...typed, ...resolveMoment(when, stored, store.now()) }
            : stockChange(store, medicine, typed),
        ]);
      }}
      deletion={useEntryDeletion(stored)}
    >
      {change !== 'nextPack' && (
        <FormNumber
          name="units"
          label={t(`stock.units.${change}`)}
          hint={change === 'counter' ? t('stock.counterHint') : undefined}
          range={STOCK_UNITS}
          unit={plainUnit(t(`medicines.unit.${medicine.form}`), 1)}
          hero
          autoFocus={!stored}
          selectTextOnFocus
        />
      )}
      {change === 'pack' && (
        <FormDate name="expiry" label={t('common.optional', { label: t('stock.expiry') })} optional />
      )}
      {stored && <FormMoment original={stored} />}
    </FormScreen>
  );
}

function WithMedicine({ stored }: { stored?: StoredChange }) {
  const params = useLocalSearchParams<{ medicineId?: string; change?: string }>();
  const { medicineId = '', change } = stored ?? {
    ...params,
    change: stockChangeSchema.shape.change.catch('pack').parse(params.change),
  };
  const query = useSnapshot(['stock-form', medicineId], async ({ store }) => ({
    medicine: await store.get('medicine', medicineId),
    lastPack: (
      await store.list('stockChange', { parentId: medicineId, where: { change: 'pack' }, newest: 1 })
    )[0],
  }));
  return (
    <Loaded query={query}>
      {({ medicine, lastPack }) =>
        medicine ? <StockForm {...{ medicine, change, stored, lastPack }} /> : <Redirect href="/medicines" />
      }
    </Loaded>
  );
}

export const StockEditor = () => (
  <RecordEditor kind="stockChange">{(stored) => <WithMedicine stored={stored} />}</RecordEditor>
);
