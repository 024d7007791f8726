import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BottomBar } from '@/components/navigation/BottomBar';
import type { TabRoutes } from '@/types/navigation';
import { DiscoverStack } from './DiscoverStack';
import { LibraryStack } from './LibraryStack';
import { PlannerStack } from './PlannerStack';
import { ProfileStack } from './ProfileStack';
import { ShoppingStack } from './ShoppingStack';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderBottomBar(props: BottomTabBarProps) {
  return <BottomBar {...props} />;
}

export function Tabs() {
  return (
    <Tab.Navigator
      detachInactiveScreens={false}
      tabBar={renderBottomBar}
      screenOptions={{ headerShown: false }}>
      <Tab.Screen name="DiscoverTab" component={DiscoverStack} />
      <Tab.Screen name="PlannerTab" component={PlannerStack} />
      <Tab.Screen name="ShoppingTab" component={ShoppingStack} />
      <Tab.Screen name="LibraryTab" component={LibraryStack} />
      <Tab.Screen name="ProfileTab" component={ProfileStack} />
    </Tab.Navigator>
  );
}
