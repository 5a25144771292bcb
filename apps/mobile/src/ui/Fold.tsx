import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Column, Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FoldProps {
  label: string;
  startsOpen?: boolean;
  /** It cannot be closed meanwhile. */
  heldOpen?: boolean;
  children: ReactNode;
}

/** Folds rare fields away. They stay mounted, so a form still checks them. */
export function Fold({ label, startsOpen = false, heldOpen = false, children }: FoldProps) {
  const [opened, setOpened] = useState(startsOpen);
  if (heldOpen && !opened) setOpened(true);
  return (
    <Column gap="xs">
      <Touchable aria-expanded={opened} onPress={() => setOpened(!opened)}>
        <Inline gap="xs">
          <Text color="accent" strong>
            {label}
          </Text>
          <Icon shape={opened ? ChevronUp : ChevronDown} size={20} />
        </Inline>
      </Touchable>
      <Column gap="l" style={!opened && styles.hidden}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
