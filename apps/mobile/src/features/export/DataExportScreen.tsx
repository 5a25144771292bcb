import { loadEntries } from '@asthma-diary/client/diary/entries';
import { todayAt } from '@asthma-diary/core/time/moment';
import { languages } from '@asthma-diary/core/wording/messages';
import type { FhirContent } from '@asthma-diary/exchange/export/fhir';
import { fileNameOf } from '@asthma-diary/exchange/export/fileName';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { destinations, handOverFile } from '@/platform/handOver';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/choices';
import { Field } from '@/ui/Field';
import { Card, Footnote, Section } from '@/ui/layout';
import { useOwner } from '@/ui/owner';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { type TaskTools, useFileTask } from './useFileTask';

const formats = {
  csv: { ending: 'csv', mime: 'text/csv', icon: FileSpreadsheet, label: 'exchange.export.saveCsv' },
  fhir: {
    ending: 'fhir.json',
    mime: 'application/json',
    icon: FileBraces,
    label: 'exchange.export.saveFhir',
  },
} as const;

interface Props {
  format: keyof typeof formats;
  write(code: TaskTools['code'], content: FhirContent): string;
}

function ExportButton({ format, write }: Props) {
  const { t } = useWording();
  const { store, person, personId, isSample } = useDiary();
  const owner = useOwner();
  const task = useFileTask();
  const { ending, mime, icon, label } = formats[format];

  async function save({ code, begin }: TaskTools) {
    const onProgress = begin(t('exchange.export.making'));
    const entries = await loadEntries(store, personId, {});
    if (entries.length === 0) return showToast({ message: t('exchange.export.nothing') });
    const bests = await store.list('personalBest', { personId });
    const medicines = await store.list('medicine', { personId });
    await onProgress(0.4);
    const text = write(code, { person, entries, bests, medicines, now: store.now(), isSample });
    await onProgress(0.9);
    const name = `${fileNameOf(t('report.fileName'), owner?.name, todayAt(store.now()))}.${ending}`;
    await handOverFile(name, mime, async (take) => take(new TextEncoder().encode(text)));
    if (destinations.includes('download')) showToast({ message: t('exchange.export.done') });
  }

  return task.around(
    <Button
      look={format === 'csv' ? 'primary' : 'tinted'}
      icon={icon}
      label={t(label)}
      onPress={() => task.run(t('exchange.export.failed'), save)}
    />,
  );
}

export function DataExportScreen() {
  const wording = useWording();
  const { t, language, weightUnit } = wording;
  const [spreadsheet, setSpreadsheet] = useState(language);
  const question = t('exchange.export.spreadsheetLanguage');
  return (
    <Screen title={t('exchange.export.title')}>
      <Text color="muted">{t('exchange.export.intro')}</Text>
      <Section title={t('exchange.export.csv')}>
        <Card gap="l">
          <Footnote>{t('exchange.export.csvHint')}</Footnote>
          <Field label={question}>
            <Segmented
              label={question}
              options={languages.map((value) => ({ value, label: t(`exchange.export.${value}`) }))}
              value={spreadsheet}
              onChange={setSpreadsheet}
            />
          </Field>
          <ExportButton
            format="csv"
            write={({ tidyCsv }, { entries, medicines, person }) =>
              tidyCsv(entries, { personName: person.name, medicines, weightUnit, spreadsheet })
            }
          />
        </Card>
      </Section>
      <Section title={t('exchange.export.fhir')}>
        <Card gap="l">
          <Footnote>{t('exchange.export.fhirHint')}</Footnote>
          <ExportButton
            format="fhir"
            write={({ fhirBundle }, content) => JSON.stringify(fhirBundle(content, wording))}
          />
        </Card>
      </Section>
    </Screen>
  );
}
