import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface Props {
  icon: IconShape;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props) {
  const styles = useStyles();
  return (
    <Column style={styles.frame}>
      <View style={styles.disc}>
        <Icon shape={icon} size={28} />
      </View>
      <Column gap="xs">
        <Text variant="section" centered>
          {title}
        </Text>
        {body && (
          <Text variant="secondary" color="muted" centered>
            {body}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { paddingVertical: space.l },
  disc: {
    alignSelf: 'center',
    padding: space.l,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
}));
