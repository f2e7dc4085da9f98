import {screen, userEvent} from '@testing-library/react-native';
import {Share} from 'react-native';
import {buildVehicle} from '../../../dev/fake-api/responses/fleet';
import {fillField, openTab, pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

async function openVehicle(role: 'admin' | 'dispatcher' = 'admin') {
  await renderApp({role});
  await openTab('Vehicles');
  await pressButton(/CX81LM/);
  await screen.findByText('Mon to Sat, 07:00–17:00');
}

async function openEditForm() {
  await openVehicle();
  await pressButton('Edit vehicle');
}

it('offers a dispatcher neither editing nor the tracker key', async () => {
  await openVehicle('dispatcher');

  expect(screen.queryByRole('button', {name: /Edit vehicle|Tracker/})).not.toBeOnTheScreen();
});

it('saves the limits as typed and the chosen days', async () => {
  api.setResponse('PATCH /vehicles/*', buildVehicle());
  await openEditForm();

  await fillField('Max weight', '2,500');
  await userEvent.press(screen.getByRole('checkbox', {name: 'Sat'}));
  await pressButton('Save vehicle');

  await screen.findByText('CX81LM saved');
  expect(api.getRequests('PATCH /vehicles/*')).toMatchObject([
    {body: {maxWeightKg: 2500, schedule: {days: [1, 2, 3, 4, 5]}}},
  ]);
});

it('shows a duplicate rego on its field', async () => {
  api.setProblem('PATCH /vehicles/*', {
    status: 422,
    code: 'rego_in_use',
    errors: [{field: 'rego', code: 'rego_in_use'}],
  });
  await openEditForm();

  await pressButton('Save vehicle');

  expect(await screen.findByText('Another vehicle has this rego')).toBeOnTheScreen();
});

it('reloads the form after a conflict', async () => {
  api.setProblem('PATCH /vehicles/*', {status: 409, code: 'stale_update'});
  await openEditForm();
  api.setResponse('GET /vehicles/*', buildVehicle({maxStops: 35}));

  await pressButton('Save vehicle');
  await pressButton('Reload');

  expect(await screen.findByDisplayValue('35')).toBeOnTheScreen();
});

it('returns to the list after retiring a vehicle', async () => {
  api.setResponse('DELETE /vehicles/*', undefined);
  await openEditForm();
  api.setResponse('GET /vehicles', {items: []});

  await pressButton('Retire vehicle');
  await pressButton('Retire');

  expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
});

it('shares a new tracker key with the server address', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction', activityType: undefined});
  api.setResponse('POST /vehicles/*/tracker-token', {token: 'tracker-token'});
  await openVehicle();

  await pressButton(/Not set up/);
  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({
    message: 'Server address: https://api.example.com/tracking/osmand\nKey: tracker-token',
  });
});
