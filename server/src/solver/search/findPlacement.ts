import type {Route} from '../plan/route.ts';
import type {Placement, Shipment} from '../plan/shipment.ts';
import {createScan} from './scan.ts';
import {scanPairPositions} from './scanPairPositions.ts';
import {scanSinglePositions} from './scanSinglePositions.ts';
import type {Search} from './search.ts';

/** Returns the cheapest placement of `shipment` on `routes` that adds less than `costLimit`. */
export function findPlacement(
  search: Search,
  shipment: Shipment,
  routes: Route[],
  costLimit: number,
): Placement | null {
  const scan = createScan(search, shipment, costLimit);
  for (const route of routes) {
    if (shipment.requiredRoute && shipment.requiredRoute !== route) {
      continue;
    }
    if (shipment.second) {
      scanPairPositions(scan, route, shipment.second);
    } else {
      scanSinglePositions(scan, route);
    }
  }
  return scan.best;
}
