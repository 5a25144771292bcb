import { backupContent } from '@asthma-diary/client/exchange/backupContent';
import { todayAt } from '@asthma-diary/core/time/moment';
import { fileNameOf } from '@asthma-diary/exchange/export/fileName';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { destinations, handOverFile } from '@/platform/handOver';
import { checksum } from '@/platform/transfer';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';
import { useWording } from '@/ui/wording';
import { diaries } from '../diary/diaries';
import { useDiary } from '../diary/useDiary';
import { type TaskTools, useFileTask } from '../export/useFileTask';

export function BackupScreen() {
  const { t } = useWording();
  const { store } = useDiary();
  const task = useFileTask();
  const [missing, setMissing] = useState(0);

  async function backUp({ code, begin }: TaskTools) {
    const onProgress = begin(t('exchange.backup.making'));
    const content = await backupContent(store, diaries.opened()?.files);
    const name = `${fileNameOf(t('exchange.backup.fileName'), todayAt(content.madeAt))}.zip`;
    setMissing(
      await handOverFile(name, 'application/zip', (write) =>
        code.writeBackup(content, { write, checksum, onProgress }),
      ),
    );
    // A phone does not say whether the share sheet was used or closed.
    if (destinations.includes('download')) showToast({ message: t('exchange.backup.done') });
  }

  return (
    <Screen title={t('exchange.backup.title')}>
      <Card gap="l">
        <Text>{t('exchange.backup.makeHint')}</Text>
        {task.around(
          <Button
            icon={Archive}
            label={t('exchange.backup.make')}
            onPress={() => task.run(t('exchange.export.failed'), backUp)}
          />,
        )}
      </Card>
      {missing > 0 && (
        <Notice
          icon={CloudOff}
          title={t('exchange.backup.missing', { count: missing })}
          body={t('exchange.backup.missingBody')}
        />
      )}
      <RowGroup>
        <Row
          icon={ArchiveRestore}
          title={t('exchange.backup.restore')}
          onPress={() => router.navigate('/restore')}
        />
      </RowGroup>
    </Screen>
  );
}
