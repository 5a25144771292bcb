import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface GapProps extends ViewProps {
  gap?: keyof typeof space;
}

export const Column = ({ gap = 'm', style, ...rest }: GapProps) => (
  <View {...rest} style={[{ gap: space[gap] }, style]} />
);

interface InlineProps extends GapProps {
  /** Pushes the first and last child apart. */
  spread?: boolean;
  wrap?: boolean;
}

export const Inline = ({ gap = 's', spread, wrap, style, ...rest }: InlineProps) => (
  <View
    {...rest}
    style={[styles.inline, { gap: space[gap] }, spread && styles.spread, wrap && styles.wrap, style]}
  />
);

export const Card = ({ style, ...rest }: GapProps) => <Column {...rest} style={[useStyles().card, style]} />;

interface SectionProps {
  title: string;
  /** A link beside the title. */
  action?: ReactNode;
  children?: ReactNode;
}

export const Section = ({ title, action, children }: SectionProps) => (
  <Column gap="s" style={!action && styles.section}>
    <Inline spread wrap>
      <Text variant="section" heading={2}>
        {title}
      </Text>
      {action}
    </Inline>
    {children}
  </Column>
);

/** Small print under a group. */
export const Footnote = ({ children }: { children: ReactNode }) => (
  <Text variant="secondary" color="muted">
    {children}
  </Text>
);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  section: { marginTop: space.m },
});

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, padding: space.l },
}));
