import {eq} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {lockAssignments} from '../../db/lockAssignments.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {routes} from './tables.ts';

/** Deletes the route and its stops. The bookings keep their driver. */
export async function deleteRoute(database: Database, routeId: string): Promise<void> {
  await database.transaction(async transaction => {
    await lockAssignments(transaction);
    const [deletedRoute] = await transaction
      .delete(routes)
      .where(eq(routes.id, routeId))
      .returning({id: routes.id});
    requireRecord(deletedRoute, 'Route', routeId);
  });
}
