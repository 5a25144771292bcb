import { describeSize, typeNames } from '@asthma-diary/core/files/describeFile';
import { MAX_FILE_BYTES } from '@asthma-diary/core/files/file';
import Camera from 'lucide-react-native/icons/camera';
import FileCheck from 'lucide-react-native/icons/file-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { Button, SideBySide } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Footnote } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { useWording } from '@/ui/wording';
import { type ChosenFile, useFilePicker } from './useFilePicker';

const sources = [
  ['chooseFile', FolderOpen],
  ['choosePhoto', Images],
  ['takePhoto', Camera],
] as const;

export function FileField({ file, onChange }: { file?: ChosenFile; onChange(file: ChosenFile): void }) {
  const wording = useWording();
  const { t } = wording;
  const { choose, preparing, problem } = useFilePicker(onChange);

  const hint = t('documents.form.fileHint', { max: describeSize(MAX_FILE_BYTES, wording) });
  return (
    <Field label={t('documents.form.file')} hint={hint} error={problem}>
      {file && (
        <RowGroup>
          <Row
            icon={FileCheck}
            title={file.name ?? typeNames[file.facts.mime]}
            value={describeSize(file.facts.sizeBytes, wording)}
          />
        </RowGroup>
      )}
      <SideBySide>
        {sources.map(([source, icon]) => (
          <Button
            key={source}
            look="tinted"
            icon={icon}
            label={t(`files.${source}`)}
            busy={preparing}
            onPress={() => choose(source)}
          />
        ))}
      </SideBySide>
      {preparing && <Footnote>{t('files.preparing')}</Footnote>}
    </Field>
  );
}
