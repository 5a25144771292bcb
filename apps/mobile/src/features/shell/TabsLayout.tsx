import { useIsFocused } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Pill from 'lucide-react-native/icons/pill';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { COLUMN_WIDTH, radius, space, ThemeContext, themedStyles, useTheme } from '@/ui/theme';
import { useWording } from '@/ui/wording';

const tabs = [
  { route: 'index', name: 'home', icon: House },
  { route: 'trends', name: 'trends', icon: ChartLine },
  { route: 'medicines', name: 'medicines', icon: Pill },
  { route: 'settings', name: 'settings', icon: Settings },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWording();
  const styles = useStyles();
  const theme = useTheme();
  // As in the systems' own tab bars, labels keep their size: four of them share the width.
  const fixedText = useMemo(() => ({ ...theme, textScale: 1 }), [theme]);
  return (
    <ThemeContext value={fixedText}>
      <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ route, name, icon }) => {
            const selected = state.routes[state.index]?.name === route;
            const color = selected ? 'accent' : 'muted';
            return (
              <Touchable
                key={route}
                role="tab"
                aria-selected={selected}
                onPress={() => navigation.navigate(route)}
                style={styles.tab}
              >
                <View style={[styles.indicator, selected && styles.selected]}>
                  <Icon shape={icon} color={color} />
                </View>
                <Text variant="caption" color={color} strong={selected} numberOfLines={1}>
                  {t(`common.tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </ThemeContext>
  );
}

/** In a browser the other tabs stay in the page, where the keyboard would reach their hidden buttons. */
const TabContent = ({ children }: { children: ReactNode }) => (
  <View {...{ inert: !useIsFocused() }} style={useStyles().content}>
    {children}
  </View>
);

export function TabsLayout() {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={aboveTabBar}>
          <TabContent>{children}</TabContent>
        </SafeAreaInsetsContext>
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  content: { flex: 1 },
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: '20%', alignItems: 'center', paddingVertical: 6, gap: 1 },
  indicator: { paddingHorizontal: space.l, paddingVertical: space.xs, borderRadius: radius.pill },
  selected: { backgroundColor: colors.accentTint },
}));
