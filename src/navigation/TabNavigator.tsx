import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HistoryPage } from '@/machines/pages/history/HistoryPage';
import { MachinesListPage } from '@/machines/pages/machinesList/MachinesListPage';
import { SetsListPage } from '@/sets/pages/setsList/SetsListPage';
import { SettingsPage } from '@/settings/pages/settings/SettingsPage';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Sets" component={SetsListPage} />
      <Tab.Screen name="Machines" component={MachinesListPage} />
      <Tab.Screen name="History" component={HistoryPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}
