import {screen, userEvent} from '@testing-library/react-native';
import {buildDriver} from '../../../dev/fake-api/responses/company';
import {fillField, openDrawerEntry, pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

const driver = buildDriver({tfn: '••••••782', bankBsb: '062000', bankAccount: '•••••040'});

async function selectTab(name: string) {
  await userEvent.press(await screen.findByRole('radio', {name}));
}

async function openEditForm() {
  await pressButton(/Jack O'Brien/);
  await pressButton('Edit driver');
}

async function saveEdit() {
  api.setResponse('PATCH /drivers/driver-1', driver);
  await pressButton('Save driver');
  await screen.findByText('Driver saved');
  return api.getRequests('PATCH /drivers/driver-1').at(-1)?.body;
}

beforeEach(async () => {
  api.setResponse('GET /drivers/driver-1', driver);
  await renderApp();
  await openDrawerEntry('Drivers');
});

async function saveEmptyForm() {
  await pressButton('Add driver');
  await selectTab('Payment');
  await pressButton('Save driver');
}

it('marks each tab that has an error', async () => {
  await saveEmptyForm();

  expect(await screen.findAllByRole('radio', {name: /needs fixing/})).toHaveLength(3);
});

it('opens the first tab that has an error', async () => {
  await saveEmptyForm();

  expect(await screen.findByRole('radio', {name: 'Personal, needs fixing'})).toBeChecked();
});

it.each([
  ['Tax file number (optional)', '123 456 789', /isn’t a valid tax file number/],
  ['ABN (optional)', '51 824 753 557', /isn’t a valid ABN/],
])('checks %s as soon as its last digit is typed', async (label, text, expectedMessage) => {
  await pressButton('Add driver');
  await selectTab('Tax');

  await userEvent.type(screen.getByLabelText(label), text, {skipBlur: true});

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows no error while a number is incomplete', async () => {
  await pressButton('Add driver');
  await selectTab('Tax');

  await userEvent.type(screen.getByLabelText('ABN (optional)'), '51 824', {skipBlur: true});

  expect(screen.queryByRole('alert')).toBeNull();
});

it('accepts numbers with spaces and dashes', async () => {
  await openEditForm();
  await selectTab('Tax');
  await fillField('Tax file number (optional)', '123-456-782');
  await fillField('ABN (optional)', '51 824 753 556');

  expect(await saveEdit()).toMatchObject({tfn: '123-456-782', abn: '51 824 753 556'});
});

it('keeps the saved tax file and account numbers when their fields are blank', async () => {
  await openEditForm();

  const changes = await saveEdit();

  expect(changes).not.toHaveProperty('tfn');
  expect(changes).not.toHaveProperty('bankAccount');
});

it('removes the saved tax file number', async () => {
  await openEditForm();
  await selectTab('Tax');

  await userEvent.press(screen.getByRole('switch', {name: 'Remove the saved tax file number'}));

  expect(await saveEdit()).toMatchObject({tfn: null});
});

it("merges the user's edit with someone else's on reload", async () => {
  const updatedAt = '2027-01-12T01:00:00.000Z';
  await openEditForm();
  await fillField('Full name', 'Jack Byrne');
  api.setProblem('PATCH /drivers/driver-1', {status: 409, code: 'stale_update'});
  api.setResponse('GET /drivers/driver-1', {...driver, licenceNo: 'NEW123', updatedAt});

  await pressButton('Save driver');
  await pressButton('Reload');

  expect(await saveEdit()).toMatchObject({name: 'Jack Byrne', licenceNo: 'NEW123', updatedAt});
});

it('asks before discarding a changed form', async () => {
  await pressButton('Add driver');
  await fillField('Full name', 'Mia Thompson');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
