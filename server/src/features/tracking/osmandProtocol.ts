import {DateTime} from 'luxon';
import {z} from 'zod';

const KMH_PER_KNOT = 1.852;
const KMH_PER_METRE_PER_SECOND = 3.6;
/** A larger Unix timestamp is in milliseconds. */
const MAX_UNIX_SECONDS = 1e11;

/** What a tracker reported, in Runboard's units. An unreadable value is NaN or an invalid date. */
export interface TrackerReport {
  token: string;
  at?: Date;
  lat?: number;
  lng?: number;
  accuracyMetres?: number;
  speedKmh?: number;
  batteryPct?: number;
}

// No schema here rejects a value, because a tracker retries a rejected report forever.
const valueSchema = z.union([z.string(), z.number()]).nullish().catch('unreadable');
const tokenSchema = z.string().trim().catch('').meta({description: 'The tracker token'});

export const formReportSchema = z.object({
  id: tokenSchema,
  timestamp: valueSchema.meta({description: 'Unix seconds, Unix milliseconds or ISO 8601'}),
  lat: valueSchema,
  lon: valueSchema,
  accuracy: valueSchema.meta({description: 'Metres'}),
  speed: valueSchema.meta({description: 'Knots'}),
  batt: valueSchema.meta({description: '0 to 100'}),
});

export const jsonReportSchema = z.object({
  device_id: tokenSchema,
  location: z
    .object({
      timestamp: valueSchema,
      coords: z
        .object({
          latitude: valueSchema,
          longitude: valueSchema,
          accuracy: valueSchema,
          speed: valueSchema.meta({description: 'Metres per second, or negative if unknown'}),
        })
        .nullish(),
      battery: z
        .object({level: valueSchema.meta({description: '0 to 1, or negative if unknown'})})
        .nullish(),
    })
    .catch({timestamp: 'unreadable'}),
});

type ReportedValue = z.output<typeof valueSchema>;

function parseNumber(value: ReportedValue, scale = 1): number | undefined {
  const text = String(value ?? '').trim();
  return text === '' ? undefined : Number(text) * scale;
}

function parseTimestamp(value: ReportedValue): Date | undefined {
  const unixTime = parseNumber(value);
  if (unixTime === undefined) {
    return undefined;
  }
  if (Number.isNaN(unixTime)) {
    return DateTime.fromISO(String(value).replace(' ', 'T'), {zone: 'utc'}).toJSDate();
  }
  return new Date(unixTime > MAX_UNIX_SECONDS ? unixTime : unixTime * 1000);
}

/** Reads the OsmAnd form and query fields, or the JSON body of Traccar Client 9. */
export function parseTrackerReport(fields: Record<string, unknown>): TrackerReport {
  if ('device_id' in fields) {
    const {device_id: token, location} = jsonReportSchema.parse(fields);
    return {
      token,
      at: parseTimestamp(location.timestamp),
      lat: parseNumber(location.coords?.latitude),
      lng: parseNumber(location.coords?.longitude),
      accuracyMetres: parseNumber(location.coords?.accuracy),
      speedKmh: parseNumber(location.coords?.speed, KMH_PER_METRE_PER_SECOND),
      batteryPct: parseNumber(location.battery?.level, 100),
    };
  }
  const report = formReportSchema.parse(fields);
  return {
    token: report.id,
    at: parseTimestamp(report.timestamp),
    lat: parseNumber(report.lat),
    lng: parseNumber(report.lon),
    accuracyMetres: parseNumber(report.accuracy),
    speedKmh: parseNumber(report.speed, KMH_PER_KNOT),
    batteryPct: parseNumber(report.batt),
  };
}
