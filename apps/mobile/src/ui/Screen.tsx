import { useFocusEffect } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useCallback, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setPageTitle } from '@/platform/page';
import { IconButton } from './Button';
import { Column, Footnote, Inline } from './layout';
import { goBack } from './navigation';
import { useOwner } from './owner';
import { Text } from './Text';
import { COLUMN_WIDTH, space, themedStyles, useLargeText } from './theme';
import { ToastHost } from './toast';
import { useWording } from './wording';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab or a first screen: a large title and no way back. */
  top?: boolean;
  /** A button beside the title. */
  action?: ReactNode;
  /** Stays in reach of the thumb, above the keyboard. */
  footer?: ReactNode;
  /** For a screen whose child is a list that scrolls by itself. */
  list?: boolean;
  /** Names the warning at the top. A new one is scrolled into view. */
  warning?: string;
  children?: ReactNode;
}

/** Waits for the focus, since a browser cannot scroll a screen that lies behind a form. */
function useScrollToWarning(warning?: string) {
  const scroll = useRef<ScrollView>(null);
  const shown = useRef(warning);
  useFocusEffect(
    useCallback(() => {
      if (warning && warning !== shown.current) scroll.current?.scrollTo({ y: 0, animated: false });
      shown.current = warning;
    }, [warning]),
  );
  return scroll;
}

export function Screen({ title, subtitle, top, action, footer, list, warning, children }: ScreenProps) {
  const { t } = useWording();
  const styles = useStyles();
  const isLarge = useLargeText();
  const owner = useOwner();
  // Inside the tabs, the tab bar has already taken the bottom inset.
  const insets = useSafeAreaInsets();
  const scroll = useScrollToWarning(warning);
  useFocusEffect(useCallback(() => setPageTitle(`${title} – ${t('common.appName')}`), [title, t]));

  return (
    <View
      role="main"
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: footer ? insets.bottom : 0,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Inline gap="xs" style={[styles.column, top ? styles.topHeader : styles.header]}>
          {!top && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />}
          <Inline spread wrap={top || isLarge} style={styles.titles}>
            <View style={[styles.title, !top && styles.smallTitle]}>
              <Text variant={top ? 'title' : 'section'} heading={1}>
                {title}
              </Text>
              {owner && !owner.switcher && (
                <Text variant="secondary" color="accent" strong numberOfLines={1}>
                  {owner.name}
                </Text>
              )}
              {subtitle && <Footnote>{subtitle}</Footnote>}
            </View>
            {action && <View>{action}</View>}
          </Inline>
        </Inline>
        {owner?.switcher && <View style={[styles.column, styles.switcher]}>{owner.switcher}</View>}
        <View style={styles.fill}>
          {list ? (
            <View style={[styles.column, styles.fill]}>{children}</View>
          ) : (
            <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" tabIndex={0} style={styles.scroll}>
              <Column style={[styles.column, styles.content, { paddingBottom: space.xxl + insets.bottom }]}>
                {children}
              </Column>
            </ScrollView>
          )}
          <ToastHost bottom={footer ? 0 : insets.bottom} />
        </View>
        {footer && (
          <View style={styles.footer}>
            <Column gap="s" style={[styles.column, styles.footerContent]}>
              {footer}
            </Column>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scroll: { outlineOffset: -2 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  topHeader: { paddingHorizontal: space.l, paddingTop: space.l, paddingBottom: space.s },
  header: { paddingLeft: space.xs, paddingRight: space.l, paddingVertical: space.xs },
  switcher: { paddingHorizontal: space.l, paddingBottom: space.xs },
  titles: { flex: 1, rowGap: 0 },
  title: { flexShrink: 1 },
  // Only a title of two lines is taller than the back button.
  smallTitle: { paddingVertical: space.xs },
  content: { paddingHorizontal: space.l, paddingTop: space.xs },
  footer: { borderTopWidth: 1, borderColor: colors.divider },
  footerContent: { paddingHorizontal: space.l, paddingVertical: space.m },
}));
