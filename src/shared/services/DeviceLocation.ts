import type {Coordinates} from './MapView';

export interface DeviceLocation {
  /** Asks for permission the first time. Resolves to null if it is denied or no position is found. */
  getApproximatePosition: () => Promise<Coordinates | null>;
}
