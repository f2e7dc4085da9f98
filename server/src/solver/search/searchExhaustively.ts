import type {Route} from '../plan/route.ts';
import {linkShipment, unlinkShipment, type Placement, type Shipment} from '../plan/shipment.ts';
import {getTotals, isBetter, type Totals} from '../plan/totals.ts';

interface Completion {
  placements: Placement[];
  totals: Totals;
}

function listPlacements(route: Route, shipment: Shipment): Placement[] {
  const placements = [];
  const end = shipment.fixedSuccessor ?? route.end;
  for (let visit = shipment.fixedPredecessor ?? route.start; visit !== end; visit = visit.next) {
    placements.push({shipment, route, beforeFirst: visit, beforeSecond: shipment.first});
    for (let later = visit.next; shipment.second && later !== end; later = later.next) {
      placements.push({shipment, route, beforeFirst: visit, beforeSecond: later});
    }
  }
  return placements;
}

function fitsSegments({first, second}: Shipment): boolean {
  return first.segment.freeSlotCount >= 0 && (second ?? first).segment.freeSlotCount >= 0;
}

/**
 * Tries every way to add `shipments` to `route`, ignoring capacity, and returns the one with the
 * least lateness, then the least driving. It leaves the route unchanged.
 */
export function searchExhaustively(route: Route, shipments: Shipment[]): Completion | null {
  const shipment = shipments[0];
  if (!shipment) {
    return {placements: [], totals: getTotals([route])};
  }
  const laterShipments = shipments.slice(1);
  let best: Completion | null = null;
  for (const placement of listPlacements(route, shipment)) {
    linkShipment(placement);
    const rest = fitsSegments(shipment) ? searchExhaustively(route, laterShipments) : null;
    unlinkShipment(placement);
    if (rest && (!best || isBetter(rest.totals, best.totals, 'lateness_then_duration'))) {
      best = {placements: [placement, ...rest.placements], totals: rest.totals};
    }
  }
  return best;
}
