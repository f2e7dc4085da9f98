import type {WeatherProvider} from '../../src/adapters/weather/WeatherProvider.ts';

export const weatherStandIn: WeatherProvider = {
  getWeather: () =>
    Promise.resolve({
      condition: 'partly_cloudy',
      isDay: true,
      temperature: 26,
      minTemperature: 19,
      maxTemperature: 29,
      rainChancePct: 10,
    }),
};
