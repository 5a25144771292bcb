import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { useAnnouncement } from './announce';
import { Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { COLUMN_WIDTH, MIN_TARGET, radius, space, themedStyles } from './theme';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const SHOWN_MS = { plain: 4000, withAction: 10_000 };

/** A form shows its toast and then leaves. Any later change of screen is the person moving on. */
const HANDOVER_MS = 400;

const useToast = create<{ toast?: Toast; shownAt: number }>(() => ({ shownAt: 0 }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Shows on whichever screen is in front, so it survives going back. No argument hides it. */
export function showToast(toast?: Toast): void {
  clearTimeout(timer);
  useToast.setState({ toast, shownAt: performance.now() });
  if (toast) timer = setTimeout(() => showToast(), SHOWN_MS[toast.action ? 'withAction' : 'plain']);
}

function hideUnlessJustShown(): void {
  if (performance.now() - useToast.getState().shownAt > HANDOVER_MS) showToast();
}

export function ToastHost({ bottom }: { bottom: number }) {
  const styles = useStyles();
  const focused = useIsFocused();
  const toast = useToast((state) => (focused ? state.toast : undefined));
  useEffect(() => (focused ? hideUnlessJustShown : undefined), [focused]);
  useAnnouncement(toast?.message);
  const action = toast?.action;
  return (
    <View role="status" style={[styles.host, { bottom: bottom + space.m }]}>
      {toast && (
        <Inline spread gap="l" style={[styles.toast, !action && styles.passive]}>
          <Text variant="secondary" color="background" style={styles.message}>
            {toast.message}
          </Text>
          {action && (
            <Touchable
              onPress={() => {
                showToast();
                action.onPress();
              }}
            >
              <Text variant="secondary" color="background" strong style={styles.action}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Inline>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 2 * space.l,
    minHeight: MIN_TARGET + space.xs,
    paddingHorizontal: space.l,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: space.m },
  action: { textDecorationLine: 'underline' },
}));
