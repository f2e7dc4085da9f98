import Geolocation from '@react-native-community/geolocation';
import {round} from 'es-toolkit';
import {PermissionsAndroid, Platform} from 'react-native';
import type {DeviceLocation} from '@/shared/services/DeviceLocation';
import {enqueuePermissionRequest} from './enqueuePermissionRequest';

const POSITION_OPTIONS = {enableHighAccuracy: false, timeout: 10_000, maximumAge: 30 * 60_000};
/** About a kilometre, which is all that the weather needs. */
const DECIMAL_PLACE_COUNT = 2;

/** Replaces the library's own request, which includes the fine location that the manifest omits. */
async function requestAndroidPermission(): Promise<boolean> {
  const status = await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
  return status === 'granted';
}

export const deviceLocation: DeviceLocation = {
  async getApproximatePosition() {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && !(await enqueuePermissionRequest(requestAndroidPermission))) {
      return null;
    }
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid,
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
