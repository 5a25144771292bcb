import type { ZoneScale } from '@asthma-diary/core/readings/zones';
import { type DimensionValue, useWindowDimensions, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { Text } from '@/ui/Text';
import { themedStyles, useTheme } from '@/ui/theme';
import { useWording } from '@/ui/wording';

const POINTER = { width: 14, height: 9 };

/** Where a reading lies between nothing and the personal best. The zone label beside it says the same in words. */
export function ZoneGauge({ value, scale }: { value: number; scale: ZoneScale }) {
  const { t, format } = useWording();
  const { colors, textScale } = useTheme();
  const styles = useStyles();
  const pointerAt: DimensionValue = `${Math.min(100, (value / scale.best) * 100)}%`;
  const widths = { red: scale.yellow, yellow: scale.green - scale.yellow, green: 100 - scale.green };
  // Each number ends where its zone ends, if there is room for it.
  const label = (text: string, room: number) => (
    <Text variant="caption" color="muted" numberOfLines={1} style={[styles.label, { flex: room }]}>
      {room >= 10 * textScale && text}
    </Text>
  );
  const hasRoomForWord = (useWindowDimensions().width * widths.green) / 100 >= 72 * textScale;
  const best = format.value('pef', scale.best);

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={[styles.pointer, { left: pointerAt }]}>
        <Svg {...POINTER}>
          <Polygon
            points={`0,0 ${POINTER.width},0 ${POINTER.width / 2},${POINTER.height}`}
            fill={colors.text}
          />
        </Svg>
      </View>
      <View style={styles.line}>
        {(['red', 'yellow', 'green'] as const).map((zone) => (
          <View key={zone} style={{ flex: widths[zone] }}>
            <View style={[styles.band, styles[zone]]} />
          </View>
        ))}
      </View>
      <View style={styles.line}>
        {label(format.value('pef', Math.ceil(scale.yellowFrom)), widths.red)}
        {label(format.value('pef', Math.ceil(scale.greenFrom)), widths.yellow)}
        {label(hasRoomForWord ? t('readings.best', { value: best }) : best, widths.green)}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  gauge: { gap: 3 },
  pointer: { width: POINTER.width, marginLeft: -POINTER.width / 2 },
  line: { flexDirection: 'row' },
  band: { height: 8, borderRadius: 4, marginHorizontal: 1 },
  red: { backgroundColor: colors.redMark },
  yellow: { backgroundColor: colors.yellowMark, borderWidth: 1, borderColor: colors.yellowText },
  green: { backgroundColor: colors.greenMark },
  label: { textAlign: 'right' },
}));
