import {closeAdapters} from '../src/adapters/closeAdapters.ts';
import {runCommand, waitForShutdownSignal} from '../src/cli/runCommand.ts';
import {migrateDatabase} from '../src/db/migrateDatabase.ts';
import {createDevAdapters} from './createDevAdapters.ts';
import {createDevDatabaseIfMissing, DEV_DATABASE_URL} from './databaseAdmin.ts';
import {claimDemoDatabase} from './seed/claimDemoDatabase.ts';
import {seedDemo} from './seed/seedDemo.ts';
import {startChatSimulator} from './simulator/startChatSimulator.ts';
import {startFleetSimulator} from './simulator/startFleetSimulator.ts';
import {startLocalServer} from './startLocalServer.ts';
import {TEST_LOGINS, TEST_PASSWORD} from './testLogins.ts';

await runCommand(async () => {
  await createDevDatabaseIfMissing();
  await claimDemoDatabase(DEV_DATABASE_URL);
  await migrateDatabase(DEV_DATABASE_URL);
  console.log('Preparing the demo map and data...');
  const adapters = await createDevAdapters();
  const server = await startLocalServer(
    DEV_DATABASE_URL,
    adapters,
    Number(process.env.PORT ?? 4000),
    process.env.DEV_HOST,
  );
  await seedDemo(server.dependencies);
  const stopFleetSimulator = await startFleetSimulator(server);
  const stopChatSimulator = await startChatSimulator(server);

  console.log(`
Runboard is ready.
  App            http://localhost:${process.env.PREVIEW_PORT ?? 8090}
  Server         ${server.url}
  Administrator  ${TEST_LOGINS.admin.email} / ${TEST_PASSWORD}
  Dispatcher     ${TEST_LOGINS.dispatcher.email} / ${TEST_PASSWORD}
`);

  await waitForShutdownSignal();
  await stopChatSimulator();
  await stopFleetSimulator();
  await server.stop();
  await closeAdapters(adapters);
});
