import { pdfNameOf } from '@asthma-diary/core/documents/document';
import type { Bytes } from '@asthma-diary/core/files/file';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useEffect, useState } from 'react';
import { Image } from 'react-native';
import { type Destination, destinations, handOverPdf } from '@/platform/handOver';
import { Button, SideBySide } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';
import { useWording } from '@/ui/wording';
import { PdfView } from './PdfView';
import { useFileUri } from './useFileUri';
import { Zoomable } from './Zoomable';

interface Props {
  document: DiaryRecord<'document'>;
  bytes: Bytes;
}

function Picture({ document: { title, mime }, bytes }: Props) {
  const uri = useFileUri(bytes, mime);
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    if (uri)
      Image.getSize(
        uri,
        (width, height) => setAspectRatio(width / height),
        () => {},
      );
  }, [uri]);
  return (
    <Screen list title={title}>
      <Zoomable>
        {uri && (
          <Image
            source={{ uri }}
            accessibilityLabel={title}
            resizeMode="contain"
            // Android would decode it once, at the screen's size, and zooming would show no more detail.
            resizeMethod="none"
            style={{ aspectRatio }}
          />
        )}
      </Zoomable>
    </Screen>
  );
}

function Pdf({ document: { title }, bytes }: Props) {
  const { t } = useWording();
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  const handOver = (destination: Destination) =>
    handOverPdf(destination, pdfNameOf(title), bytes).catch(() =>
      showToast({ message: t('documents.view.notHandedOver') }),
    );
  const buttons = destinations.map((destination) => (
    <Button
      key={destination}
      look="tinted"
      label={t(`report.${destination}`)}
      onPress={() => handOver(destination)}
    />
  ));
  return (
    <Screen list title={title} footer={<SideBySide>{buttons}</SideBySide>}>
      {failed ? (
        <EmptyState
          icon={FileX}
          title={t('documents.view.cannotShow')}
          body={t('documents.view.cannotShowBody')}
        />
      ) : (
        <PdfView bytes={bytes} onError={fail} />
      )}
    </Screen>
  );
}

export const DocumentView = (props: Props) =>
  props.document.mime === 'application/pdf' ? <Pdf {...props} /> : <Picture {...props} />;
