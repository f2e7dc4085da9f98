import type {Shipment} from '../plan/shipment.ts';
import type {Visit} from '../plan/Visit.ts';
import {drawItem, shuffleItems} from './random.ts';
import type {Search} from './search.ts';

const SORT_PROBABILITY = 0.5;

/** Each key puts first the shipments that are hardest to insert by one measure. */
const SORT_KEYS: ((shipment: Shipment, depot: Visit) => number)[] = [
  ({first}) => first.windowEnd - first.windowStart,
  ({first}) => first.windowStart,
  ({first}) => -first.windowEnd,
  ({first}, depot) => -depot.getDurationTo(first),
  ({load}) => -(load?.weight ?? 0),
  ({requiredRoute}) => (requiredRoute ? 0 : 1),
];

/** Puts `shipments` in a random order, or sorts them by a random key. */
export function orderShipments({plan, random}: Search, shipments: Shipment[]): void {
  shuffleItems(random, shipments);
  if (random() < SORT_PROBABILITY) {
    const getKey = drawItem(random, SORT_KEYS);
    const depot = drawItem(random, plan.routes).start;
    shipments.sort((left, right) => getKey(left, depot) - getKey(right, depot));
  }
}
