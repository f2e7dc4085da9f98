import type {ReactElement} from 'react';
import {attentionScreens} from '@/features/attention/screens';
import {bookingFormScreens} from '@/features/booking-form/screens';
import {bookingScreens} from '@/features/bookings/screens';
import {calendarScreens} from '@/features/calendar/screens';
import {chatScreens} from '@/features/chat/screens';
import {companyScreens} from '@/features/company/screens';
import {customerScreens} from '@/features/customers/screens';
import {dayPlanScreens} from '@/features/day-plan/screens';
import {documentScreens} from '@/features/documents/screens';
import {driverScreens} from '@/features/drivers/screens';
import {rateCardScreens} from '@/features/rate-cards/screens';
import {reportScreens} from '@/features/reports/screens';
import {routeScreens} from '@/features/routes/screens';
import {settingsScreens} from '@/features/settings/screens';
import {vehicleScreens} from '@/features/vehicles/screens';
import {RootStack} from '@/shared/navigation/RootStack';
import {HomeDrawer} from './HomeDrawer';

/** On iOS a screen's status bar style replaces that of the StatusBar component. */
const SCREEN_OPTIONS = {headerShown: false, statusBarStyle: 'light'} as const;

export function AppStack(): ReactElement {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Home" component={HomeDrawer} />
      {attentionScreens}
      {bookingFormScreens}
      {bookingScreens}
      {calendarScreens}
      {chatScreens}
      {companyScreens}
      {customerScreens}
      {dayPlanScreens}
      {documentScreens}
      {driverScreens}
      {rateCardScreens}
      {reportScreens}
      {routeScreens}
      {settingsScreens}
      {vehicleScreens}
    </RootStack.Navigator>
  );
}
