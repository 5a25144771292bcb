import { loadCurve } from '@asthma-diary/client/readings/curves';
import { flowAxisFor } from '@asthma-diary/core/chart/flowVolume';
import { isBlown } from '@asthma-diary/core/readings/reading';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { analyseBlow } from '@asthma-diary/core/spirometry/analyse';
import { type Curve, traceOf } from '@asthma-diary/core/spirometry/curve';
import { useMemo } from 'react';
import { Footnote } from '@/ui/layout';
import { useWording } from '@/ui/wording';
import { useSnapshot } from '../diary/useDiary';
import { CurveCard } from './CurveCard';

function StoredCurve({ curve }: { curve: Curve }) {
  const { t, format } = useWording();
  const { lines, maxFlow, analysis } = useMemo(() => {
    const trace = traceOf(curve);
    return {
      lines: [{ trace, ink: 'accent' as const }],
      maxFlow: flowAxisFor([trace]),
      analysis: analyseBlow(trace),
    };
  }, [curve]);
  return (
    <CurveCard lines={lines} maxFlow={maxFlow}>
      {analysis?.fvcAcceptable && (
        <Footnote>{t('devices.curve.fvc', { value: format.measurement('fev1', analysis.fvc) })}</Footnote>
      )}
    </CurveCard>
  );
}

/** On a device reading's form: which device it came from, and its curve. */
export function DeviceOrigin({ reading }: { reading: DiaryRecord<'reading'> }) {
  const { t } = useWording();
  const { data } = useSnapshot(
    ['curve', reading.id],
    async ({ store }) => (await loadCurve(store, reading)) ?? null,
    isBlown(reading.type),
  );
  return (
    <>
      <Footnote>
        {[t(`readings.source.${reading.source}`), reading.deviceName].filter(Boolean).join(' · ')}
      </Footnote>
      {data && <StoredCurve curve={data} />}
    </>
  );
}
