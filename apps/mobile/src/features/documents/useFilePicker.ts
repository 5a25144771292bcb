import { type PreparedFile, prepareFile, type Redrawing } from '@asthma-diary/client/files/prepareFile';
import { describeFileProblem } from '@asthma-diary/core/files/describeFile';
import { FileRefused } from '@asthma-diary/core/files/fileType';
import { useState } from 'react';
import { CameraDenied, type FileSource, pickFile } from '@/platform/pickFile';
import { checksum } from '@/platform/transfer';
import { useWording } from '@/ui/wording';

export type ChosenFile = PreparedFile & { name?: string };

/** Picks a file and makes it ready for the diary, or names the problem. */
export function useFilePicker(onChosen: (file: ChosenFile) => void, picture?: Redrawing) {
  const wording = useWording();
  const [problem, setProblem] = useState<string>();
  const [preparing, setPreparing] = useState(false);

  async function choose(source: FileSource): Promise<void> {
    try {
      const picked = await pickFile(source);
      if (!picked) return;
      setProblem(undefined);
      setPreparing(true);
      onChosen({ ...(await prepareFile(picked, checksum, picture)), name: picked.name });
    } catch (error) {
      if (error instanceof FileRefused) setProblem(describeFileProblem(error.problem, wording));
      else
        setProblem(
          wording.t(error instanceof CameraDenied ? 'files.problem.cameraDenied' : 'files.problem.notRead'),
        );
    }
    setPreparing(false);
  }

  return { choose, preparing, problem };
}
