import {migrateDatabase} from '../../src/db/migrateDatabase.ts';
import type {Adapters, Dependencies} from '../../src/dependencies.ts';
import {createStaffUser} from '../../src/features/staff/createStaffUser.ts';
import {createTemporaryDatabase} from '../databaseAdmin.ts';
import {claimDemoDatabase} from '../seed/claimDemoDatabase.ts';
import {seedAddresses} from '../seed/seedAddresses.ts';
import {seedDemo} from '../seed/seedDemo.ts';
import {startLocalServer} from '../startLocalServer.ts';
import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins.ts';
import {seedWorkload} from './seedWorkload.ts';
import {WORKLOADS} from './workloads.ts';

/** A new installation: imported addresses and one administrator. */
async function seedInstallation(dependencies: Dependencies): Promise<void> {
  await seedAddresses(dependencies);
  await createStaffUser(dependencies.database, {...TEST_LOGINS.admin, password: TEST_PASSWORD});
}

/** Routes are the slow part of the seed, so only the last week has them. */
function seedDemoWeek(dependencies: Dependencies): Promise<void> {
  return seedDemo(dependencies, 6);
}

export const DATA_SETS = ['empty', 'demo', 'small', 'large'] as const;

export type DataSet = (typeof DATA_SETS)[number];

const SEED_FUNCTIONS: Record<DataSet, (dependencies: Dependencies) => Promise<void>> = {
  empty: seedInstallation,
  demo: seedDemoWeek,
  small: dependencies => seedWorkload(dependencies, WORKLOADS.small),
  large: dependencies => seedWorkload(dependencies, WORKLOADS.large),
};

/** Returns the URL of a new database that holds `dataSet`. */
export async function createTemplateDatabase(
  dataSet: DataSet,
  adapters: Adapters,
): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  await claimDemoDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  const server = await startLocalServer(databaseUrl, adapters);
  try {
    await SEED_FUNCTIONS[dataSet](server.dependencies);
  } finally {
    await server.stop();
  }
  return databaseUrl;
}
