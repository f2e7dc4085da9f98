import {z} from 'zod';
import {WEATHER_CONDITIONS} from '../../adapters/weather/WeatherProvider.ts';

/** An empty parameter, as in `?lat=&lng=`, counts as absent. */
function createDegreesSchema(limit: number): z.ZodType<number | undefined> {
  return z
    .preprocess(value => value || undefined, z.coerce.number().min(-limit).max(limit).optional())
    .optional();
}

export const weatherQuerySchema = z.object({
  lat: createDegreesSchema(90),
  lng: createDegreesSchema(180),
});

export const localWeatherSchema = z
  .object({
    locality: z.string().nullable(),
    condition: z.enum(WEATHER_CONDITIONS).meta({id: 'WeatherCondition'}).nullable(),
    isDay: z.boolean(),
    temperature: z.number().nullable(),
    minTemperature: z.number().nullable(),
    maxTemperature: z.number().nullable(),
    rainChancePct: z.number().nullable(),
  })
  .meta({id: 'LocalWeather', description: 'Temperatures are in °C'});

export type LocalWeather = z.output<typeof localWeatherSchema>;
