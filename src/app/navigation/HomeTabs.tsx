import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {BookingsScreen} from '@/features/bookings/ui/BookingsScreen';
import {InboxScreen} from '@/features/chat/ui/InboxScreen';
import {DispatchScreen} from '@/features/dispatch/ui/DispatchScreen';
import {RoutesScreen} from '@/features/routes/ui/RoutesScreen';
import {VehiclesScreen} from '@/features/vehicles/ui/VehiclesScreen';
import type {TabParamList} from '@/shared/navigation/paramLists';
import {HasBottomBarContext} from '@/shared/ui/layout/useBottomInset';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function HomeTabs(): ReactElement {
  return (
    <HasBottomBarContext value>
      <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
        <Tabs.Screen name="Dispatch" component={DispatchScreen} />
        <Tabs.Screen name="Bookings" component={BookingsScreen} />
        <Tabs.Screen name="Routes" component={RoutesScreen} />
        <Tabs.Screen name="Vehicles" component={VehiclesScreen} />
        <Tabs.Screen name="Inbox" component={InboxScreen} />
      </Tabs.Navigator>
    </HasBottomBarContext>
  );
}
