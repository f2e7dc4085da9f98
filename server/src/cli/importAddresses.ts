import {open} from 'node:fs/promises';
import {importAddresses} from '../features/places/import/importAddresses.ts';
import {getFileArguments} from './getFileArguments.ts';
import {runCommand} from './runCommand.ts';
import {withDatabase} from './withDatabase.ts';

await runCommand(async () => {
  const [addressFile, ...extraFiles] = getFileArguments('npm run addresses:import -- FILE');
  if (extraFiles.length > 0) {
    throw new Error('Expected one file, because an import replaces all addresses');
  }
  const fileHandle = await open(addressFile);
  await withDatabase(async database => {
    const {rowCount, streetCount} = await importAddresses(
      database,
      fileHandle.createReadStream(),
      message => console.log(message),
    );
    console.log(
      `Imported ${rowCount.toLocaleString('en-AU')} addresses on ${streetCount.toLocaleString('en-AU')} streets.`,
    );
  });
});
