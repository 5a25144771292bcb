import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Card, Column, Inline } from './layout';
import { Text } from './Text';
import { type ColorName, space, useLargeText, useTheme } from './theme';

/** Yellow and red belong to zones and emergencies. Everything else is blue or quiet. */
const tones = {
  info: { ground: 'accentTint', ink: 'accent' },
  quiet: { ground: 'sunken', ink: 'muted' },
  yellow: { ground: 'yellowBand', ink: 'yellowText' },
  red: { ground: 'redBand', ink: 'redText' },
} satisfies Record<string, { ground: ColorName; ink: ColorName }>;

interface Props {
  tone?: keyof typeof tones;
  icon: IconShape;
  title: string;
  /** Several are set apart, since each may wrap. */
  body?: string | string[];
  /** One compact button, beside the text where it fits. */
  action?: ReactNode;
  /** Anything more, under the text. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', icon, title, body, action, children }: Props) {
  const { colors, textScale } = useTheme();
  const isLarge = useLargeText();
  const { ground, ink } = tones[tone];
  // The button moves under the text rather than break a long word, such as a medicine's name.
  const narrowest = Math.max(190, ...title.split(' ').map((word) => 34 + word.length * 9.5));
  return (
    <Card style={{ backgroundColor: colors[ground] }}>
      <Inline wrap style={styles.line}>
        <Inline gap="m" style={[styles.message, { flexBasis: narrowest * textScale }]}>
          {!isLarge && <Icon shape={icon} color={ink} />}
          <Column gap="xs" style={styles.texts}>
            <Text strong>{title}</Text>
            {[...new Set([body || []].flat())].map((line) => (
              <Text key={line} variant="secondary">
                {line}
              </Text>
            ))}
          </Column>
        </Inline>
        {action && <View style={styles.action}>{action}</View>}
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  texts: { flex: 1 },
  // The button's target reaches into the card's padding rather than making the card taller.
  action: { marginVertical: -space.m },
});
