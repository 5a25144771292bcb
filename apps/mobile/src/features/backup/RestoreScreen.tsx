/** Lies outside the diary's screens, so that a new device can restore before it has a diary. */
import { type Placement, restoreBackup, suggestPlacements } from '@asthma-diary/client/exchange/restore';
import { listPeople } from '@asthma-diary/client/people/people';
import type { Store } from '@asthma-diary/client/store/store';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import type { OpenedBackup } from '@asthma-diary/exchange/backup/openBackup';
import { Redirect } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useState } from 'react';
import { type PickedSource, pickSource } from '@/platform/pickSource';
import { checksum } from '@/platform/transfer';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { goHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';
import { useWording } from '@/ui/wording';
import { diaries, useOpenDiary } from '../diary/diaries';
import { StartUpGate } from '../diary/StartUpGate';
import { type TaskTools, useFileTask } from '../export/useFileTask';
import { usePreferences } from '../shell/preferences';
import { BackupSummary } from './BackupSummary';

interface Checked {
  source: PickedSource;
  backup: OpenedBackup;
  people: DiaryRecord<'person'>[];
  placements: Placement[];
}

/** The open diary, or else the one without an account. */
async function withTarget<T>(work: (store: Store) => Promise<T>): Promise<T> {
  const opened = diaries.opened();
  if (opened) return work(opened.store);
  const store = await diaries.connect('local');
  return work(store).finally(store.close);
}

function Restore({ isFresh }: { isFresh: boolean }) {
  const { t } = useWording();
  const task = useFileTask();
  const [checked, setChecked] = useState<Checked>();
  const source = checked?.source;
  useEffect(() => () => source?.discard(), [source]);

  async function choose({ code, begin }: TaskTools) {
    const picked = await pickSource();
    if (!picked) return;
    setChecked(undefined);
    try {
      const backup = await code.openBackup(picked, checksum, begin(t('exchange.backup.checking')));
      await withTarget(async (store) => {
        const placements = await suggestPlacements(store, backup);
        setChecked({ source: picked, backup, placements, people: await listPeople(store) });
      });
    } catch (error) {
      picked.discard();
      throw error;
    }
  }

  async function restore({ backup, placements }: Checked, { begin }: TaskTools) {
    const onProgress = begin(t('exchange.backup.restoring'));
    const accountId = diaries.opened()?.signIn?.accountId;
    const changed = await withTarget((store) =>
      restoreBackup(store, backup, { placements, accountId, onProgress }),
    );
    if (!diaries.opened()) await diaries.openLocal();
    showToast({ message: t(changed > 0 ? 'exchange.backup.restored' : 'exchange.backup.nothingNew') });
    goHome();
  }

  const buttons = (
    <>
      {checked && (
        <Button
          label={t('exchange.backup.confirm')}
          onPress={() => task.run(t('common.notSaved'), (tools) => restore(checked, tools))}
        />
      )}
      <Button
        look={checked ? 'plain' : 'primary'}
        icon={checked ? undefined : FolderOpen}
        label={t(checked ? 'exchange.import.another' : 'exchange.backup.choose')}
        onPress={() => task.run(t('files.problem.notRead'), choose)}
      />
    </>
  );
  return (
    <Screen title={t('exchange.backup.restore')} footer={task.around(buttons)}>
      <Text color="muted">
        {t(isFresh ? 'exchange.backup.restoreFreshHint' : 'exchange.backup.restoreHint')}
      </Text>
      {checked && (
        <BackupSummary {...checked} onChange={(placements) => setChecked({ ...checked, placements })} />
      )}
    </Screen>
  );
}

function RestoreIfAllowed() {
  const { t } = useWording();
  const diary = useOpenDiary();
  const accepted = usePreferences(({ disclaimerAcceptedAt }) => disclaimerAcceptedAt !== undefined);
  if (diary.status === 'open' && diary.name === 'sample')
    return (
      <Screen title={t('exchange.backup.restore')}>
        <Notice
          icon={FlaskConical}
          title={t('exchange.backup.notInSample')}
          body={t('exchange.backup.notInSampleBody')}
        />
      </Screen>
    );
  const isUsable =
    diary.status === 'open' ? diary.signIn?.ended !== 'signedOut' : diary.status === 'closed' && accepted;
  return isUsable ? <Restore isFresh={diary.status === 'closed'} /> : <Redirect href="/" />;
}

export const RestoreScreen = () => (
  <StartUpGate>
    <RestoreIfAllowed />
  </StartUpGate>
);
