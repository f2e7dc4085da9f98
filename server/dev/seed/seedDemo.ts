import type {Dependencies} from '../../src/dependencies.ts';
import {seedAddresses} from './seedAddresses.ts';
import {seedCompany} from './seedCompany.ts';
import {seedConversations} from './seedConversations.ts';
import {seedDays} from './seedDays.ts';
import {seedTrails} from './seedTrails.ts';

/** Adds whatever the demo database lacks. It runs on every start. */
export async function seedDemo(
  dependencies: Dependencies,
  pastRouteDayCount?: number,
): Promise<void> {
  await seedCompany(dependencies);
  await seedAddresses(dependencies);
  await seedDays(dependencies, pastRouteDayCount);
  await seedTrails(dependencies);
  await seedConversations(dependencies);
}
