import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gatePaidRoutes } from '../../components/subscription/gate';
import { Icon, type IconName } from '../../components/ui/icon';
import { useColors } from '../../hooks/use-colors';
import { LINE_WIDTH } from '../../lib/theme';

const TAB_BAR_HEIGHT = 54;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Today', icon: 'today' },
  { name: 'star', title: 'Star', icon: 'star' },
  { name: 'ask', title: 'Ask', icon: 'ask' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

export default function TabsLayout() {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={gatePaidRoutes}
      screenOptions={{
        headerShown: false,
        sceneStyle: { paddingTop: top },
        tabBarActiveTintColor: colors.cochineal,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.outline,
          borderTopWidth: LINE_WIDTH,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color }) => <Icon name={icon} color={color} /> }}
        />
      ))}
    </Tabs>
  );
}
