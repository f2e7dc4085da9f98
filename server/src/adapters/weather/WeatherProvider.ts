import type {Coordinates} from '../../lib/geo.ts';

export interface WeatherProvider {
  getWeather(location: Coordinates): Promise<unknown>;
}
