import {screen, userEvent} from '@testing-library/react-native';
import {buildStaffUser} from '../../../dev/fake-api/responses/company';
import {fillField, openDrawerEntry, pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

const dispatcher = buildStaffUser({
  id: 'staff-2',
  name: 'Sam Reid',
  email: 'sam@example.com',
  role: 'dispatcher',
});

beforeEach(async () => {
  api.setResponse('GET /staff', {items: [buildStaffUser(), dispatcher]});
  await renderApp();
  await openDrawerEntry('Staff');
});

it('disables an account after confirmation', async () => {
  api.setResponse('PATCH /staff/staff-2', {...dispatcher, active: false});

  await pressButton(/Sam Reid/);
  await pressButton('Disable account');
  await pressButton('Disable');
  await screen.findByText('Sam Reid can no longer sign in');

  expect(api.getRequests('PATCH /staff/staff-2')).toMatchObject([
    {body: {active: false, updatedAt: dispatcher.updatedAt}},
  ]);
});

it('does not offer to disable the signed-in account', async () => {
  await pressButton(/Priya Nair \(you\)/);
  await screen.findByRole('button', {name: 'Edit details and role'});

  expect(screen.queryByRole('button', {name: 'Disable account'})).toBeNull();
});

it('sends a reset password with its spaces', async () => {
  api.setResponse('POST /staff/staff-2/password', undefined);

  await pressButton(/Sam Reid/);
  await pressButton('Reset password');
  await fillField('New password', ' a new passphrase ');
  await pressButton('Reset password');
  await screen.findByText('Password reset for Sam Reid');

  expect(api.getRequests('POST /staff/staff-2/password')).toMatchObject([
    {body: {password: ' a new passphrase '}},
  ]);
});

it('shows an email in use on its field', async () => {
  const errors = [{field: 'email', code: 'email_in_use'}];
  api.setProblem('POST /staff', {status: 422, code: 'email_in_use', errors});

  await pressButton('New staff account');
  await fillField('Full name', 'Samantha Wu');
  await fillField('Email', 'sam@example.com');
  await fillField('Password', 'a new passphrase');
  await pressButton('Issue account');

  expect(await screen.findByText('Another account uses this email')).toBeOnTheScreen();
});

it('explains why the last administrator cannot become a dispatcher', async () => {
  api.setProblem('PATCH /staff/staff-1', {status: 422, code: 'last_administrator'});

  await pressButton(/Priya Nair \(you\)/);
  await pressButton('Edit details and role');
  await userEvent.press(await screen.findByRole('radio', {name: /^Dispatcher/}));
  await pressButton('Save account');
  await pressButton('Change my role');

  expect(await screen.findByText(/only active administrator/)).toBeOnTheScreen();
});

it('saves a correction made after a create whose response was lost', async () => {
  api.setResponse('POST /staff', dispatcher);
  api.setResponse('PATCH /staff/*', dispatcher);
  api.setResponse('POST /staff/*/password', undefined);
  await pressButton('New staff account');
  await fillField('Full name', 'Sam Reid');
  await fillField('Email', 'sam@example.com');
  await fillField('Password', 'a new passphrase');
  api.setReachable(false);
  await pressButton('Issue account');
  await screen.findByText(/This needs a connection/);
  api.setReachable(true);

  await fillField('Email', 'sam.reid@example.com');
  await pressButton('Issue account');
  await screen.findByRole('button', {name: 'New staff account'});

  expect(api.getRequests('PATCH /staff/*')).toMatchObject([
    {body: {email: 'sam.reid@example.com'}},
  ]);
});
