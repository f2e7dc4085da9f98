import {FORM_SCREEN_OPTIONS, RootStack} from '@/shared/navigation/RootStack';
import {EditBookingScreen} from './ui/EditBookingScreen';
import {NewBookingScreen} from './ui/NewBookingScreen';

export const bookingFormScreens = (
  <RootStack.Group screenOptions={FORM_SCREEN_OPTIONS}>
    <RootStack.Screen name="NewBooking" component={NewBookingScreen} />
    <RootStack.Screen name="EditBooking" component={EditBookingScreen} />
  </RootStack.Group>
);
