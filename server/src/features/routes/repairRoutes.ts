import {and, eq, gte, or, sql} from 'drizzle-orm';
import {isEqual} from 'es-toolkit';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import {getCompany} from '../company/getCompany.ts';
import {company} from '../company/tables.ts';
import {loadRoutes} from './loadRoutes.ts';
import {getRouteLegsOrEstimates} from './routeLegs.ts';
import {saveRoute} from './saveRoute.ts';
import {routes} from './tables.ts';

/** Recomputes the routes from today on that have an estimated leg or start at a former depot. */
export async function repairRoutes(dependencies: Dependencies): Promise<void> {
  const {database, clock, backgroundRoutingEngine: routingEngine} = dependencies;
  const {depotAddress} = await getCompany(database);
  const rows = await database
    .select({id: routes.id})
    .from(routes)
    .where(
      and(
        gte(routes.date, toBusinessDate(clock.now())),
        or(
          eq(routes.isPathEstimated, true),
          sql`${routes.depotAddress} is distinct from (select depot_address from ${company})`,
        ),
      ),
    );
  const routeIds = rows.map(row => row.id);

  for (const route of await loadRoutes(database, routeIds)) {
    const plan = {...route, depotAddress};
    const legs = await getRouteLegsOrEstimates({database, clock, routingEngine}, plan);
    if (legs.some(leg => leg.isEstimated) && isEqual(depotAddress, route.depotAddress)) {
      continue;
    }
    await database.transaction(async transaction => {
      await lockAssignments(transaction);
      const isSameVersion = and(eq(routes.id, route.id), eq(routes.updatedAt, route.updatedAt));
      if ((await transaction.$count(routes, isSameVersion)) > 0) {
        await saveRoute(transaction, dependencies, plan, legs);
      }
    });
  }
}
