import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, SideBySide } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { space } from '@/ui/theme';

export const RemovableLine = ({
  label,
  onRemove,
  children,
}: {
  label: string;
  onRemove?(): void;
  children: ReactNode;
}) => (
  <Inline style={styles.line}>
    <View style={styles.fields}>
      <SideBySide narrowest={138}>{children}</SideBySide>
    </View>
    {onRemove && (
      <View style={styles.button}>
        <IconButton icon={X} label={label} onPress={onRemove} />
      </View>
    )}
  </Inline>
);

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', gap: 0 },
  fields: { flex: 1 },
  // Level with the inputs, under their labels.
  button: { marginTop: 28, marginRight: -space.s },
});
