import {RoutingError, type RoutingEngine} from '../../adapters/routing/RoutingEngine.ts';
import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import type {Address} from '../../http/schemas.ts';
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

export async function saveCompany(
  {database, routingEngine}: Dependencies,
  input: CompanyInput,
): Promise<Company> {
  await assertDepotIsOnRoad(routingEngine, input.depotAddress);
  await database.insert(company).values(input).onConflictDoUpdate({target: company.id, set: input});
  return input;
}
