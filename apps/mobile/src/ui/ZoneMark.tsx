import { describeRating } from '@asthma-diary/core/history/describe';
import type { Zone, ZoneRating } from '@asthma-diary/core/readings/zones';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Polygon, Rect } from 'react-native-svg';
import { Inline } from './layout';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useWording } from './wording';

/** A zone always has its shape and its word, so that colour is never the only sign. */
export function ZoneMark({ zone }: { zone: Zone }) {
  const { colors, textScale } = useTheme();
  const size = 12 * textScale;
  return (
    <Svg width={size} height={size} viewBox="0 0 12 12" aria-hidden>
      {zone === 'green' && <Circle cx={6} cy={6} r={5.5} fill={colors.greenMark} />}
      {zone === 'yellow' && (
        <Polygon
          points="6,1 11.3,11 0.7,11"
          fill={colors.yellowMark}
          stroke={colors.yellowText}
          strokeLinejoin="round"
        />
      )}
      {zone === 'red' && <Rect x={1} y={1} width={10} height={10} rx={1} fill={colors.redMark} />}
    </Svg>
  );
}

export function ZoneLabel({ rating, pill }: { rating: ZoneRating; pill?: boolean }) {
  const { colors } = useTheme();
  return (
    <Inline style={[styles.label, pill && [styles.pill, { backgroundColor: colors[`${rating.zone}Band`] }]]}>
      <ZoneMark zone={rating.zone} />
      <Text variant="secondary" color={`${rating.zone}Text`} strong={pill}>
        {describeRating(rating, useWording())}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  label: { gap: 6, flexShrink: 1 },
  pill: { borderRadius: radius.card, paddingHorizontal: space.m, paddingVertical: 6 },
});
