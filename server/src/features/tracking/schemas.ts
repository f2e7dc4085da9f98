import {z} from 'zod';

export const vehicleStateSchema = z.object({
  online: z.boolean(),
  lastPingAt: z.date().nullable(),
  position: z
    .object({lat: z.number(), lng: z.number(), at: z.date()})
    .meta({id: 'VehiclePosition'})
    .nullable(),
  speedKmh: z.number().nullable(),
  batteryPct: z.int().nullable(),
});

const vehiclePingSchema = vehicleStateSchema
  .extend({vehicleId: z.string()})
  .meta({id: 'VehiclePing'});

const presenceChangeSchema = z
  .object({driverId: z.string(), online: z.boolean()})
  .meta({id: 'DriverPresenceChange'});

export const trackingEventSchemas = [
  z
    .object({
      type: z.literal('vehicle.ping'),
      vehicles: z.array(vehiclePingSchema),
      hasOnlineChange: z.boolean().meta({description: 'One of them came online or went offline'}),
    })
    .meta({
      id: 'VehiclePingEvent',
      description: 'The vehicles that have pinged or gone offline since the previous frame',
    }),
  z.object({type: z.literal('driver.presence'), drivers: z.array(presenceChangeSchema)}).meta({
    id: 'DriverPresenceEvent',
    description: 'The drivers who have come online or gone offline since the previous frame',
  }),
];

export const issuedTokenSchema = z
  .object({token: z.string()})
  .meta({id: 'IssuedAccessToken', description: 'Returned once. Only its hash is stored'});

export const tokenStatusSchema = z.object({isIssued: z.boolean()}).meta({id: 'AccessTokenStatus'});

const trailSectionSchema = z
  .object({
    polyline: z.string(),
    isMatched: z.boolean().meta({description: 'False for straight lines between the positions'}),
  })
  .meta({id: 'TrailSection'});

const parkedPeriodSchema = z
  .object({lat: z.number(), lng: z.number(), startedAt: z.date(), endedAt: z.date()})
  .meta({id: 'ParkedPeriod'});

export const trailSchema = z
  .object({
    distanceKm: z.number().meta({description: 'Excludes the gaps between sections'}),
    startedAt: z.date().nullable().meta({description: 'Null if the day has no position'}),
    endedAt: z.date().nullable(),
    sections: z.array(trailSectionSchema),
    parkedPeriods: z.array(parkedPeriodSchema),
  })
  .meta({id: 'Trail'});

export type Trail = z.output<typeof trailSchema>;
export type VehicleState = z.output<typeof vehicleStateSchema>;
