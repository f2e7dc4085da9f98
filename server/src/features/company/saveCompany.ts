import {isEqual} from 'es-toolkit';
import {RoutingError, type RoutingEngine} from '../../adapters/routing/RoutingEngine.ts';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import type {Address} from '../../http/schemas.ts';
import {getCompany} from './getCompany.ts';
import {moveRoutesToDepot} from './moveRoutesToDepot.ts';
import {moveWarehouseBookings} from './moveWarehouseBookings.ts';
import type {Company, CompanyInput} from './schemas.ts';
import {company} from './tables.ts';

/** Every route starts at the depot. If routing is unavailable, the address is accepted unchecked. */
async function assertDepotIsOnRoad(
  routingEngine: RoutingEngine,
  depotAddress: Address,
): Promise<void> {
  try {
    await routingEngine.getLeg(depotAddress, depotAddress, {avoidTolls: false});
  } catch (error) {
    if (error instanceof RoutingError && error.code === 'no_road_nearby') {
      throw commonErrors.create(error.code, error.message, {field: 'depotAddress'});
    }
  }
}

/** Saves the details. A new depot also moves the work that is still to be done. */
export async function saveCompany(
  dependencies: Dependencies,
  actorId: string,
  input: CompanyInput,
): Promise<Company> {
  const {database, clock, routingEngine} = dependencies;
  const {depotAddress} = input;
  await assertDepotIsOnRoad(routingEngine, depotAddress);

  await database.transaction(async transaction => {
    await lockAssignments(transaction);
    const {depotAddress: previousAddress} = await getCompany(transaction);
    await transaction
      .insert(company)
      .values(input)
      .onConflictDoUpdate({target: company.id, set: input});
    if (isEqual(previousAddress, depotAddress)) {
      return;
    }
    if (previousAddress) {
      const context = {actorId, at: clock.now()};
      await moveWarehouseBookings(transaction, context, {from: previousAddress, to: depotAddress});
    }
    await moveRoutesToDepot(transaction, dependencies, depotAddress);
  });
  return input;
}
