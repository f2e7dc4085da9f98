import {and, between, eq} from 'drizzle-orm';
import type {Database} from '../../src/db/database.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {issueToken} from '../../src/features/auth/accessTokens.ts';
import {recordHeartbeat} from '../../src/features/driver-api/recordHeartbeat.ts';
import {refreshLiveEtas} from '../../src/features/live-etas/refreshLiveEtas.ts';
import {toRoute} from '../../src/features/routes/getRoute.ts';
import {loadRoutes, type StoredRoute} from '../../src/features/routes/loadRoutes.ts';
import {getPathPoints} from '../../src/features/routes/routePlan.ts';
import {routes} from '../../src/features/routes/tables.ts';
import {positionPings} from '../../src/features/tracking/tables.ts';
import {getLegs} from '../../src/features/travel-times/getLegs.ts';
import {getVehicle} from '../../src/features/vehicles/listVehicles.ts';
import {vehicleStates} from '../../src/features/vehicles/tables.ts';
import {addDays, toBusinessDate} from '../../src/lib/businessTime.ts';
import {buildRoutePings, type SeededPing} from './buildRoutePings.ts';
import {listDemoVehicles, type DemoVehicle} from './demoFleet.ts';
import {seedLateStop} from './seedLateStop.ts';

const PAST_DAY_COUNT = 7;
const OFFLINE_DURATION_MS = 26 * 60_000;

async function listRecentRoutes(
  database: Database,
  vehicleId: string,
  today: string,
): Promise<StoredRoute[]> {
  const isRecent = between(routes.date, addDays(today, -PAST_DAY_COUNT), today);
  const rows = await database
    .select({id: routes.id})
    .from(routes)
    .where(and(eq(routes.vehicleId, vehicleId), isRecent, eq(routes.isPathEstimated, false)));
  return loadRoutes(
    database,
    rows.map(row => row.id),
  );
}

async function savePings(
  database: Database,
  vehicle: DemoVehicle,
  pings: SeededPing[],
): Promise<void> {
  const lastPing = pings.at(-1);
  if (!lastPing) {
    return;
  }
  const {id: vehicleId, driverId, batteryPct} = vehicle;
  const state = {
    ...lastPing,
    vehicleId,
    batteryPct,
    lastPingAt: lastPing.at,
    positionAt: lastPing.at,
  };
  await database
    .insert(positionPings)
    .values(pings.map(ping => ({...ping, vehicleId})))
    .onConflictDoNothing();
  await database
    .insert(vehicleStates)
    .values(state)
    .onConflictDoUpdate({target: vehicleStates.vehicleId, set: state});
  if (driverId) {
    await recordHeartbeat(database, driverId, lastPing.at);
  }
}

async function seedVehicleTrail(dependencies: Dependencies, vehicle: DemoVehicle): Promise<void> {
  const now = dependencies.clock.now();
  const today = toBusinessDate(now);
  const endTime = now.getTime() - (vehicle.isOffline ? OFFLINE_DURATION_MS : 0);
  const storedVehicle = await getVehicle(dependencies, vehicle.id);
  if (!storedVehicle.lastPingAt) {
    await issueToken(dependencies.database, {subjectType: 'tracker', subjectId: vehicle.id}, null);
  }
  const lastPingAt = storedVehicle.lastPingAt ?? new Date(0);

  const pings: SeededPing[] = [];
  for (const route of await listRecentRoutes(dependencies.database, vehicle.id, today)) {
    const legs = await getLegs(dependencies, getPathPoints(route), route);
    pings.push(...buildRoutePings(toRoute(route), legs, endTime));
    if (vehicle.isLate && route.date === today && toBusinessDate(lastPingAt) < today) {
      await seedLateStop(dependencies, toRoute(route));
    }
  }
  pings.sort((a, b) => a.at.getTime() - b.at.getTime());
  const lastPing = pings.at(-1);
  if (!vehicle.isOffline && lastPing && lastPing.at < now) {
    pings.push({...lastPing, at: now, speedKmh: 0});
  }
  await savePings(
    dependencies.database,
    vehicle,
    pings.filter(ping => ping.at > lastPingAt),
  );
}

/** Adds the pings that each demo vehicle would have sent since its last one, for up to a week. */
export async function seedTrails(dependencies: Dependencies): Promise<void> {
  const demoVehicles = await listDemoVehicles(dependencies.database);
  for (const vehicle of demoVehicles) {
    await seedVehicleTrail(dependencies, vehicle);
  }
  await refreshLiveEtas(dependencies);
}
