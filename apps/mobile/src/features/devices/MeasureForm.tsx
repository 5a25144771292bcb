import { loadZones } from '@asthma-diary/client/diary/entries';
import { listPeople } from '@asthma-diary/client/people/people';
import { loadLastWeight, loadSeenValues } from '@asthma-diary/client/readings/saveMeasurement';
import { personalBestAt } from '@asthma-diary/core/readings/zones';
import { bestValues } from '@asthma-diary/core/spirometry/blows';
import { type Consent, isBlownInto } from '@asthma-diary/devices/driver';
import { createMeasurement } from '@asthma-diary/devices/measurement';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { FormFold } from '@/ui/form/FormFold';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormNote } from '@/ui/form/fields';
import { goHome } from '@/ui/navigation';
import { useWording } from '@/ui/wording';
import { type Diary, useDiary } from '../diary/useDiary';
import { RelieverChoice } from '../readings/RelieverChoice';
import { BlowList } from './BlowList';
import { LiveCurve } from './LiveCurve';
import { MeasureStatus } from './MeasureStatus';
import { consentNote, describeDevice, loadPaired, nameOf, portFor } from './pairedDevices';
import { type MeasureValues, useSaveMeasurement } from './useSaveMeasurement';
import { ValueList } from './ValueList';

/** Null if that device is not paired, or cannot be used here. */
export async function loadSetup({ store, personId }: Diary, deviceId?: string) {
  const device = (await loadPaired(store)).find(({ id }) => id === deviceId);
  const bluetooth = device && (await portFor(device));
  if (!device || !bluetooth) return null;
  return {
    device,
    bluetooth,
    consent: await store.note<Consent>(consentNote(device.id, personId)),
    seen: await loadSeenValues(store),
    best: personalBestAt((await loadZones(store, personId)).bests, store.now())?.value,
    weighers: {
      people: await listPeople(store),
      personId,
      lastWeight: await loadLastWeight(store, personId),
    },
  };
}

export type Setup = NonNullable<Awaited<ReturnType<typeof loadSetup>>>;

export function MeasureForm({ setup }: { setup: Setup }) {
  const wording = useWording();
  const { store, person } = useDiary();
  const { device } = setup;
  const [measurement] = useState(() =>
    createMeasurement({
      ...setup,
      person,
      now: store.now,
      random: Math.random,
      keepConsent: (consent) => store.setNote(consentNote(device.id, person.id), consent),
    }),
  );
  useEffect(() => {
    void measurement.connect();
    return measurement.close;
  }, [measurement]);

  const form = useForm<MeasureValues>({ defaultValues: { hasResult: false, reliever: null, note: '' } });
  const blows = useStore(measurement.state, (state) => state.blows);
  const values = useStore(measurement.state, (state) => state.values);
  const hasResult = bestValues(blows).length + values.length > 0;
  // This is what makes leaving ask first.
  useEffect(() => {
    form.setValue('hasResult', hasResult, { shouldDirty: true });
    form.clearErrors('root');
  }, [form, hasResult]);
  const save = useSaveMeasurement(measurement, setup);

  return (
    <FormScreen
      title={nameOf(device, wording)}
      subtitle={describeDevice(device, wording)}
      form={form}
      onSave={save}
      // A weight may go to someone else, so the button names nobody.
      saveLabel={device.kind === 'scale' ? wording.t('common.save') : undefined}
      onDone={goHome}
    >
      {device.kind === 'spirometer' && <LiveCurve measurement={measurement} personalBest={setup.best} />}
      {values.length > 0 && <ValueList values={values} weighers={setup.weighers} />}
      <MeasureStatus measurement={measurement} device={device} keepResults={hasResult ? save : undefined}>
        {blows.length > 0 && <BlowList blows={blows} />}
      </MeasureStatus>
      {hasResult && (
        <FormFold label={wording.t('readings.details')} fields={['note']}>
          {isBlownInto(device.kind) && <RelieverChoice />}
          <FormNote />
        </FormFold>
      )}
    </FormScreen>
  );
}
