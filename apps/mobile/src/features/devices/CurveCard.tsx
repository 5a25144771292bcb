import { type CurveFrame, drawFlowVolume } from '@asthma-diary/core/chart/flowVolume';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Drawing } from '@/ui/Chart';
import { Card } from '@/ui/layout';
import { typeStyles, useTheme } from '@/ui/theme';
import { useWording } from '@/ui/wording';

const HEIGHT = 230;

interface Props {
  lines: Parameters<typeof drawFlowVolume>[0];
  maxFlow: number;
  /** Drawn on top, on the same axes. */
  overlay?(frame: CurveFrame): ReactNode;
  /** Under the curve. */
  children?: ReactNode;
}

export function CurveCard({ lines, maxFlow, overlay, children }: Props) {
  const wording = useWording();
  const fontSize = typeStyles.caption.size * Math.min(useTheme().textScale, 1.4);
  const [width, setWidth] = useState(0);
  const frame = useMemo(() => ({ width, height: HEIGHT, fontSize, maxFlow }), [width, fontSize, maxFlow]);
  const scene = useMemo(() => drawFlowVolume(lines, frame, wording), [lines, frame, wording]);
  return (
    <Card gap="xs">
      <View
        accessible
        role="img"
        aria-label={wording.t('devices.curve.title')}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Drawing scene={scene} />}
        {width > 0 && overlay?.(frame)}
      </View>
      {children}
    </Card>
  );
}
