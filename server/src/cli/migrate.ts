import {runCommand} from './runCommand.ts';
import {withDatabase} from './withDatabase.ts';

await runCommand(() => withDatabase(() => console.log('The database is up to date.')));
