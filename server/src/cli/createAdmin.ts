import {parseArgs} from 'node:util';
import promptPassword from '@inquirer/password';
import {createStaffUser} from '../features/staff/createStaffUser.ts';
import {newStaffUserSchema} from '../features/staff/schemas.ts';
import {parseInput} from '../http/parseInput.ts';
import {runCommand} from './runCommand.ts';
import {withDatabase} from './withDatabase.ts';

await runCommand(async () => {
  const {values} = parseArgs({options: {email: {type: 'string'}, name: {type: 'string'}}});
  if (!values.email || !values.name) {
    throw new Error('Usage: npm run admin:create -- --email EMAIL --name NAME');
  }
  const password = process.env.ADMIN_PASSWORD ?? (await promptPassword({message: 'Password'}));
  const input = parseInput(newStaffUserSchema, {...values, password, role: 'admin'});

  await withDatabase(async database => {
    const user = await createStaffUser(database, input);
    console.log(`Created administrator ${user.email}.`);
  });
});
