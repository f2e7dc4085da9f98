import type {Route} from '@/shared/api/generated/api.schemas';
import {DEMO_ADDRESSES} from '../../server/dev/demoAddresses';
import {getVisibleText, pressButton} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {createBooking, saveCompany} from '../support/records';
import {createRoute, openRoute} from '../support/routeRecords';

test('acceptance check 7: Optimise (no tolls) leaves the toll road', async ({api, app, page}) => {
  await saveCompany(api);
  const booking = await createBooking(api, {dropoff: DEMO_ADDRESSES.northSydney});
  const tolledRoute = await createRoute(api, [booking]);
  await app.signIn();
  await openRoute(page);

  await pressButton(page, 'Optimise (no tolls)');

  await expect(getVisibleText(page, /^No tolls$/)).toBeVisible();
  const route = await api.get<Route>(`/routes/${tolledRoute.id}`);
  expect(route.avoidTolls).toBe(true);
  expect(route.polyline).not.toBe(tolledRoute.polyline);
  expect(route.distanceKm).toBeGreaterThan(tolledRoute.distanceKm);
});
