import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildDayPlan} from '../../../dev/fake-api/responses/dayPlans';
import {buildRouteList} from '../../../dev/fake-api/responses/routes';
import {openTab, pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

async function openPlanner() {
  api.setResponse('GET /routes', buildRouteList({unroutedCount: 5, freeVehicleCount: 2}));
  await renderApp();
  await openTab('Routes');
  await pressButton('Plan the day');
}

it('leaves a deselected vehicle out of the plan', async () => {
  await openPlanner();

  await userEvent.press(await screen.findByRole('checkbox', {name: /Jack O'Brien/}));
  await pressButton('Plan with 1 vehicle');

  await screen.findByText('60%');
  expect(api.getRequests('POST /day-plans')).toMatchObject([{body: {vehicleIds: ['vehicle-2']}}]);
});

it('stops the job on Cancel', async () => {
  await openPlanner();
  await pressButton('Plan with 2 vehicles');

  await pressButton('Cancel');

  await waitFor(() => expect(api.getRequests('DELETE /day-plans/plan-1')).toHaveLength(1));
});

it('shows why a plan failed', async () => {
  api.setResponse(
    'GET /day-plans/plan-1',
    buildDayPlan({status: 'failed', errorCode: 'plan_too_large'}),
  );
  await openPlanner();

  await pressButton('Plan with 2 vehicles');

  expect(await screen.findByText(/too large to plan at once/)).toBeOnTheScreen();
});
