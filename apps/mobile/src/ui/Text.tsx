import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, fontOf, type TypeStyle, useTheme } from './theme';

interface Props extends TextProps {
  variant?: TypeStyle;
  color?: ColorName;
  strong?: boolean;
  centered?: boolean;
  /** Makes it a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'text', strong, centered, heading, style, ...rest }: Props) {
  const { colors, textScale } = useTheme();
  return (
    <NativeText
      // The theme scales text itself, so that phones and browsers follow one rule.
      allowFontScaling={false}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.text,
        fontOf(variant, textScale),
        { color: colors[color] },
        strong && styles.strong,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
