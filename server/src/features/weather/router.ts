import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import type {Feature} from '../Feature.ts';
import {weatherErrors} from './errors.ts';
import {getLocalWeather} from './getLocalWeather.ts';
import {localWeatherSchema, weatherQuerySchema} from './schemas.ts';

export const weatherFeature: Feature = {
  name: 'weather',
  errorCodes: weatherErrors.codes,
  operations: [
    defineOperation({
      operationId: 'getWeather',
      method: 'get',
      path: '/weather',
      summary: 'Get today’s weather at a location, the depot by default',
      access: STAFF_ROLES,
      query: weatherQuerySchema,
      response: localWeatherSchema,
      handle: ({query}, dependencies) => getLocalWeather(dependencies, query),
    }),
  ],
};
