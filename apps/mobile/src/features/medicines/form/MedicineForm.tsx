import { loadSchedules } from '@asthma-diary/client/medicines/loadMedicines';
import { saveMedicine } from '@asthma-diary/client/medicines/saveMedicine';
import {
  LOW_STOCK_DAYS,
  lowStockLimitsOf,
  medicineForms,
  STOCK_UNITS,
} from '@asthma-diary/core/medicines/medicine';
import type { Regimen } from '@asthma-diary/core/medicines/schedule';
import { regimenIn } from '@asthma-diary/core/medicines/status';
import { parseDecimal, plainUnit } from '@asthma-diary/core/readings/typedValue';
import { MAX_NAME_LENGTH, optionalText } from '@asthma-diary/core/records/fields';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { router } from 'expo-router';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useToday } from '@/ui/clock';
import { FormFold } from '@/ui/form/FormFold';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormChoice, FormDate, FormNumber, FormText } from '@/ui/form/fields';
import { Loaded } from '@/ui/Loaded';
import { Footnote } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/Row';
import { CheckRow } from '@/ui/toggles';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../../diary/RecordEditor';
import { useDiary, useSnapshot } from '../../diary/useDiary';
import { AmountField } from '../../doses/AmountField';
import { askOnceForNotifications } from '../../reminders/reminders';
import { CourseFields } from './CourseFields';
import { chosenProduct, type NewProduct } from './newMedicine';
import { SlotFields } from './SlotFields';
import {
  canRelieve,
  medicineOf,
  regimenFrom,
  slotValuesOf,
  usualRegimen,
  type Values,
  valuesOf,
} from './values';

interface Props {
  stored?: { medicine: DiaryRecord<'medicine'>; regimen: Regimen };
  product?: NewProduct;
}

const FOLDED = [
  'weekdays',
  'everyDays',
  'start',
  'end',
  'steps',
  'lowStockDays',
  'lowStockUnits',
  'expiry',
] as const;

function useMedicineValues({ stored, product }: Props) {
  const { format } = useWording();
  const { store } = useDiary();
  const [defaultValues] = useState((): Values => {
    const { name = '', strength, form = 'inhaler', role, packSizes = [], expiry = '' } = product ?? {};
    const values = valuesOf(
      stored?.medicine ?? { name, strength, form },
      stored?.regimen ?? usualRegimen(form, role, store.newId),
      format,
    );
    const slots =
      values.slots.length > 0
        ? values.slots
        : slotValuesOf(usualRegimen(values.form, 'controller', store.newId), format);
    // Of several pack sizes none is guessed.
    const rhythm = !stored && form === 'injection' ? 'interval' : values.rhythm;
    return { ...values, slots, rhythm, expiry, stock: packSizes.length === 1 ? String(packSizes[0]) : '' };
  });
  return useForm({ defaultValues });
}

function MedicineForm({ stored, product }: Props) {
  const { t, format } = useWording();
  const { store, personId } = useDiary();
  const today = useToday();
  const form = useMedicineValues({ stored, product });
  const [use, kind, expiry] = form.watch(['use', 'form', 'expiry']);
  const units = plainUnit(t(`medicines.unit.${kind}`), 1);
  const sizes =
    product && product.packSizes.length > 1
      ? t('catalog.packSizes', { sizes: product.packSizes.join(', ') })
      : undefined;

  const expiryField = <FormDate name="expiry" label={t('stock.expiry')} optional />;

  /** A tablet must not inherit an inhaler's "2, twice a day". Times that the person has changed stay. */
  function onFormChosen(chosen: Values['form']) {
    const usualFor = (each: Values['form']) =>
      slotValuesOf(usualRegimen(each, 'controller', store.newId), format);
    const textOf = (slots: Values['slots']) => slots.map(({ time, amount }) => `${time} ${amount}`).join();
    if (stored || textOf(form.getValues('slots')) !== textOf(usualFor(kind))) return;
    form.setValue('slots', usualFor(chosen));
    if (chosen === 'injection' || kind === 'injection')
      form.setValue('rhythm', chosen === 'injection' ? 'interval' : 'daily');
    form.setValue('asNeeded', form.getValues('slots.0.amount'));
  }

  async function save(values: Values) {
    const fromCatalog = {
      substance: optionalText(product?.substance.slice(0, MAX_NAME_LENGTH) ?? ''),
      codes: product?.code && [product.code],
    };
    const medicine = {
      kind: 'medicine' as const,
      id: store.newId(),
      personId,
      ...(stored?.medicine ?? fromCatalog),
      ...medicineOf(values),
    };
    const regimen = { ...regimenFrom(values, today), stopped: stored?.regimen.stopped };
    const inPack = parseDecimal(values.stock);
    const firstPack =
      inPack === undefined ? undefined : { units: inPack, expiry: optionalText(values.expiry) };
    await saveMedicine(store, { medicine, regimen, regimenBefore: stored?.regimen, firstPack });
    if (regimen.slots.length > 0) void askOnceForNotifications();
  }

  return (
    <FormScreen
      title={t(stored ? 'medicines.edit' : 'medicines.add')}
      form={form}
      onSave={save}
      onDone={stored ? undefined : () => router.dismissTo('/medicines')}
    >
      {product && (product.substance || product.packSizes.length > 0 || product.code) ? (
        <Notice icon={ScanSearch} title={t(product.name ? 'medicines.field.check' : 'packs.scan.unknown')} />
      ) : null}
      <FormText
        name="name"
        label={t('medicines.field.name')}
        maxLength={MAX_NAME_LENGTH}
        check={(name) => (name.trim() ? undefined : t('medicines.field.noName'))}
        autoCorrect={false}
      />
      <FormText
        name="strength"
        label={t('medicines.field.strength')}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
      />
      <FormChoice
        name="form"
        label={t('medicines.field.form')}
        options={medicineForms.map((value) => ({ value, label: t(`medicines.form.${value}`) }))}
        onChosen={onFormChosen}
      />
      <FormChoice
        name="use"
        label={t('medicines.field.use')}
        options={(['regular', 'asNeeded', 'both'] as const).map((value) => ({
          value,
          label: t(`medicines.field.uses.${value}`),
        }))}
      />
      <Footnote>{t('medicines.field.asPrescribed')}</Footnote>
      {use !== 'asNeeded' && <SlotFields />}
      {use !== 'regular' && (
        <AmountField name="asNeeded" label={t('medicines.field.asNeededAmount')} form={kind} />
      )}
      {use !== 'regular' && canRelieve(kind) && (
        <Controller
          name="reliever"
          render={({ field }) => (
            <RowGroup>
              <CheckRow
                title={t('medicines.field.reliever')}
                detail={t('medicines.field.relieverHint')}
                checked={field.value}
                onChange={field.onChange}
              />
            </RowGroup>
          )}
        />
      )}
      {stored ? (
        <Footnote>{t('medicines.field.appliesNow')}</Footnote>
      ) : (
        <FormNumber
          name="stock"
          label={t('medicines.field.stock')}
          hint={sizes ?? t('medicines.field.stockHint')}
          range={STOCK_UNITS}
          unit={units}
          // An expiry date belongs to a pack, and would be lost without one.
          optional={!expiry}
        />
      )}
      {product?.expiry && expiryField}
      <FormFold
        label={t('medicines.field.more')}
        startsOpen={Boolean(stored?.regimen.weekdays ?? stored?.regimen.start ?? stored?.regimen.end)}
        fields={FOLDED}
        heldOpen={kind === 'injection' && use !== 'asNeeded'}
      >
        {use !== 'asNeeded' && <CourseFields />}
        {!stored && !product?.expiry && expiryField}
        {use !== 'asNeeded' && (
          <FormNumber
            name="lowStockDays"
            label={t('medicines.field.lowDays')}
            range={LOW_STOCK_DAYS}
            unit={plainUnit(t('medicines.field.dayUnit'))}
          />
        )}
        {use !== 'regular' && (
          <FormNumber
            name="lowStockUnits"
            label={t('medicines.field.lowUnits')}
            placeholder={String(lowStockLimitsOf({ form: kind }).units)}
            range={STOCK_UNITS}
            unit={plainUnit(units.symbol)}
            optional
          />
        )}
      </FormFold>
    </FormScreen>
  );
}

function StoredMedicineForm({ medicine }: { medicine: DiaryRecord<'medicine'> }) {
  const query = useSnapshot(['regimen', medicine.id], async ({ store }) =>
    regimenIn(await loadSchedules(store, medicine.id)),
  );
  return <Loaded query={query}>{(regimen) => <MedicineForm stored={{ medicine, regimen }} />}</Loaded>;
}

export const MedicineEditor = () => (
  <RecordEditor kind="medicine">
    {(medicine) =>
      medicine ? <StoredMedicineForm medicine={medicine} /> : <MedicineForm product={chosenProduct()} />
    }
  </RecordEditor>
);
