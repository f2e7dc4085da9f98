import {FORM_SCREEN_OPTIONS, RootStack} from '@/shared/navigation/RootStack';
import {FleetMapScreen} from './ui/FleetMapScreen';
import {VehicleDetailScreen} from './ui/VehicleDetailScreen';
import {VehicleFormScreen} from './ui/VehicleFormScreen';

export const vehicleScreens = (
  <>
    <RootStack.Screen name="FleetMap" component={FleetMapScreen} />
    <RootStack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
    <RootStack.Screen
      name="VehicleForm"
      component={VehicleFormScreen}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
