import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar, TABS } from '@/components/shell/tab-bar';
import { usePreloadedTabs } from '@/hooks/use-preloaded-tabs';

export default function TabsLayout(): ReactNode {
  const preloadedTabs = usePreloadedTabs();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: !preloadedTabs.includes(name) }} />
      ))}
    </Tabs>
  );
}
