import type {Config} from '../../config.ts';
import {createOpenMeteoProvider} from './createOpenMeteoProvider.ts';
import type {WeatherProvider} from './WeatherProvider.ts';

export function createWeatherProvider({WEATHER_URL}: Config): WeatherProvider | null {
  return WEATHER_URL ? createOpenMeteoProvider(WEATHER_URL) : null;
}
