import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabScope } from '@/components/shell/ScreenScope';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScope>{children}</TabScope>}
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} onSelect={(name) => navigation.navigate(name)} />
      )}
    />
  );
}
