import type {DeviceLocation} from '@/shared/services/DeviceLocation';

/** Behaves like a denied permission, so that the weather is the depot's. */
export function createFakeDeviceLocation(): DeviceLocation {
  return {getApproximatePosition: () => Promise.resolve(null)};
}
