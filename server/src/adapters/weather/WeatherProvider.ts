import type {Coordinates} from '../../lib/geo.ts';

export const WEATHER_CONDITIONS = [
  'clear',
  'partly_cloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'showers',
  'snow',
  'thunderstorm',
] as const;

export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

/** Current conditions and today's forecast. Temperatures are in °C, and any value can be unknown. */
export interface Weather {
  condition: WeatherCondition | null;
  isDay: boolean;
  temperature: number | null;
  minTemperature: number | null;
  maxTemperature: number | null;
  rainChancePct: number | null;
}

export interface WeatherProvider {
  getWeather(location: Coordinates): Promise<Weather>;
}
