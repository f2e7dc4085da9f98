import type {DeviceLocation} from '@/shared/services/DeviceLocation';

export function createFakeDeviceLocation(): DeviceLocation {
  return {};
}
