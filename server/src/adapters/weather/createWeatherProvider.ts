import type {Config} from '../../config.ts';
import type {WeatherProvider} from './WeatherProvider.ts';

export function createWeatherProvider(_config: Config): WeatherProvider | null {
  return null;
}
