import {z} from 'zod';

export const pingEventSchema = z.object({type: z.literal('ping')}).meta({id: 'PingEvent'});

export const connectionEventSchemas = [
  z.object({type: z.literal('pong')}).meta({id: 'PongEvent'}),
  z
    .object({
      type: z.literal('error'),
      status: z.int(),
      code: z.string(),
      detail: z.string(),
      clientId: z.string().optional().meta({description: 'Copied from the frame that failed'}),
    })
    .meta({id: 'FrameErrorEvent'}),
];

const changedIdsSchema = z
  .array(z.string())
  .nullable()
  .meta({description: 'Null if more than 100 records changed'});

/** Published by database triggers, so that a write from any client is announced. */
export const changeEventSchemas = [
  z
    .object({type: z.literal('booking.changed'), ids: changedIdsSchema})
    .meta({id: 'BookingChangedEvent'}),
  z
    .object({type: z.literal('route.changed'), ids: changedIdsSchema})
    .meta({id: 'RouteChangedEvent'}),
];
