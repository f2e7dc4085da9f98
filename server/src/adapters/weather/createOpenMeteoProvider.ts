import {z} from 'zod';
import {BUSINESS_TIME_ZONE} from '../../lib/businessTime.ts';
import type {Weather, WeatherCondition, WeatherProvider} from './WeatherProvider.ts';

const DEFAULT_TIMEOUT_MS = 4000;
const CACHE_DURATION_MS = 10 * 60_000;

/** The highest WMO weather code of each condition, in ascending order. */
const CONDITION_RANGES: [maxCode: number, condition: WeatherCondition][] = [
  [1, 'clear'],
  [2, 'partly_cloudy'],
  [3, 'overcast'],
  [48, 'fog'],
  [57, 'drizzle'],
  [67, 'rain'],
  [77, 'snow'],
  [82, 'showers'],
  [86, 'snow'],
  [99, 'thunderstorm'],
];

const valueSchema = z.number().nullable();
const forecastSchema = z.object({
  current: z.object({temperature_2m: valueSchema, weather_code: valueSchema, is_day: valueSchema}),
  daily: z.object({
    temperature_2m_min: z.array(valueSchema),
    temperature_2m_max: z.array(valueSchema),
    precipitation_probability_max: z.array(valueSchema),
  }),
});

function toCondition(weatherCode: number | null): WeatherCondition | null {
  return (
    CONDITION_RANGES.find(([maxCode]) => weatherCode !== null && weatherCode <= maxCode)?.[1] ??
    null
  );
}

async function fetchWeather(url: string, timeoutMs: number): Promise<Weather> {
  const response = await fetch(url, {signal: AbortSignal.timeout(timeoutMs)});
  if (!response.ok) {
    throw new Error(`Open-Meteo answered with status ${response.status}`);
  }
  const {current, daily} = forecastSchema.parse(await response.json());
  return {
    condition: toCondition(current.weather_code),
    isDay: current.is_day !== 0,
    temperature: current.temperature_2m,
    minTemperature: daily.temperature_2m_min[0] ?? null,
    maxTemperature: daily.temperature_2m_max[0] ?? null,
    rainChancePct: daily.precipitation_probability_max[0] ?? null,
  };
}

/** Locations are rounded to about a kilometre, and each success is cached for 10 minutes. */
export function createOpenMeteoProvider(
  baseUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): WeatherProvider {
  const weatherByUrl = new Map<string, Weather>();
  return {
    async getWeather({lat, lng}) {
      const query = new URLSearchParams({
        latitude: lat.toFixed(2),
        longitude: lng.toFixed(2),
        current: Object.keys(forecastSchema.shape.current.shape).join(),
        daily: Object.keys(forecastSchema.shape.daily.shape).join(),
        timezone: BUSINESS_TIME_ZONE,
        forecast_days: '1',
      });
      const url = `${baseUrl.replace(/(\/v1\/forecast)?\/*$/, '')}/v1/forecast?${query.toString()}`;
      const cachedWeather = weatherByUrl.get(url);
      if (cachedWeather) {
        return cachedWeather;
      }
      const weather = await fetchWeather(url, timeoutMs);
      weatherByUrl.set(url, weather);
      setTimeout(() => weatherByUrl.delete(url), CACHE_DURATION_MS).unref();
      return weather;
    },
  };
}
