import {eq} from 'drizzle-orm';
import type {Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {assertValidWindow, type TimeWindow} from '../booking-editor/assertValidWindow.ts';
import {insertBookingEvents, type ChangeContext} from '../bookings/insertBookingEvents.ts';
import {bookings} from '../bookings/tables.ts';
import {editRoute} from './editRoute.ts';
import {routeErrors} from './errors.ts';
import {getFinishedStopIds} from './getFinishedStopIds.ts';
import type {StopParams, StopWindowInput} from './inputSchemas.ts';
import {isPrimaryStop, type PlannedStop, type StopBooking} from './routePlan.ts';
import type {Route} from './schemas.ts';

function requireStop(stops: PlannedStop[], stopId: string): PlannedStop {
  const stop = stops.find(({id}) => id === stopId);
  return requireRecord(stop, 'Stop', stopId);
}

async function saveBookingWindow(
  transaction: Transaction,
  context: ChangeContext,
  booking: StopBooking,
  window: TimeWindow,
): Promise<void> {
  const from = `${booking.windowStart}–${booking.windowEnd}`;
  const to = `${window.windowStart}–${window.windowEnd}`;
  if (from === to) {
    return;
  }
  await transaction.update(bookings).set(window).where(eq(bookings.id, booking.id));
  await insertBookingEvents(transaction, context, [
    {bookingId: booking.id, type: 'edited', detail: {changes: [{field: 'window', from, to}]}},
  ]);
}

/** Sets a stop's window, and that of its booking if it is the primary stop. */
export function setStopWindow(
  dependencies: Dependencies,
  actorId: string,
  {id: routeId, stopId}: StopParams,
  {updatedAt, ...window}: StopWindowInput,
): Promise<Route> {
  assertValidWindow(window);
  const context = {actorId, at: dependencies.clock.now()};
  return editRoute(dependencies, {
    routeId,
    updatedAt,
    allowsEstimatedPath: true,
    getChanges({stops}) {
      const editedStop = requireStop(stops, stopId);
      if (getFinishedStopIds(stops).has(stopId)) {
        throw routeErrors.create('stop_finished', `Stop ${stopId} is finished`);
      }
      return {stops: stops.map(stop => (stop === editedStop ? {...stop, ...window} : stop))};
    },
    async afterSave(transaction, {stops}) {
      const stop = requireStop(stops, stopId);
      if (stop.booking && isPrimaryStop(stop)) {
        await saveBookingWindow(transaction, context, stop.booking, window);
      }
    },
  });
}

/** Removes a stop. Removing a booking's primary stop also removes its other end. */
export function removeStop(
  dependencies: Dependencies,
  {id: routeId, stopId}: StopParams,
  updatedAt: Date,
): Promise<Route> {
  return editRoute(dependencies, {
    routeId,
    updatedAt,
    allowsEstimatedPath: true,
    getChanges({stops}) {
      const removedStop = requireStop(stops, stopId);
      return {
        stops: isPrimaryStop(removedStop)
          ? stops.filter(stop => stop.booking?.id !== removedStop.booking?.id)
          : stops.filter(stop => stop !== removedStop),
      };
    },
  });
}
