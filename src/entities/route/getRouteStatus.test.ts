import {buildRoute} from '../../../dev/fake-api/responses/routes';
import {getRouteStatus} from './getRouteStatus';

const now = Date.parse('2027-01-12T10:42:00+11:00');

it.each([
  [{}, 'On time'],
  [{lateStopCount: 2}, '2 late'],
  [{startTime: '12:00'}, 'Starts 12:00'],
  [{finishedStopCount: 3}, 'Finished'],
  [{date: '2027-01-11'}, 'Unfinished'],
  [{stops: []}, 'No stops'],
])('labels a route with %j as %s', (overrides, expectedLabel) => {
  expect(getRouteStatus(buildRoute(overrides), now).label).toBe(expectedLabel);
});
