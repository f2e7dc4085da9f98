import type {WeatherProvider} from '../../src/adapters/weather/WeatherProvider.ts';

export const weatherStandIn: WeatherProvider | null = null;
