import {z} from 'zod';
import {importTiles} from '../adapters/routing/valhalla/importTiles.ts';
import {environmentSchema, parseEnvironment} from '../config.ts';
import {clearTravelTimes} from '../features/travel-times/expiry.ts';
import {getFileArguments} from './getFileArguments.ts';
import {runCommand} from './runCommand.ts';
import {withDatabase} from './withDatabase.ts';

const importEnvironmentSchema = z.object({
  ROUTING_TILES_DIRECTORY: environmentSchema.shape.ROUTING_TILES_DIRECTORY.unwrap(),
});

await runCommand(async () => {
  const [extractFile] = getFileArguments('npm run map:import -- FILE');
  const {ROUTING_TILES_DIRECTORY} = parseEnvironment(importEnvironmentSchema);
  await withDatabase(async database => {
    await importTiles(extractFile, ROUTING_TILES_DIRECTORY, message => console.log(message));
    await clearTravelTimes(database);
  });
  console.log(`Imported ${extractFile} and cleared the stored travel times.`);
});
