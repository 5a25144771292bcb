import { View } from 'react-native';
import { Column, Footnote } from './layout';
import { themedStyles } from './theme';

export function Progress({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <Column
      gap="s"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Footnote>{label}</Footnote>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.divider, overflow: 'hidden' },
  done: { height: 8, backgroundColor: colors.accent },
}));
