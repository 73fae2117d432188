import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {SavedLocationsScreen} from '@/features/saved-locations/ui/SavedLocationsScreen';
import {JobsScreen} from '../screens/JobsScreen';
import {PayslipsScreen} from '../screens/PayslipsScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Jobs" getComponent={() => JobsScreen} />
      <Tab.Screen
        name="SavedLocations"
        getComponent={() => SavedLocationsScreen}
      />
      <Tab.Screen name="Payslips" getComponent={() => PayslipsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
