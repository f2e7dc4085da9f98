import {eq} from 'drizzle-orm';
import {range, sortBy, uniq, zip} from 'es-toolkit';
import {getFirstRow} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {getDistanceMetres} from '../../lib/geo.ts';
import {findBestInsertion} from '../../solver/findBestInsertion.ts';
import {getPrimaryAddress} from '../bookings/bookingStops.ts';
import {getBooking} from '../bookings/getBooking.ts';
import {getDriverLoads} from '../bookings/getDriverLoads.ts';
import {getFinishedStopIds} from '../routes/getFinishedStopIds.ts';
import {loadRoutes, type StoredRoute} from '../routes/loadRoutes.ts';
import {getPathPoints, type StopBooking} from '../routes/routePlan.ts';
import {loadRoutableBookings} from '../routes/routeRules.ts';
import {toSolverInput, toSolverTime} from '../routes/solverProblem.ts';
import {routes, routeStops} from '../routes/tables.ts';
import {getTravelMatrix} from '../travel-times/getTravelMatrix.ts';
import {getElapsedSeconds} from './fleetProblem.ts';
import {skipUnreachable} from './measureStops.ts';
import {listBookingStops} from './planInputs.ts';
import type {RouteFit} from './schemas.ts';

/** Each route costs road searches, so only those that pass nearest to the booking are measured. */
const MAX_ROUTE_COUNT = 12;

async function loadNearestRoutes(
  {database}: Dependencies,
  booking: StopBooking,
): Promise<StoredRoute[]> {
  const rows = await database
    .select({routeId: routes.id, address: routeStops.address})
    .from(routes)
    .leftJoin(routeStops, eq(routeStops.routeId, routes.id))
    .where(eq(routes.date, booking.deliveryDate));
  const distances = rows.map(({routeId, address}) => ({
    routeId,
    metres: address ? getDistanceMetres(address, getPrimaryAddress(booking)) : Infinity,
  }));
  const routeIds = uniq(sortBy(distances, ['metres']).map(({routeId}) => routeId));
  return loadRoutes(database, routeIds.slice(0, MAX_ROUTE_COUNT));
}

/** A route under way continues from its last finished stop, now. */
async function fitBooking(
  dependencies: Dependencies,
  route: StoredRoute,
  booking: StopBooking,
): Promise<Omit<RouteFit, 'overload'> | null> {
  const {date} = route;
  const bookingStops = listBookingStops(booking);
  const stops = [...route.stops, ...bookingStops];
  const matrix = await getTravelMatrix(dependencies, getPathPoints({...route, stops}), route);
  const input = toSolverInput(date, stops, matrix);
  const finishedStopIds = getFinishedStopIds(route.stops);
  const passedStopCount = route.stops.findLastIndex(stop => finishedStopIds.has(stop.id)) + 1;
  const startTime = Math.max(
    toSolverTime(date, route.startTime),
    getElapsedSeconds(date, dependencies.clock.now()),
  );

  const insertion = findBestInsertion(
    {
      ...input,
      objective: 'lateness_then_duration',
      vehicles: [{startLocationIndex: passedStopCount, startTime}],
    },
    {
      jobIndex: input.jobs.length - 1,
      vehicleIndex: 0,
      stopIndexes: range(passedStopCount, route.stops.length),
    },
  );
  return (
    insertion && {
      routeId: route.id,
      routeUpdatedAt: route.updatedAt,
      driverName: route.driver?.name ?? null,
      stopCount: stops.length,
      stops: zip(bookingStops, insertion.positions).map(([{kind}, position]) => ({
        kind,
        index: passedStopCount + position,
      })),
      addedMinutes: Math.max(0, Math.round(insertion.addedDuration / 60)),
      addedLateMinutes: Math.max(0, Math.ceil(insertion.addedLateness / 60)),
    }
  );
}

/** Ranks the routes of the booking's day by the driving that it would add at its best position. */
export async function listRouteFits(
  dependencies: Dependencies,
  bookingId: string,
): Promise<RouteFit[]> {
  const {database} = dependencies;
  const {deliveryDate} = await getBooking(database, bookingId);
  const booking = getFirstRow(await loadRoutableBookings(database, [bookingId], deliveryDate));
  const loads = await getDriverLoads(database, [deliveryDate], {addedBookingIds: [bookingId]});

  const fits = await Promise.all(
    (await loadNearestRoutes(dependencies, booking)).map(async route => {
      const fit = await skipUnreachable(fitBooking(dependencies, route, booking));
      const overload =
        loads.find(load => load.driverId === route.driverId && load.exceededLimits.length > 0) ??
        null;
      return fit ? [{...fit, overload}] : [];
    }),
  );
  return sortBy(fits.flat(), ['addedMinutes', 'addedLateMinutes']);
}
