import {z} from 'zod';
import {importTiles} from '../adapters/routing/valhalla/importTiles.ts';
import {environmentSchema, parseEnvironment} from '../config.ts';
import {getFileArguments} from './getFileArguments.ts';
import {runCommand} from './runCommand.ts';

const importEnvironmentSchema = z.object({
  ROUTING_TILES_DIRECTORY: environmentSchema.shape.ROUTING_TILES_DIRECTORY.unwrap(),
});

await runCommand(async () => {
  const [extractFile] = getFileArguments('npm run map:import -- FILE');
  const {ROUTING_TILES_DIRECTORY} = parseEnvironment(importEnvironmentSchema);
  await importTiles(extractFile, ROUTING_TILES_DIRECTORY, line => console.log(line));
  console.log(`Imported ${extractFile}.`);
});
