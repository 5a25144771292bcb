import { recordSymptoms } from '@asthma-diary/client/symptoms/recordSymptoms';
import { describeSeverity } from '@asthma-diary/core/history/describe';
import { optionalText } from '@asthma-diary/core/records/fields';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import {
  type Severity,
  type SymptomScale,
  saysAnything,
  severities,
  symptomScales,
  type Trigger,
  triggers,
} from '@asthma-diary/core/symptoms/symptoms';
import { dateOf } from '@asthma-diary/core/time/moment';
import { resolveMoment, type TypedMoment } from '@asthma-diary/core/time/typedMoment';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Chips } from '@/ui/choices';
import { useToday } from '@/ui/clock';
import { Field } from '@/ui/Field';
import { FormFold } from '@/ui/form/FormFold';
import { FormMoment } from '@/ui/form/FormMoment';
import { FormScreen, Refusal } from '@/ui/form/FormScreen';
import { FormChoice, FormNote } from '@/ui/form/fields';
import { RowGroup } from '@/ui/Row';
import { showToast } from '@/ui/toast';
import { CheckRow } from '@/ui/toggles';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary } from '../diary/useDiary';
import { FurtherPuffsField, NO_FURTHER_PUFFS } from '../doses/FurtherPuffsField';
import { useEntryDeletion } from '../history/useEntryDeletion';

type StoredSymptoms = DiaryRecord<'symptoms'>;

interface Values extends Record<SymptomScale, Severity | null> {
  activityLimited: boolean | null;
  tooBreathless: boolean;
  relief: typeof NO_FURTHER_PUFFS;
  triggers: Trigger[];
  when: TypedMoment | null;
  note: string;
}

const valuesOf = (entry?: StoredSymptoms): Values => ({
  cough: entry?.cough ?? null,
  wheeze: entry?.wheeze ?? null,
  breathless: entry?.breathless ?? null,
  nightWaking: entry?.nightWaking ?? null,
  activityLimited: entry?.activityLimited ?? null,
  tooBreathless: entry?.tooBreathless ?? false,
  relief: NO_FURTHER_PUFFS,
  triggers: entry?.triggers ?? [],
  when: null,
  note: entry?.note ?? '',
});

const answersOf = (values: Values) => ({
  cough: values.cough ?? undefined,
  wheeze: values.wheeze ?? undefined,
  breathless: values.breathless ?? undefined,
  nightWaking: values.nightWaking ?? undefined,
  activityLimited: values.activityLimited ?? undefined,
  tooBreathless: values.tooBreathless || undefined,
  triggers: values.triggers.length > 0 ? values.triggers : undefined,
  note: optionalText(values.note),
});

function SymptomsForm({ entry }: { entry?: StoredSymptoms }) {
  const wording = useWording();
  const { t } = wording;
  const { store, personId } = useDiary();
  const form = useForm({ defaultValues: valuesOf(entry) });
  const today = useToday();
  const when = useWatch({ control: form.control, name: 'when' });

  async function save(values: Values) {
    const saved: StoredSymptoms = {
      ...entry,
      kind: 'symptoms',
      id: entry?.id ?? store.newId(),
      personId,
      ...resolveMoment(values.when, entry, store.now()),
      ...answersOf(values),
    };
    if (!saysAnything(saved) && (entry || values.relief.puffs === 0))
      throw new Refusal(t('symptoms.nothingAnswered'));
    await recordSymptoms(store, saved, values.relief);
    showToast({ message: t('symptoms.saved') });
  }

  return (
    <FormScreen
      title={t(entry ? 'symptoms.edit' : 'symptoms.title')}
      form={form}
      onSave={save}
      deletion={useEntryDeletion(entry)}
    >
      <Controller
        name="tooBreathless"
        render={({ field }) => (
          <RowGroup>
            <CheckRow title={t('symptoms.tooBreathless')} checked={field.value} onChange={field.onChange} />
          </RowGroup>
        )}
      />
      {symptomScales.map((scale) => (
        <FormChoice
          key={scale}
          name={scale}
          label={t(`symptoms.scale.${scale}`)}
          options={severities.map((value) => ({ value, label: describeSeverity(scale, value, wording) }))}
          optional
        />
      ))}
      <FormChoice
        name="activityLimited"
        label={t('symptoms.activityQuestion')}
        options={[
          { value: false, label: t('common.no') },
          { value: true, label: t('common.yes') },
        ]}
        optional
      />
      <FurtherPuffsField date={when?.date || (entry ? dateOf(entry) : today)} />
      <FormMoment original={entry} />
      <FormFold
        label={t('symptoms.details')}
        startsOpen={Boolean(entry?.triggers || entry?.note)}
        fields={['note']}
      >
        <Controller
          name="triggers"
          render={({ field }) => (
            <Field label={t('symptoms.triggers')}>
              <Chips
                label={t('symptoms.triggers')}
                options={triggers.map((value) => ({ value, label: t(`symptoms.trigger.${value}`) }))}
                values={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <FormNote />
      </FormFold>
    </FormScreen>
  );
}

export const SymptomsEditor = () => (
  <RecordEditor kind="symptoms">{(entry) => <SymptomsForm entry={entry} />}</RecordEditor>
);
