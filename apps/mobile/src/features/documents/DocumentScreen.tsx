/** Lies outside the diary's screens, so that the emergency plan still opens after a sign-in has ended. */
import { Unreachable } from '@asthma-diary/client/api/request';
import type { OpenedDiary } from '@asthma-diary/client/diary/openDiary';
import { readFile } from '@asthma-diary/client/files/localFiles';
import { ApiError } from '@asthma-diary/core/api/errors';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { useWording } from '@/ui/wording';
import { DIARY_QUERIES, useOpenDiary } from '../diary/diaries';
import { StartUpGate } from '../diary/StartUpGate';
import { DocumentView } from './DocumentView';
import { TransferState } from './TransferState';

function causeOf(error: Error) {
  if (error instanceof Unreachable) return 'offline';
  return error instanceof ApiError && error.code === 'notFound' ? 'notUploaded' : 'failed';
}

function DocumentFile({
  diary: { store, files },
  document,
}: {
  diary: OpenedDiary;
  document: DiaryRecord<'document'>;
}) {
  const { t } = useWording();
  // A file never changes, so it is read once, and let go with the screen.
  const { data, error, refetch } = useQuery({
    queryKey: ['file', document.id],
    async queryFn() {
      const here = await readFile(store.query, document);
      if (here) return here;
      await files?.download(document);
      return readFile(store.query, document);
    },
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
  if (data) return <DocumentView document={document} bytes={data} />;
  return (
    <Screen title={document.title}>
      {error ? (
        <EmptyState
          icon={CloudOff}
          title={t('files.state.absent')}
          body={t(`documents.view.${causeOf(error)}`)}
        >
          <Button look="tinted" label={t('common.tryAgain')} onPress={() => refetch()} />
        </EmptyState>
      ) : (
        files && <TransferState files={files} id={document.id} opening />
      )}
    </Screen>
  );
}

function NamedDocument() {
  const { t } = useWording();
  const diary = useOpenDiary();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const query = useQuery({
    queryKey: [DIARY_QUERIES, 'document', id],
    queryFn: async () => (diary.status === 'open' && (await diary.store.get('document', id))) || null,
  });
  if (query.data && diary.status === 'open') return <DocumentFile diary={diary} document={query.data} />;
  return (
    <Screen title={t('documents.title')}>
      <Loaded query={query}>{() => <EmptyState icon={CircleSlash} title={t('diary.gone')} />}</Loaded>
    </Screen>
  );
}

export const DocumentScreen = () => (
  <StartUpGate>
    <NamedDocument />
  </StartUpGate>
);
