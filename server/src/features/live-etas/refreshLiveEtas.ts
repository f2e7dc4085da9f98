import {inArray, sql} from 'drizzle-orm';
import {chunk} from 'es-toolkit';
import type {Database, Transaction} from '../../db/database.ts';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toRoute} from '../routes/getRoute.ts';
import {loadRoutes} from '../routes/loadRoutes.ts';
import {routes, routeStops} from '../routes/tables.ts';
import {announceLateArrivals, isPredictedLate} from './announceLateArrivals.ts';
import {claimDueRoutes} from './claimDueRoutes.ts';
import {predictArrivals, type Prediction} from './predictArrivals.ts';

/** Every write makes the phones refetch, so a smaller movement is not stored. */
const MIN_ETA_CHANGE_MS = 2 * 60_000;
/** Bounds how long a dispatcher's write waits for the assignment lock. */
const ROUTES_PER_TRANSACTION = 20;

interface RouteForecast {
  routeUpdatedAt: Date;
  predictions: Prediction[];
}

function isNoticeableChange(prediction: Prediction): boolean {
  const {stop, eta} = prediction;
  if (eta === null || stop.liveEta === null) {
    return eta !== stop.liveEta;
  }
  const wasLate = stop.lateMinutes > 0;
  return (
    Math.abs(eta.getTime() - stop.liveEta.getTime()) >= MIN_ETA_CHANGE_MS ||
    isPredictedLate(prediction) !== wasLate
  );
}

/** Omits the routes that were edited or deleted while their ETAs were being calculated. */
async function listCurrentPredictions(
  transaction: Transaction,
  forecastsByRouteId: Map<string, RouteForecast>,
): Promise<Prediction[]> {
  const versions = await transaction
    .select({id: routes.id, updatedAt: routes.updatedAt})
    .from(routes)
    .where(inArray(routes.id, [...forecastsByRouteId.keys()]));
  return versions.flatMap(({id, updatedAt}) => {
    const forecast = forecastsByRouteId.get(id);
    return forecast?.routeUpdatedAt.getTime() === updatedAt.getTime() ? forecast.predictions : [];
  });
}

async function saveForecasts(
  database: Database,
  forecastsByRouteId: Map<string, RouteForecast>,
): Promise<void> {
  await database.transaction(async transaction => {
    await lockAssignments(transaction);
    const predictions = await listCurrentPredictions(transaction, forecastsByRouteId);
    const rows = JSON.stringify(predictions.map(({stop, eta}) => ({id: stop.id, eta})));
    await transaction.execute(sql`
      update ${routeStops} set live_eta = prediction.eta
      from json_to_recordset(${rows}) as prediction(id uuid, eta timestamptz)
      where ${routeStops.id} = prediction.id`);
    await announceLateArrivals(transaction, predictions);
  });
}

/** Predicts the remaining arrivals of the routes that are due, and stores them. */
export async function refreshLiveEtas({
  database,
  clock,
  backgroundRoutingEngine,
}: Dependencies): Promise<void> {
  const dueRoutes = await claimDueRoutes(database, clock.now());
  const positionsByRouteId = new Map(dueRoutes.map(route => [route.routeId, route.position]));

  const forecastsByRouteId = new Map<string, RouteForecast>();
  for (const route of await loadRoutes(database, [...positionsByRouteId.keys()])) {
    const position = positionsByRouteId.get(route.id);
    const predictions = position
      ? await predictArrivals(backgroundRoutingEngine, toRoute(route), position, clock.now())
      : [];
    if (predictions.some(isNoticeableChange)) {
      forecastsByRouteId.set(route.id, {routeUpdatedAt: route.updatedAt, predictions});
    }
  }
  for (const entries of chunk([...forecastsByRouteId], ROUTES_PER_TRANSACTION)) {
    await saveForecasts(database, new Map(entries));
  }
}
