import { loadFirstDay } from '@asthma-diary/client/diary/entries';
import { loadReport } from '@asthma-diary/client/report/loadReport';
import {
  type ReportContent,
  type ReportTopic,
  rangeProblem,
  reportTopics,
  suggestedRange,
} from '@asthma-diary/core/report/content';
import { type DateRange, dayCount, lastDays } from '@asthma-diary/core/time/dates';
import { fileNameOf } from '@asthma-diary/exchange/export/fileName';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { SideBySide } from '@/ui/Button';
import { useToday } from '@/ui/clock';
import { DateTimeInput } from '@/ui/DateTimeInput';
import { ErrorText, Field } from '@/ui/Field';
import { Loaded } from '@/ui/Loaded';
import { Footnote, Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { useOwner } from '@/ui/owner';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { CheckRow } from '@/ui/toggles';
import { useWording } from '@/ui/wording';
import { useDiary, useDiaryQuery, useSnapshot } from '../diary/useDiary';
import { PeriodPicker } from '../trends/PeriodPicker';
import { PdfButtons } from './PdfButtons';

function HandOver({ content, stale }: { content: ReportContent; stale: boolean }) {
  const { t } = useWording();
  const { person, isSample } = useDiary();
  const owner = useOwner();
  const { entries, range } = content;
  if (entries.length === 0)
    return <Notice tone="quiet" icon={FileX} title={t('report.nothing')} body={t('report.nothingBody')} />;
  return (
    <>
      <Footnote>{t('report.entries', { count: entries.length })}</Footnote>
      <PdfButtons
        fileName={fileNameOf(t('report.fileName'), owner?.name, range.from, range.to)}
        busy={stale}
        make={({ makeReport }, options) => makeReport({ ...content, person, isSample }, options)}
      />
    </>
  );
}

function Outcome({ range, topics }: { range: DateRange; topics: ReportTopic[] }) {
  const query = useDiaryQuery(['report', range, topics], ({ store, person }) =>
    loadReport(store, person, { range, topics }),
  );
  // The answer for an earlier choice must never be the one that is exported.
  return (
    <Loaded query={query}>
      {(content) => <HandOver content={content} stale={query.isPlaceholderData || query.isFetching} />}
    </Loaded>
  );
}

export function ExportScreen() {
  const { t } = useWording();
  const today = useToday();
  const suggested = useSnapshot(['suggested-range'], async ({ store, personId }) =>
    suggestedRange(today, await loadFirstDay(store, personId)),
  );
  const [chosen, setRange] = useState<DateRange>();
  const range = chosen ?? suggested.data ?? suggestedRange(today);
  const [leftOut, setLeftOut] = useState<ReportTopic[]>([]);
  const topics = reportTopics.filter((topic) => !leftOut.includes(topic));
  const incomplete = range.from < '1900' || range.to < '1900';
  const problem = incomplete ? undefined : rangeProblem(range);
  const error = incomplete ? t('common.problem.date') : problem && t(`report.${problem}`);
  const names = {
    symptoms: t('symptoms.title'),
    medicines: t('report.medicines'),
    attacks: t('attacks.title'),
    pollen: t('pollen.title'),
  };
  const nameOf = (topic: ReportTopic) =>
    topic === 'symptoms' || topic === 'medicines' || topic === 'attacks' || topic === 'pollen'
      ? names[topic]
      : t(`readings.type.${topic}`);
  const { questions } = useDiary().person;

  return (
    <Screen
      title={t('report.exportPdf')}
      footer={!error && !suggested.isPending && <Outcome range={range} topics={topics} />}
    >
      <PeriodPicker
        days={range.to === today ? dayCount(range) : undefined}
        onChange={(days) => setRange(lastDays(days, today))}
      />
      <SideBySide>
        {(['from', 'to'] as const).map((end) => (
          <Field key={end} label={t(`report.${end}`)}>
            <DateTimeInput
              mode="date"
              label={t(`report.${end}`)}
              value={range[end]}
              onChange={(date) => setRange({ ...range, [end]: date })}
              invalid={Boolean(error)}
            />
          </Field>
        ))}
      </SideBySide>
      <ErrorText message={error} />
      <RowGroup>
        <Row
          icon={MessageCircleQuestionMark}
          title={t('report.questions')}
          detail={questions}
          onPress={() => router.navigate('/questions')}
        />
      </RowGroup>
      <Section title={t('report.include')}>
        <RowGroup>
          {reportTopics.map((topic) => (
            <CheckRow
              key={topic}
              title={nameOf(topic)}
              checked={topics.includes(topic)}
              onChange={(checked) =>
                setLeftOut(checked ? leftOut.filter((other) => other !== topic) : [...leftOut, topic])
              }
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          icon={FileSpreadsheet}
          title={t('exchange.export.title')}
          value="CSV, FHIR"
          onPress={() => router.navigate('/export-data')}
        />
      </RowGroup>
    </Screen>
  );
}
