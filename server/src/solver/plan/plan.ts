import type {Route} from './route.ts';
import {updateSchedule} from './schedule.ts';
import {
  getPlacement,
  linkShipment,
  unlinkShipment,
  type Placement,
  type Shipment,
} from './shipment.ts';
import type {Visit} from './Visit.ts';

/** The mutable solution that the search edits. Between two commits, removals precede insertions. */
export interface Plan {
  /** By stop index. */
  readonly visits: Visit[];
  readonly routes: Route[];
  readonly shipments: Shipment[];
  // The undo log.
  removals: Placement[];
  insertions: Placement[];
}

/** Does nothing if `shipment` is unplanned. */
export function removeShipment(plan: Plan, shipment: Shipment): void {
  if (shipment.route) {
    const placement = getPlacement(shipment, shipment.route);
    unlinkShipment(placement);
    plan.removals.push(placement);
  }
}

/** Removes the shipments of `route`, and returns them. */
export function clearRoute(plan: Plan, route: Route): Shipment[] {
  const shipments = plan.shipments.filter(shipment => shipment.route === route);
  shipments.forEach(shipment => removeShipment(plan, shipment));
  return shipments;
}

/** Requires that the route's schedule is current, and keeps it so. */
export function insertShipment(plan: Plan, placement: Placement): void {
  const {first, second} = placement.shipment;
  linkShipment(placement);
  updateSchedule(placement.route, first, second ?? first);
  plan.insertions.push(placement);
}

export function commitChanges(plan: Plan): void {
  plan.removals = [];
  plan.insertions = [];
}

export function rollBackChanges(plan: Plan): void {
  plan.insertions.reverse().forEach(unlinkShipment);
  plan.removals.reverse().forEach(linkShipment);
  commitChanges(plan);
}

/** Returns the placements that, linked in order, rebuild the committed plan. */
export function takeSnapshot(plan: Plan): Placement[] {
  plan.shipments.forEach(shipment => removeShipment(plan, shipment));
  const snapshot = plan.removals.toReversed();
  rollBackChanges(plan);
  return snapshot;
}

export function restoreSnapshot(plan: Plan, snapshot: Placement[]): void {
  plan.shipments.forEach(shipment => removeShipment(plan, shipment));
  snapshot.forEach(linkShipment);
  commitChanges(plan);
}
