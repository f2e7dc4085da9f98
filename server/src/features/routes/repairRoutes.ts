import {and, eq, gte} from 'drizzle-orm';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import {loadRoutes} from './loadRoutes.ts';
import {getRouteLegsOrEstimates} from './routeLegs.ts';
import {saveRoute} from './saveRoute.ts';
import {routes} from './tables.ts';

/** Recomputes the routes from today on that have an estimated leg. */
export async function repairRoutes(dependencies: Dependencies): Promise<void> {
  const {database, clock, backgroundRoutingEngine: routingEngine} = dependencies;
  const rows = await database
    .select({id: routes.id})
    .from(routes)
    .where(and(gte(routes.date, toBusinessDate(clock.now())), eq(routes.isPathEstimated, true)));
  const routeIds = rows.map(row => row.id);

  for (const route of await loadRoutes(database, routeIds)) {
    const legs = await getRouteLegsOrEstimates({database, clock, routingEngine}, route);
    if (legs.some(leg => leg.isEstimated)) {
      continue;
    }
    await database.transaction(async transaction => {
      await lockAssignments(transaction);
      const isSameVersion = and(eq(routes.id, route.id), eq(routes.updatedAt, route.updatedAt));
      if ((await transaction.$count(routes, isSameVersion)) > 0) {
        await saveRoute(transaction, dependencies, {plan: route, legs});
      }
    });
  }
}
