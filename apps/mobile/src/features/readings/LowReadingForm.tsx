import { optionalText } from '@asthma-diary/core/records/fields';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { resolveMoment } from '@asthma-diary/core/time/typedMoment';
import { Redirect } from 'expo-router';
import { useForm } from 'react-hook-form';
import { FormMoment } from '@/ui/form/FormMoment';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormNote } from '@/ui/form/fields';
import { Row, RowGroup } from '@/ui/Row';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary } from '../diary/useDiary';
import { useEntryDeletion } from '../history/useEntryDeletion';

/** The value stands as it was confirmed. A mistaken one is deleted. */
function LowReadingForm({ entry }: { entry: DiaryRecord<'lowReading'> }) {
  const { t, format } = useWording();
  const { store } = useDiary();
  const form = useForm({ defaultValues: { when: null, note: entry.note ?? '' } });
  return (
    <FormScreen
      title={t('readings.edit')}
      form={form}
      onSave={({ when, note }) =>
        store.save([{ ...entry, ...resolveMoment(when, entry, store.now()), note: optionalText(note) }])
      }
      deletion={useEntryDeletion(entry)}
    >
      <RowGroup>
        <Row
          title={t(`readings.type.${entry.type}`)}
          value={format.measurement(entry.type, entry.value)}
          detail={t('readings.belowRange')}
        />
      </RowGroup>
      <FormMoment original={entry} />
      <FormNote />
    </FormScreen>
  );
}

export const LowReadingEditor = () => (
  <RecordEditor kind="lowReading">
    {(entry) => (entry ? <LowReadingForm entry={entry} /> : <Redirect href="/reading" />)}
  </RecordEditor>
);
