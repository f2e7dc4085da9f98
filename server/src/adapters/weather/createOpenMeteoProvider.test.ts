import {expect, it} from 'vitest';
import {startStubHttpServer} from '../../../test/stubHttpServer.ts';
import {createOpenMeteoProvider} from './createOpenMeteoProvider.ts';

const location = {lat: -33.9081, lng: 151.1987};

function startOpenMeteo(weatherCode: number | null = 2) {
  return startStubHttpServer(() => ({
    body: {
      current: {temperature_2m: 26.4, weather_code: weatherCode, is_day: 1},
      daily: {
        temperature_2m_min: [19],
        temperature_2m_max: [29],
        precipitation_probability_max: [null],
      },
    },
  }));
}

it('reads the forecast, keeping an unknown value as null', async () => {
  const {url} = await startOpenMeteo();

  expect(await createOpenMeteoProvider(url).getWeather(location)).toEqual({
    condition: 'partly_cloudy',
    isDay: true,
    temperature: 26.4,
    minTemperature: 19,
    maxTemperature: 29,
    rainChancePct: null,
  });
});

it('requests one Sydney day at the rounded location', async () => {
  const {url, requestUrls} = await startOpenMeteo();

  await createOpenMeteoProvider(`${url}/`).getWeather(location);

  expect(requestUrls[0]?.pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(requestUrls[0]!.searchParams)).toMatchObject({
    latitude: '-33.91',
    longitude: '151.20',
    timezone: 'Australia/Sydney',
    forecast_days: '1',
  });
});

it.each([
  [0, 'clear'],
  [45, 'fog'],
  [63, 'rain'],
  [81, 'showers'],
  [85, 'snow'],
  [95, 'thunderstorm'],
  [null, null],
])('maps WMO code %s to %s', async (weatherCode, expectedCondition) => {
  const {url} = await startOpenMeteo(weatherCode);

  expect((await createOpenMeteoProvider(url).getWeather(location)).condition).toBe(
    expectedCondition,
  );
});

it('serves a nearby location from the cache', async () => {
  const {url, requestUrls} = await startOpenMeteo();
  const provider = createOpenMeteoProvider(url);

  await provider.getWeather(location);
  await provider.getWeather({...location, lat: -33.909});

  expect(requestUrls).toHaveLength(1);
});

it('fails on an error response', async () => {
  const {url} = await startStubHttpServer(() => ({
    status: 400,
    body: {error: true, reason: 'Invalid'},
  }));

  await expect(createOpenMeteoProvider(url).getWeather(location)).rejects.toThrow('status 400');
});

it('times out when the server hangs', async () => {
  const {url} = await startStubHttpServer(() => null);

  await expect(createOpenMeteoProvider(url, 50).getWeather(location)).rejects.toThrow('timeout');
});
