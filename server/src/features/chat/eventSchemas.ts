import {z} from 'zod';
import {idSchema} from '../../http/schemas.ts';
import {
  messageSchema,
  newMessageSchema,
  participantTypeSchema,
  readPositionSchema,
} from './schemas.ts';

export const sendMessageEventSchema = z
  .object({type: z.literal('message.send'), conversationId: idSchema, ...newMessageSchema.shape})
  .meta({id: 'SendMessageEvent'});

export const markReadEventSchema = z
  .object({type: z.literal('message.read'), conversationId: idSchema, ...readPositionSchema.shape})
  .meta({id: 'MarkReadEvent'});

export const newMessageEventSchema = z
  .object({
    type: z.literal('message.new'),
    participantType: participantTypeSchema,
    message: messageSchema,
  })
  .meta({id: 'NewMessageEvent', description: 'Also acknowledges message.send to its sender'});

export const messageReadEventSchema = z
  .object({
    type: z.literal('message.read'),
    conversationId: idSchema,
    participantType: participantTypeSchema,
    readerType: participantTypeSchema,
    readerId: idSchema,
    sequence: z.int(),
    readAt: z.iso.datetime(),
  })
  .meta({
    id: 'MessageReadEvent',
    description: "The reader has read the other side's messages up to sequence",
  });

export type MessageReadEvent = z.output<typeof messageReadEventSchema>;
