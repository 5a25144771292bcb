import { isChildOn } from '@asthma-diary/core/people/person';
import { type ReadingType, rangeOf, readingTypes } from '@asthma-diary/core/readings/measures';
import { bestOfBlows, isBlown, isFromDevice } from '@asthma-diary/core/readings/reading';
import { typedNumber } from '@asthma-diary/core/readings/typedValue';
import { optionalText } from '@asthma-diary/core/records/fields';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { dateOf } from '@asthma-diary/core/time/moment';
import { resolveMoment, type TypedMoment } from '@asthma-diary/core/time/typedMoment';
import { router, useLocalSearchParams } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, SideBySide } from '@/ui/Button';
import { Segmented } from '@/ui/choices';
import { useToday } from '@/ui/clock';
import { FormFold } from '@/ui/form/FormFold';
import { FormMoment } from '@/ui/form/FormMoment';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormNote, FormNumber } from '@/ui/form/fields';
import { Column, Footnote } from '@/ui/layout';
import { showToast } from '@/ui/toast';
import { useWording } from '@/ui/wording';
import { DeviceOrigin } from '../devices/DeviceOrigin';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary } from '../diary/useDiary';
import { useEntryDeletion } from '../history/useEntryDeletion';
import { describeSaved } from './describeSaved';
import { LowValueOffer } from './LowValueOffer';
import { RelieverChoice } from './RelieverChoice';

type StoredReading = DiaryRecord<'reading'>;

interface Values {
  first: string;
  second: string;
  third: string;
  reliever: StoredReading['reliever'] | null;
  when: TypedMoment | null;
  note: string;
}

function useReadingValues(reading?: StoredReading) {
  const { format } = useWording();
  const [first = '', second = '', third = ''] = reading
    ? (reading.blows ?? [reading.value]).map((blow) => format.value(reading.type, blow))
    : [];
  return useForm<Values>({
    defaultValues: {
      first,
      second,
      third,
      reliever: reading?.reliever ?? null,
      when: null,
      note: reading?.note ?? '',
    },
  });
}

function ReadingForm({ reading }: { reading?: StoredReading }) {
  const wording = useWording();
  const { t, format } = wording;
  const { store, person, personId } = useDiary();
  const asked = useLocalSearchParams<{ type?: string }>().type;
  const [type, setType] = useState(reading?.type ?? readingTypes.find((known) => known === asked) ?? 'pef');
  const form = useReadingValues(reading);
  const { dirtyFields } = form.formState;
  const today = useToday();
  const when = useWatch({ control: form.control, name: 'when' });
  const date = when?.date || (reading ? dateOf(reading) : today);
  const measure = { range: rangeOf(type, isChildOn(person, date)), unit: format.unitOf(type) };

  function chooseType(chosen: ReadingType) {
    setType(chosen);
    form.clearErrors();
    form.setFocus('first');
  }

  async function save({ first, second, third, reliever, when, note }: Values) {
    const blows = (isBlown(type) ? [first, second, third] : [first]).flatMap(
      (typed) => typedNumber(typed, measure.unit) ?? [],
    );
    const retyped = dirtyFields.first || dirtyFields.second || dirtyFields.third;
    // An untouched value keeps its precision and its source; a changed one is no longer the device's.
    const measured =
      reading && !retyped
        ? reading
        : ({
            ...bestOfBlows(blows),
            source: reading?.source === 'simulated' ? 'simulated' : 'manual',
            deviceName: undefined,
          } as const);
    await store.save([
      {
        ...reading,
        ...measured,
        kind: 'reading',
        id: reading?.id ?? store.newId(),
        personId,
        type,
        ...resolveMoment(when, reading, store.now()),
        reliever: (isBlown(type) && reliever) || undefined,
        note: optionalText(note),
      },
    ]);
    showToast({ message: describeSaved({ ...measured, type }, wording) });
  }

  return (
    <FormScreen
      title={t(reading ? 'readings.edit' : 'readings.add')}
      form={form}
      onSave={save}
      deletion={useEntryDeletion(reading)}
    >
      {!reading && (
        <Segmented
          label={t('readings.whichType')}
          options={readingTypes.map((value) => ({ value, label: t(`readings.type.${value}`) }))}
          value={type}
          onChange={chooseType}
        />
      )}
      <FormNumber name="first" label={t(`readings.type.${type}`)} {...measure} hero autoFocus={!reading} />
      <LowValueOffer type={type} {...measure} original={reading} />
      {reading && isFromDevice(reading) && <DeviceOrigin reading={reading} />}
      {!reading && (
        <Button
          look="tinted"
          icon={Bluetooth}
          label={t('devices.measure')}
          onPress={() => router.navigate({ pathname: '/measure', params: { type } })}
        />
      )}
      <FormMoment original={reading} />
      <FormFold
        label={t('readings.details')}
        startsOpen={Boolean(reading?.blows || reading?.reliever || reading?.note)}
        fields={['second', 'third', 'note']}
      >
        {isBlown(type) && (
          <>
            <Column gap="s">
              <SideBySide>
                <FormNumber name="second" label={t('readings.blow', { number: 2 })} {...measure} optional />
                <FormNumber name="third" label={t('readings.blow', { number: 3 })} {...measure} optional />
              </SideBySide>
              <Footnote>{t('readings.moreBlows')}</Footnote>
            </Column>
            <RelieverChoice />
          </>
        )}
        <FormNote />
      </FormFold>
    </FormScreen>
  );
}

export const ReadingEditor = () => (
  <RecordEditor kind="reading">{(reading) => <ReadingForm reading={reading} />}</RecordEditor>
);
