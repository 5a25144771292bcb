import { type CurveFrame, flowAxisFor, tracePath } from '@asthma-diary/core/chart/flowVolume';
import { MAX_BLOWS } from '@asthma-diary/core/readings/reading';
import { bestTrace } from '@asthma-diary/core/spirometry/blows';
import type { Measurement } from '@asthma-diary/devices/measurement';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useTheme } from '@/ui/theme';
import { CurveCard } from './CurveCard';

/** L/min that the axes make room for: this much over the personal best, or the usual peak without one. */
const ROOM = { overBest: 1.1, usual: 600 };

/** The only part of the screen that renders during a blow, and at most once a frame. */
function LiveLine({ measurement, frame }: { measurement: Measurement; frame: CurveFrame }) {
  const { colors } = useTheme();
  const [d, setD] = useState('');
  useEffect(() => {
    let request: number | undefined;
    function draw() {
      request = undefined;
      const { live } = measurement.state.getState();
      setD(live ? tracePath(live, frame) : '');
    }
    const stop = measurement.state.subscribe(() => {
      request ??= requestAnimationFrame(draw);
    });
    return () => {
      stop();
      if (request !== undefined) cancelAnimationFrame(request);
    };
  }, [measurement, frame]);
  return (
    <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      <Path
        testID="live-curve"
        d={d}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** The axes hold still during a blow. The latest blow is blue, and in the end the one that is kept. */
export function LiveCurve({
  measurement,
  personalBest,
}: {
  measurement: Measurement;
  personalBest?: number;
}) {
  const blows = useStore(measurement.state, (state) => state.blows);
  const isBlowing = useStore(measurement.state, (state) => state.live !== undefined);
  const traces = useMemo(() => blows.flatMap(({ trace }) => trace ?? []), [blows]);
  const lines = useMemo(() => {
    const current = isBlowing ? undefined : blows.length < MAX_BLOWS ? blows.at(-1)?.trace : bestTrace(blows);
    const earlier = traces
      .filter((trace) => trace !== current)
      .map((trace) => ({ trace, ink: 'border' as const }));
    return current ? [...earlier, { trace: current, ink: 'accent' as const }] : earlier;
  }, [blows, traces, isBlowing]);
  return (
    <CurveCard
      lines={lines}
      maxFlow={flowAxisFor(traces, personalBest ? personalBest * ROOM.overBest : ROOM.usual)}
      overlay={(frame) => <LiveLine measurement={measurement} frame={frame} />}
    />
  );
}
