import {FORM_SCREEN_OPTIONS, RootStack} from '@/shared/navigation/RootStack';
import {AddPickupScreen} from './ui/AddPickupScreen';
import {AddRouteBookingsScreen} from './ui/AddRouteBookingsScreen';
import {EditRouteScreen} from './ui/EditRouteScreen';
import {NewRouteScreen} from './ui/NewRouteScreen';
import {RouteEditorScreen} from './ui/RouteEditorScreen';

export const routeScreens = (
  <>
    <RootStack.Screen name="RouteEditor" component={RouteEditorScreen} />
    <RootStack.Group screenOptions={FORM_SCREEN_OPTIONS}>
      <RootStack.Screen name="NewRoute" component={NewRouteScreen} />
      <RootStack.Screen name="EditRoute" component={EditRouteScreen} />
      <RootStack.Screen name="AddRouteBookings" component={AddRouteBookingsScreen} />
      <RootStack.Screen name="AddPickup" component={AddPickupScreen} />
    </RootStack.Group>
  </>
);
