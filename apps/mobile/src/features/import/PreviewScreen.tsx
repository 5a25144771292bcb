import { importEntries, newEntries, type PastImport } from '@asthma-diary/client/exchange/imports';
import { findByName } from '@asthma-diary/core/people/family';
import type { ReportTopic } from '@asthma-diary/core/report/content';
import type { OpenedImport } from '@asthma-diary/exchange/import/openImport';
import {
  hasOxygenFromWatch,
  topicOfImported,
  withLowestOxygen,
} from '@asthma-diary/exchange/import/selection';
import type { Choices } from '@asthma-diary/exchange/import/table/readTables';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useId, useMemo, useState } from 'react';
import { Button, SideBySide } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Footnote } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SwitchRow } from '@/ui/toggles';
import { useWording } from '@/ui/wording';
import { useDiary, useSnapshot } from '../diary/useDiary';
import { type TaskTools, useFileTask } from '../export/useFileTask';
import { Columns } from './Columns';
import { FirstEntries, Topics } from './FoundEntries';
import { Questions } from './Questions';
import { SkippedRows } from './SkippedRows';

export interface ChosenFile {
  name: string;
  preview: OpenedImport;
}

/** `onClose` is told what was stored, if anything. */
export function PreviewScreen({ file, onClose }: { file: ChosenFile; onClose(stored?: PastImport): void }) {
  const { t } = useWording();
  const { store, person, personId } = useDiary();
  const task = useFileTask();
  const [choices, setChoices] = useState<Choices>({});
  const [leftOut, setLeftOut] = useState<ReportTopic[]>([]);
  const [onlyLowest, setOnlyLowest] = useState(true);

  const preview = useMemo(() => file.preview(choices), [file, choices]);
  const { questions, columns, skipped, personName } = preview;
  const isFromWatch = useMemo(() => hasOxygenFromWatch(preview.entries), [preview]);
  const found = useMemo(
    () => (isFromWatch && onlyLowest ? withLowestOxygen(preview.entries) : preview.entries),
    [preview, isFromWatch, onlyLowest],
  );
  const query = useSnapshot(['import', useId(), choices, onlyLowest], () =>
    newEntries(store, personId, found),
  );
  const isWanted = (entry: (typeof found)[number]) => !leftOut.includes(topicOfImported(entry));
  const wanted = query.data?.filter(isWanted) ?? [];
  const isAnswered = questions.every(({ about }) => choices[about]);

  async function save({ begin }: TaskTools) {
    const chosen = { fileName: file.name, entries: found.filter(isWanted) };
    onClose(await importEntries(store, personId, chosen, begin(t('exchange.import.saving'))));
  }

  const buttons = (
    <SideBySide>
      <Button look="tinted" label={t('common.cancel')} onPress={() => onClose()} />
      {wanted.length > 0 && (
        <Button
          label={t('exchange.import.confirm', { count: wanted.length })}
          onPress={() => task.run(t('common.notSaved'), save)}
        />
      )}
    </SideBySide>
  );
  return (
    <Screen title={t('exchange.import.title')} subtitle={file.name} footer={task.around(buttons)}>
      <Questions questions={questions} choices={choices} onChange={setChoices} />
      {personName && person.name && !findByName([person], personName) && (
        <Notice
          icon={Users}
          title={t('exchange.import.otherPerson', { name: personName })}
          body={t('exchange.import.otherPersonBody', { own: person.name })}
        />
      )}
      {!isAnswered && <Footnote>{t('exchange.import.answerFirst')}</Footnote>}
      {isAnswered && found.length === 0 && (
        <Notice
          tone="quiet"
          icon={SearchX}
          title={t('exchange.import.nothingFound')}
          body={t(`exchange.import.${columns.length > 0 ? 'nothingFoundBody' : 'nothingFoundApple'}`)}
        />
      )}
      <Loaded query={query}>
        {(fresh) => {
          const known = t('exchange.import.known', { count: found.length - fresh.length });
          if (fresh.length === 0)
            return (
              found.length > 0 && (
                <Notice icon={CircleCheck} title={t('exchange.import.nothingNew')} body={known} />
              )
            );
          return (
            <>
              <Topics entries={fresh} leftOut={leftOut} onChange={setLeftOut} />
              {fresh.length < found.length && <Footnote>{known}</Footnote>}
            </>
          );
        }}
      </Loaded>
      {isFromWatch && (
        <RowGroup>
          <SwitchRow
            title={t('exchange.import.lowestOxygen')}
            detail={t('exchange.import.lowestOxygenHint')}
            checked={onlyLowest}
            onChange={setOnlyLowest}
          />
        </RowGroup>
      )}
      <SkippedRows skipped={skipped} />
      <FirstEntries entries={wanted} />
      <Columns
        columns={columns}
        onChange={(name, meaning) =>
          setChoices({ ...choices, columns: { ...choices.columns, [name]: meaning } })
        }
      />
    </Screen>
  );
}
