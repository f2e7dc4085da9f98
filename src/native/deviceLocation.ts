import type {DeviceLocation} from '@/shared/services/DeviceLocation';

export const deviceLocation: DeviceLocation = {};
