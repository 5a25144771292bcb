import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type ColorName, radius, space, useLargeText, useTheme } from './theme';

const looks = {
  primary: { ground: 'accent', ink: 'onAccent' },
  tinted: { ground: 'accentTint', ink: 'accent' },
  surface: { ground: 'surface', ink: 'accent' },
  plain: { ink: 'accent' },
  destructive: { ink: 'redText' },
  emergency: { ground: 'redMark', ink: 'onRed' },
} satisfies Record<string, { ground?: ColorName; ink: ColorName }>;

export type ButtonLook = keyof typeof looks;

interface Props {
  label: string;
  onPress(): void;
  look?: ButtonLook;
  icon?: IconShape;
  /** Smaller, for use inside a row or beside a heading. */
  compact?: boolean;
  /** Ignores taps, without changing how it looks. */
  busy?: boolean;
  /** For screen readers, where the label alone is ambiguous. Begin it with the label. */
  spokenLabel?: string;
}

export function Button({ label, onPress, look = 'primary', icon, compact, busy, spokenLabel }: Props) {
  const { colors } = useTheme();
  const isLarge = useLargeText();
  const { ground, ink }: { ground?: ColorName; ink: ColorName } = looks[look];
  return (
    <Touchable
      onPress={onPress}
      disabled={busy}
      aria-label={spokenLabel}
      style={[
        styles.button,
        !compact && styles.large,
        ground && [styles.filled, { backgroundColor: colors[ground] }],
      ]}
    >
      {icon && !isLarge && <Icon shape={icon} color={ink} size={compact ? 18 : 20} />}
      <Text variant={compact ? 'secondary' : 'body'} color={ink} strong centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  busy,
}: Pick<Props, 'label' | 'onPress' | 'busy'> & { icon: IconShape }) {
  return (
    <Touchable onPress={onPress} disabled={busy} aria-label={label} style={styles.iconButton}>
      <Icon shape={icon} size={24} color={busy ? 'border' : 'accent'} />
    </Touchable>
  );
}

/** Equal columns that become rows on a narrow screen or with large text. */
export function SideBySide({ narrowest = 150, children }: { narrowest?: number; children: ReactNode }) {
  const flexBasis = narrowest * useTheme().textScale;
  return (
    <View style={styles.sideBySide}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderRadius: radius.control,
  },
  large: { minHeight: 54, paddingVertical: space.s },
  filled: { paddingHorizontal: space.m },
  iconButton: { alignItems: 'center' },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  column: { flexGrow: 1, flexShrink: 1 },
});
