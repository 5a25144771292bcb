import type { PastImport } from '@asthma-diary/client/exchange/imports';
import { describeLimit, limits } from '@asthma-diary/exchange/problems';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Heart from 'lucide-react-native/icons/heart';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { pickSource } from '@/platform/pickSource';
import { useAnnouncement } from '@/ui/announce';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useWording } from '@/ui/wording';
import { SampleNotice } from '../diary/DiaryNotices';
import { useDiary } from '../diary/useDiary';
import { type TaskTools, useFileTask } from '../export/useFileTask';
import { PastImports } from './PastImports';
import { type ChosenFile, PreviewScreen } from './PreviewScreen';

function Outcome({ count }: { count: number }) {
  const { t } = useWording();
  const title = count > 0 ? t('exchange.import.done', { count }) : t('exchange.import.nothingNew');
  useAnnouncement(title);
  return (
    <Notice
      icon={CircleCheck}
      title={title}
      action={
        <Button compact look="plain" label={t('diary.history')} onPress={() => router.navigate('/history')} />
      }
    />
  );
}

function Sources() {
  const wording = useWording();
  const { t } = wording;
  const upTo = (bytes: number) => ({ max: describeLimit(bytes, wording) });
  return (
    <RowGroup>
      <Row
        icon={FileSpreadsheet}
        title={t('exchange.import.table')}
        detail={t('exchange.import.tableHint', upTo(limits.tableBytes))}
      />
      <Row
        icon={Heart}
        title={t('exchange.import.apple')}
        detail={t('exchange.import.appleHint', upTo(limits.appleBytes))}
      />
      <Row icon={Weight} title={t('exchange.import.scales')} detail={t('exchange.import.scalesHint')} />
    </RowGroup>
  );
}

export function ImportScreen() {
  const { t, weightUnit } = useWording();
  const { store, person } = useDiary();
  const task = useFileTask();
  const [file, setFile] = useState<ChosenFile>();
  const [done, setDone] = useState<PastImport>();

  async function choose({ code, begin }: TaskTools) {
    const source = await pickSource();
    if (!source) return;
    setDone(undefined);
    const { name } = source;
    const onProgress = begin(t('exchange.import.reading', { name }));
    const context = { now: store.now(), person, weightUnit };
    setFile({ name, preview: await code.openImport(source, context, onProgress).finally(source.discard) });
  }

  function closePreview(stored?: PastImport) {
    setDone(stored);
    setFile(undefined);
  }

  if (file) return <PreviewScreen file={file} onClose={closePreview} />;
  return (
    <Screen
      title={t('exchange.import.title')}
      footer={task.around(
        <Button
          icon={FolderOpen}
          label={t('files.chooseFile')}
          onPress={() => task.run(t('files.problem.notRead'), choose)}
        />,
      )}
    >
      <SampleNotice />
      {done ? <Outcome count={done.ids.length} /> : <Text color="muted">{t('exchange.import.intro')}</Text>}
      {!done && <Sources />}
      <PastImports onUndone={() => setDone(undefined)} />
    </Screen>
  );
}
