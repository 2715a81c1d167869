import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { isAdmin, useCurrentProfile } from '@/api/session';
import { HasTabBarContext } from '@/components/bottomInset';
import { TabBar } from '@/components/TabBar';
import type { Tab } from '@/components/TabBarItem';
import { useUnreadMessageCount } from '@/features/messages/queries';

const ADMIN_TAB: Tab = { routeName: 'admin', label: 'Admin', icon: 'sliders' };

function useTabs(): Tab[] {
  const profile = useCurrentProfile();
  const unreadCount = useUnreadMessageCount();
  return [
    { routeName: 'index', label: 'Feed', icon: 'home' },
    { routeName: 'messages', label: 'Messages', icon: 'message-circle', badgeCount: unreadCount },
    { routeName: 'assistant', label: 'Assistant', icon: 'zap', hasRing: true },
    { routeName: 'training', label: 'Training', icon: 'book-open' },
    { routeName: 'more', label: 'More', icon: 'grid' },
    ...(isAdmin(profile) ? [ADMIN_TAB] : []),
  ];
}

export function TabsLayout() {
  const tabs = useTabs();
  return (
    <HasTabBarContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar state={state} navigation={navigation} tabs={tabs} />
        )}
        screenLayout={({ route, children }) =>
          tabs.some((tab) => tab.routeName === route.name) ? children : <Redirect href="/" />
        }
      >
        <Tabs.Screen name="index" />
      </Tabs>
    </HasTabBarContext>
  );
}
