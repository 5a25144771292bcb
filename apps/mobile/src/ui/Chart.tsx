import type { Scene } from '@asthma-diary/core/chart/scene';
import { memo, useState } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { Column } from './layout';
import { Text } from './Text';
import { SYSTEM_FONT, useTheme } from './theme';
import { useWording } from './wording';

export const Drawing = memo(function Drawing({ scene }: { scene: Scene }) {
  const { colors } = useTheme();
  return (
    <Svg width={scene.width} height={scene.height}>
      {scene.shapes.map((shape, index) =>
        shape.kind === 'label' ? (
          <SvgText
            key={index}
            x={shape.x}
            y={shape.y}
            textAnchor={shape.anchor}
            fill={colors[shape.ink]}
            fontSize={scene.fontSize}
            fontWeight={shape.strong ? '600' : '400'}
            fontFamily={Platform.OS === 'web' ? SYSTEM_FONT : undefined}
          >
            {shape.text}
          </SvgText>
        ) : (
          <Path
            key={index}
            d={shape.d}
            fill={shape.fill ? colors[shape.fill] : 'none'}
            stroke={shape.stroke && colors[shape.stroke]}
            strokeWidth={shape.width}
            strokeDasharray={shape.dashed ? [4, 3] : undefined}
            strokeLinejoin="round"
          />
        ),
      )}
    </Svg>
  );
});

/** Draws a scene. Touching it, or sliding along it, shows the nearest point's values. */
export function Chart({ scene, label }: { scene: Scene; label: string }) {
  const { t } = useWording();
  const { colors, textScale } = useTheme();
  const [touch, setTouch] = useState<{ scene: Scene; x: number }>();
  const distance = ({ x }: { x: number }) => Math.abs(x - (touch?.x ?? 0));
  const spot =
    touch?.scene === scene ? [...scene.spots].sort((a, b) => distance(a) - distance(b))[0] : undefined;
  const follow = ({ nativeEvent }: GestureResponderEvent) => setTouch({ scene, x: nativeEvent.locationX });

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={label}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={styles.touchArea}
      >
        <Drawing scene={scene} />
        {spot && (
          <View
            style={[
              styles.cursor,
              { left: spot.x - 1, height: scene.height - 2 * scene.fontSize, backgroundColor: colors.accent },
            ]}
          />
        )}
      </View>
      <Text
        variant="secondary"
        color={spot ? 'text' : 'muted'}
        strong={Boolean(spot)}
        aria-live="polite"
        style={{ minHeight: 20 * textScale }}
      >
        {spot ? spot.describe() : t('trends.touch')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Touches land on this view alone, so their position is relative to the chart.
  touchArea: { pointerEvents: 'box-only', userSelect: 'none' },
  cursor: { position: 'absolute', top: 0, width: 2, opacity: 0.6 },
});
