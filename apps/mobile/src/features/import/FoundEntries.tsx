import { describeEntry } from '@asthma-diary/core/history/describe';
import type { ImportedEntry } from '@asthma-diary/core/imports/importedEntry';
import { type ReportTopic, reportTopics } from '@asthma-diary/core/report/content';
import { dateOf } from '@asthma-diary/core/time/moment';
import { topicOfImported } from '@asthma-diary/exchange/import/selection';
import { Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { CheckRow } from '@/ui/toggles';
import { useWording } from '@/ui/wording';

const SHOWN_ENTRIES = 4;
const NO_CONTEXT = { zones: { bests: [], limits: [] }, medicines: [] };

const topicNames = {
  symptoms: 'symptoms.title',
  medicines: 'exchange.role.puffs',
  attacks: 'attacks.title',
  pollen: 'pollen.title',
} as const;
const isNamed = (topic: ReportTopic): topic is keyof typeof topicNames => topic in topicNames;

interface Props {
  /** Oldest first. */
  entries: ImportedEntry[];
  leftOut: ReportTopic[];
  onChange(leftOut: ReportTopic[]): void;
}

export function Topics({ entries, leftOut, onChange }: Props) {
  const { t, format } = useWording();
  return (
    <Section title={t('exchange.import.found')}>
      <RowGroup>
        {reportTopics.map((topic) => {
          const own = entries.filter((entry) => topicOfImported(entry) === topic);
          const [first, last] = [own[0], own.at(-1)];
          if (!first || !last) return null;
          const [from, to] = [dateOf(first), dateOf(last)];
          const days = from === to ? format.date(from) : format.range({ from, to });
          return (
            <CheckRow
              key={topic}
              title={t(isNamed(topic) ? topicNames[topic] : `readings.type.${topic}`)}
              detail={`${t('exchange.entries', { count: own.length })} · ${days}`}
              checked={!leftOut.includes(topic)}
              onChange={(checked) =>
                onChange(checked ? leftOut.filter((other) => other !== topic) : [...leftOut, topic])
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

/** As the history will show them. */
export function FirstEntries({ entries }: Pick<Props, 'entries'>) {
  const wording = useWording();
  const { t, format } = wording;
  if (entries.length === 0) return null;
  const first = entries
    .slice(0, SHOWN_ENTRIES)
    .map((entry, index) => ({ ...entry, id: `${index}`, personId: '' }));
  return (
    <Section title={t('exchange.import.firstEntries')}>
      <RowGroup>
        {first.map((entry) => {
          const { title, value, details } = describeEntry(entry, NO_CONTEXT, wording);
          const when = `${format.date(dateOf(entry))}, ${format.time(entry)}`;
          const detail = [[when, ...details].join(' · '), entry.note?.slice(0, 120)]
            .filter(Boolean)
            .join('\n');
          return <Row key={entry.id} title={title} value={value} detail={detail} />;
        })}
      </RowGroup>
    </Section>
  );
}
