import { HIGHEST_LEVEL, type Level } from '@asthma-diary/core/pollen/scale';
import { View } from 'react-native';
import { radius, themedStyles } from '@/ui/theme';

const STEPS = Array.from({ length: HIGHEST_LEVEL }, (_, step) => step + 1);

/** Five rising bars. Decorative: the number or the word beside it carries the meaning. */
export function Meter({ level }: { level: Level }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {STEPS.map((step) => (
        <View key={step} style={[styles.bar, { height: 4 + step * 3 }, step <= level && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: radius.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.accent },
}));
