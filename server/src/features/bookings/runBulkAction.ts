import type {Transaction} from '../../db/database.ts';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {syncRoutesWithBookings} from '../routes/syncRoutesWithBookings.ts';
import type {BulkResult, ChangeResult} from './bulkSchemas.ts';
import type {ChangeContext} from './insertBookingEvents.ts';

interface BulkRequest<Input> {
  actorId: string;
  input: Input;
  /** True if the action gives the bookings a driver. */
  isAssignment?: boolean;
}

/** Applies `action` and updates the affected routes, in one transaction. */
export function runBulkAction<Input>(
  dependencies: Dependencies,
  action: (transaction: Transaction, context: ChangeContext, input: Input) => Promise<ChangeResult>,
  {actorId, input, isAssignment}: BulkRequest<Input>,
): Promise<BulkResult> {
  return dependencies.database.transaction(async transaction => {
    await lockAssignments(transaction);
    const result = await action(transaction, {actorId, at: dependencies.clock.now()}, input);
    const {removedBookingIds} = await syncRoutesWithBookings(
      transaction,
      dependencies,
      result.updatedIds,
      {isAssignment},
    );
    return {...result, removedFromRouteIds: removedBookingIds};
  });
}
