import {FORM_SCREEN_OPTIONS, RootStack} from '@/shared/navigation/RootStack';
import {DriverFormScreen} from './ui/DriverFormScreen';
import {DriverProfileScreen} from './ui/DriverProfileScreen';
import {DriversScreen} from './ui/DriversScreen';

export const driverScreens = (
  <>
    <RootStack.Screen name="Drivers" component={DriversScreen} />
    <RootStack.Screen name="DriverProfile" component={DriverProfileScreen} />
    <RootStack.Screen
      name="DriverForm"
      component={DriverFormScreen}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
