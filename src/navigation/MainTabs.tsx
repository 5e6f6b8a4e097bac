import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ItemListScreen } from '../screens/items/ItemListScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from '../types/navigation';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="lent" component={ItemListScreen} />
      <Tabs.Screen name="borrowed" component={ItemListScreen} />
      <Tabs.Screen name="people" component={PeopleScreen} />
      <Tabs.Screen name="settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
