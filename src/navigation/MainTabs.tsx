import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { type MainTabParams, Routes } from '../routes';
import { FloatingTabBar } from './FloatingTabBar';
import { useDueOverlays, useReminderNavigation } from './useAutomaticNavigation';

const Tabs = createBottomTabNavigator<MainTabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function MainTabs(): ReactElement {
  useDueOverlays();
  useReminderNavigation();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name={Routes.home} component={HomeScreen} />
      <Tabs.Screen name={Routes.history} component={HistoryScreen} />
      <Tabs.Screen name={Routes.settings} component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
