import {randomUUID} from 'node:crypto';
import type {Transaction} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {getPrimaryStopKind} from '../bookings/bookingStops.ts';
import {getCompany} from '../company/getCompany.ts';
import {loadStopBookings} from './loadRoutes.ts';
import {recomputeRoute, type RouteDependencies} from './recomputeRoute.ts';
import {createBookingStop, type StopKind} from './routePlan.ts';

export interface NewRoute {
  date: string;
  startTime: string;
  driverId: string | null;
  jockeyId?: string | null;
  /** In driving order. `kind` defaults to that of the booking's primary stop. */
  stops: {bookingId: string; kind?: StopKind}[];
}

/** Inserts a route that the caller has validated, and returns its id. It assigns no booking. */
export async function insertRoute(
  transaction: Transaction,
  dependencies: RouteDependencies,
  {date, startTime, driverId, jockeyId = null, stops}: NewRoute,
): Promise<string> {
  const id = randomUUID();
  const {depotAddress} = await getCompany(transaction);
  const bookingsById = await loadStopBookings(
    transaction,
    stops.map(stop => stop.bookingId),
  );
  await recomputeRoute(transaction, dependencies, {
    id,
    date,
    startTime,
    driverId,
    jockeyId,
    avoidTolls: false,
    depotAddress,
    stops: stops.map(({bookingId, kind}) => {
      const booking = requireRecord(bookingsById.get(bookingId), 'Booking', bookingId);
      return createBookingStop(booking, kind ?? getPrimaryStopKind(booking));
    }),
  });
  return id;
}
