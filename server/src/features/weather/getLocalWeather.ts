import type {Dependencies} from '../../dependencies.ts';
import type {Coordinates} from '../../lib/geo.ts';
import {getCompany} from '../company/getCompany.ts';
import {findNearestLocality} from '../places/findNearestLocality.ts';
import {weatherErrors} from './errors.ts';
import type {LocalWeather} from './schemas.ts';

/** Returns the weather at `lat`, `lng`, or at the depot if either is absent. */
export async function getLocalWeather(
  {database, weatherProvider, logger}: Dependencies,
  {lat, lng}: Partial<Coordinates>,
): Promise<LocalWeather> {
  if (!weatherProvider) {
    throw weatherErrors.create('weather_unavailable', 'WEATHER_URL is not set');
  }
  const location =
    lat === undefined || lng === undefined ? (await getCompany(database)).depotAddress : {lat, lng};
  if (!location) {
    throw weatherErrors.create(
      'weather_unavailable',
      'The request has no lat and lng, and the company has no depot',
    );
  }
  const weather = await weatherProvider.getWeather(location).catch((error: unknown) => {
    logger.warn({err: error}, 'Weather provider failed');
    throw weatherErrors.create('weather_unavailable', 'The weather provider did not answer');
  });
  return {...weather, locality: await findNearestLocality(database, location)};
}
