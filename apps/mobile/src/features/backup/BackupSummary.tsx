import type { Placement } from '@asthma-diary/client/exchange/restore';
import { entryKinds } from '@asthma-diary/core/history/entry';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { todayAt } from '@asthma-diary/core/time/moment';
import type { OpenedBackup } from '@asthma-diary/exchange/backup/openBackup';
import Files from 'lucide-react-native/icons/files';
import User from 'lucide-react-native/icons/user';
import { Segmented } from '@/ui/choices';
import { Field } from '@/ui/Field';
import { Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { useWording } from '@/ui/wording';

interface Props {
  backup: OpenedBackup;
  /** Those who are in this diary now. */
  people: DiaryRecord<'person'>[];
  placements: Placement[];
  onChange(placements: Placement[]): void;
}

/** What the backup holds, and whose diary each part of it joins. */
export function BackupSummary({ backup, people, placements, onChange }: Props) {
  const { t, format } = useWording();
  const nameOf = ({ name }: { name?: string }) => name ?? t('exchange.backup.unnamed');
  const entriesOf = ({ id }: Placement) =>
    backup.records.filter(
      ({ kind, personId }) => personId === id && entryKinds.some((each) => each === kind),
    );

  function choiceFor(placement: Placement) {
    const others = placements.filter((other) => other !== placement);
    const free = people.filter(({ id }) => others.every(({ into }) => into !== id));
    if (placement.isCertain || free.length === 0) return null;
    const question = t('exchange.backup.whose', { name: nameOf(placement) });
    const options = [
      ...free.map(({ id, name }) => ({ value: id, label: name ?? t('exchange.backup.thisDiary') })),
      { value: undefined, label: t('exchange.backup.asNew') },
    ];
    return (
      <Field key={placement.id} label={question}>
        <Segmented
          label={question}
          options={options}
          value={placement.into}
          onChange={(into) =>
            onChange(placements.map((each) => (each === placement ? { ...each, into } : each)))
          }
        />
      </Field>
    );
  }

  return (
    <>
      <Section title={t('exchange.backup.madeOn', { date: format.date(todayAt(backup.madeAt)) })}>
        <RowGroup>
          {placements.map((placement) => (
            <Row
              key={placement.id}
              icon={User}
              title={nameOf(placement)}
              detail={t('exchange.entries', { count: entriesOf(placement).length })}
            />
          ))}
          {backup.files.size > 0 && (
            <Row icon={Files} title={t('exchange.backup.files', { count: backup.files.size })} />
          )}
        </RowGroup>
      </Section>
      {placements.map(choiceFor)}
    </>
  );
}
