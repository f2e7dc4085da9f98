import Geolocation from '@react-native-community/geolocation';
import {round} from 'es-toolkit';
import type {DeviceLocation} from '@/shared/services/DeviceLocation';

const POSITION_OPTIONS = {enableHighAccuracy: false, timeout: 10_000, maximumAge: 30 * 60_000};
/** About a kilometre, which is all that the weather needs. */
const DECIMAL_PLACE_COUNT = 2;

export const deviceLocation: DeviceLocation = {
  getApproximatePosition() {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: false,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    return new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({
            lat: round(coords.latitude, DECIMAL_PLACE_COUNT),
            lng: round(coords.longitude, DECIMAL_PLACE_COUNT),
          }),
        () => resolve(null),
        POSITION_OPTIONS,
      );
    });
  },
};
