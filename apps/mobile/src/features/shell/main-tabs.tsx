import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui';
import { useSanctions } from '@/data/boards/use-moderation';
import { space, typeface, usePalette } from '@/theme';

const TAB_BAR_HEIGHT = 60;

export function MainTabs(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const unreadCount = useSanctions().filter(({ seen }) => !seen).length;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        // The bar cannot grow, so larger text would be cut off.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: typeface.semibold, fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: space.xs },
      }}
    >
      <Tabs.Screen name="index" options={tab('Log', 'barbell', 'barbell-outline')} />
      <Tabs.Screen
        name="progress"
        options={tab('Progress', 'stats-chart', 'stats-chart-outline')}
      />
      <Tabs.Screen
        name="leaderboard"
        options={{
          ...tab('Leaderboard', 'podium', 'podium-outline'),
          tabBarBadge: unreadCount > 0 ? unreadCount : undefined,
          tabBarBadgeStyle: {
            backgroundColor: palette.text,
            color: palette.canvas,
            fontFamily: typeface.semibold,
          },
        }}
      />
      <Tabs.Screen name="profile" options={tab('Profile', 'person', 'person-outline')} />
    </Tabs>
  );
}

function tab(title: string, openIcon: IconName, closedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? openIcon : closedIcon} ink={focused ? 'accent' : 'muted'} size={24} />
    ),
  };
}
