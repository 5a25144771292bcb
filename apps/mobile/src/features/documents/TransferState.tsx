import type { FileQueue } from '@asthma-diary/client/files/fileQueue';
import type { UploadState } from '@asthma-diary/client/files/localFiles';
import { useStore } from 'zustand';
import { Footnote } from '@/ui/layout';
import { Progress } from '@/ui/Progress';
import { useWording } from '@/ui/wording';

/** Says nothing about a file that is both here and on the server. */
export function TransferState({
  files,
  id,
  upload,
  opening,
}: {
  files: FileQueue;
  id: string;
  upload?: UploadState;
  opening?: boolean;
}) {
  const { t } = useWording();
  const share = useStore(files.progress, (shares) => shares[id]);
  if (share !== undefined)
    return <Progress label={t(upload ? 'files.state.uploading' : 'files.state.downloading')} share={share} />;
  return opening || upload === 'sent' ? null : <Footnote>{t(`files.state.${upload ?? 'absent'}`)}</Footnote>;
}
