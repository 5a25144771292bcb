import type { ReportOptions } from '@asthma-diary/report/document';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { type Destination, destinations, handOverPdf } from '@/platform/handOver';
import { Button, SideBySide } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Progress } from '@/ui/Progress';
import { showToast } from '@/ui/toast';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';

const icons = { share: Share, print: Printer, download: Download };

interface Props {
  fileName: string;
  make(makers: typeof import('./makePdf'), options: ReportOptions): Promise<Uint8Array<ArrayBuffer>>;
  /** What is on screen is not yet what would be made. */
  busy?: boolean;
}

/** Share and Print on a phone, Download in a browser. */
export function PdfButtons({ fileName, make, busy }: Props) {
  const wording = useWording();
  const { t } = wording;
  const [progress, setProgress] = useState<number>();
  const [failed, setFailed] = useState(false);

  const handOver = useAction(async (destination: Destination) => {
    setFailed(false);
    setProgress(0);
    try {
      const makers = await import('./makePdf');
      await handOverPdf(
        destination,
        `${fileName}.pdf`,
        await make(makers, makers.pdfOptions(wording, setProgress)),
      );
      if (destination === 'download') showToast({ message: t('report.done') });
    } catch {
      setFailed(true);
    }
    setProgress(undefined);
  });

  return (
    <>
      <ErrorText message={failed ? t('report.failed') : undefined} />
      {progress !== undefined && <Progress label={t('report.making')} share={progress} />}
      <SideBySide>
        {destinations.map((destination) => (
          <Button
            key={destination}
            look={destination === 'print' ? 'tinted' : 'primary'}
            icon={icons[destination]}
            label={t(`report.${destination}`)}
            busy={handOver.busy || busy}
            onPress={() => handOver.run(destination)}
          />
        ))}
      </SideBySide>
    </>
  );
}
