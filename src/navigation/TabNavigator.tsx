import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CompareScreen } from '../screens/CompareScreen/CompareScreen';
import { IdentifyScreen } from '../screens/IdentifyScreen/IdentifyScreen';
import { MyListScreen } from '../screens/MyListScreen/MyListScreen';
import { SpeciesScreen } from '../screens/SpeciesScreen/SpeciesScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Species" component={SpeciesScreen} />
      <Tab.Screen name="Identify" component={IdentifyScreen} />
      <Tab.Screen name="Compare" component={CompareScreen} />
      <Tab.Screen name="MyList" component={MyListScreen} />
    </Tab.Navigator>
  );
}
