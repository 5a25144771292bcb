import { loadReport } from '@asthma-diary/client/report/loadReport';
import {
  type ReportContent,
  type ReportTopic,
  rangeProblem,
  reportTopics,
} from '@asthma-diary/core/report/content';
import { type DateRange, dayCount, lastDays } from '@asthma-diary/core/time/dates';
import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { type Destination, destinations, handOverPdf } from '@/platform/handOver';
import { Button, SideBySide } from '@/ui/Button';
import { useToday } from '@/ui/clock';
import { DateTimeInput } from '@/ui/DateTimeInput';
import { ErrorText, Field } from '@/ui/Field';
import { Loaded } from '@/ui/Loaded';
import { Footnote, Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Progress } from '@/ui/Progress';
import { RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';
import { CheckRow } from '@/ui/toggles';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary, useDiaryQuery } from '../diary/useDiary';
import { PeriodPicker } from '../trends/PeriodPicker';

const icons = { share: Share, print: Printer, download: Download };

function HandOver({ content, stale }: { content: ReportContent; stale: boolean }) {
  const wording = useWording();
  const { t } = wording;
  const { isSample } = useDiary();
  const [progress, setProgress] = useState<number>();
  const [failed, setFailed] = useState(false);

  const make = useAction(async (destination: Destination) => {
    setFailed(false);
    setProgress(0);
    try {
      const { makePdf } = await import('./makePdf');
      const bytes = await makePdf({ ...content, isSample }, wording, setProgress);
      await handOverPdf(
        destination,
        `${t('report.fileName')}_${content.range.from}_${content.range.to}.pdf`,
        bytes,
      );
      if (destination === 'download') showToast({ message: t('report.done') });
    } catch {
      setFailed(true);
    }
    setProgress(undefined);
  });

  if (content.entries.length === 0)
    return <Notice tone="quiet" icon={FileX} title={t('report.nothing')} body={t('report.nothingBody')} />;
  return (
    <>
      <ErrorText message={failed ? t('report.failed') : undefined} />
      {progress === undefined ? (
        <Footnote>{t('report.entries', { count: content.entries.length })}</Footnote>
      ) : (
        <Progress label={t('report.making')} share={progress} />
      )}
      <SideBySide>
        {destinations.map((destination) => (
          <Button
            key={destination}
            look={destination === 'print' ? 'tinted' : 'primary'}
            icon={icons[destination]}
            label={t(`report.${destination}`)}
            busy={make.busy || stale}
            onPress={() => make.run(destination)}
          />
        ))}
      </SideBySide>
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
  const [range, setRange] = useState(lastDays(90, today));
  const [leftOut, setLeftOut] = useState<ReportTopic[]>([]);
  const topics = reportTopics.filter((topic) => !leftOut.includes(topic));
  const incomplete = range.from < '1900' || range.to < '1900';
  const problem = incomplete ? undefined : rangeProblem(range);
  const error = incomplete ? t('common.problem.date') : problem && t(`report.${problem}`);
  const nameOf = (topic: ReportTopic) =>
    topic === 'symptoms'
      ? t('symptoms.title')
      : topic === 'medicines'
        ? t('report.medicines')
        : t(`readings.type.${topic}`);

  return (
    <Screen title={t('report.exportPdf')} footer={!error && <Outcome range={range} topics={topics} />}>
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
    </Screen>
  );
}
