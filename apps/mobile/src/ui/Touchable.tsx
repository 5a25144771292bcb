import type { KeyboardEvent } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { MIN_TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({ role = 'button', onPress, style, ...rest }: Props) {
  // On the web, the space bar presses only buttons, but should also work radios, tabs and switches.
  const keyboard = role !== 'button' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...keyboard}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
