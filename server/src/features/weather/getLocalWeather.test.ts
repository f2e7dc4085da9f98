import {expect, it, vi} from 'vitest';
import {weatherStandIn} from '../../../dev/stand-ins/weatherStandIn.ts';
import {DEPOT_ADDRESS, insertCompany} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import type {Coordinates} from '../../lib/geo.ts';

const getWeather = vi.fn((location: Coordinates) => weatherStandIn.getWeather(location));

setUpTestServer(() => ({weatherProvider: {getWeather}}));

it('uses the requested location', async () => {
  await server.dispatcherApi.get('/weather?lat=-33.8&lng=151.1').expect(200);

  expect(getWeather).toHaveBeenLastCalledWith({lat: -33.8, lng: 151.1});
});

it.each(['/weather', '/weather?lat=&lng='])('falls back to the depot for %s', async path => {
  await insertCompany();

  await server.dispatcherApi.get(path).expect(200);

  expect(getWeather).toHaveBeenLastCalledWith(DEPOT_ADDRESS);
});

it('is unavailable with neither a location nor a depot', async () => {
  expect((await server.dispatcherApi.get('/weather')).body.code).toBe('weather_unavailable');
});

it('is unavailable when the provider fails', async () => {
  getWeather.mockRejectedValueOnce(new Error('Connection refused'));

  expect((await server.dispatcherApi.get('/weather?lat=-33.8&lng=151.1')).body.code).toBe(
    'weather_unavailable',
  );
});
