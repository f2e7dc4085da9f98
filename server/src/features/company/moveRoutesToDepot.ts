import {gte} from 'drizzle-orm';
import type {Transaction} from '../../db/database.ts';
import type {Address} from '../../http/schemas.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import {loadRoutes} from '../routes/loadRoutes.ts';
import {recomputeRoute, type RouteDependencies} from '../routes/recomputeRoute.ts';
import {limitRoutingTime} from '../routes/routeLegs.ts';
import {isWarehousePickup, type RoutePlan} from '../routes/routePlan.ts';
import {routes} from '../routes/tables.ts';

function replaceDepot(plan: RoutePlan, depotAddress: Address): RoutePlan {
  const stops = plan.stops.map(stop => {
    if (stop.booking) {
      return {...stop, address: stop.booking[`${stop.kind}Address`]};
    }
    return isWarehousePickup(stop, plan.depotAddress) ? {...stop, address: depotAddress} : stop;
  });
  return {...plan, depotAddress, stops};
}

/** Recomputes the routes from today on, after `moveWarehouseBookings` and under the assignment lock. */
export async function moveRoutesToDepot(
  transaction: Transaction,
  dependencies: RouteDependencies,
  depotAddress: Address,
): Promise<void> {
  const today = toBusinessDate(dependencies.clock.now());
  const rows = await transaction
    .select({id: routes.id})
    .from(routes)
    .where(gte(routes.date, today));
  const routeIds = rows.map(row => row.id);
  const routingEngine = limitRoutingTime(dependencies.routingEngine);

  for (const route of await loadRoutes(transaction, routeIds)) {
    const plan = replaceDepot(route, depotAddress);
    await recomputeRoute(transaction, {...dependencies, routingEngine}, plan);
  }
}
