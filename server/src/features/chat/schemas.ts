import {z} from 'zod';
import {createListSchema, pageQuerySchema} from '../../http/pagination.ts';
import {createTextSchema, idSchema, searchTextSchema} from '../../http/schemas.ts';

export const PARTICIPANT_TYPES = ['driver', 'staff', 'customer'] as const;
const MAX_TEXT_LENGTH = 4000;

export const participantTypeSchema = z.enum(PARTICIPANT_TYPES).meta({id: 'ParticipantType'});

export const messageSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    sequence: z.int().meta({description: 'Position in the conversation, from 1, without gaps'}),
    clientId: z.string(),
    senderType: participantTypeSchema,
    senderId: idSchema,
    senderName: z.string(),
    text: z.string().nullable(),
    attachmentId: idSchema.nullable(),
    attachmentUrl: z.string().nullable().meta({description: 'A path that needs the bearer token'}),
    attachmentName: z.string().nullable(),
    attachmentByteCount: z.int().nullable(),
    mime: z.string().nullable(),
    sentAt: z.date(),
    readAt: z.date().nullable().meta({description: 'When the other side first read it'}),
  })
  .meta({id: 'Message'});

export const messageListSchema = createListSchema(messageSchema).meta({id: 'MessageList'});

export const newMessageSchema = z.object({
  clientId: createTextSchema(100)
    .min(1)
    .meta({description: 'Unique per sender. A repeated value returns the stored message'}),
  text: createTextSchema(MAX_TEXT_LENGTH).nullish(),
  attachmentId: idSchema.nullish(),
});

export const readPositionSchema = z.object({
  sequence: z
    .int32()
    .min(1)
    .nullish()
    .meta({description: 'The newest message that was read. Defaults to the last one'}),
});

export const participantKeySchema = z.object({
  participantType: participantTypeSchema,
  participantId: idSchema,
});

export const contactSchema = z
  .object({
    ...participantKeySchema.shape,
    name: z.string(),
    phone: z.string().nullable(),
    active: z.boolean().meta({description: 'False for a removed driver or a disabled account'}),
    online: z.boolean().nullable().meta({description: 'Null unless the participant is a driver'}),
    rego: z.string().nullable(),
  })
  .meta({id: 'ChatContact'});

export const conversationSchema = z
  .object({
    id: idSchema,
    ...contactSchema.shape,
    lastMessageAt: z.date().nullable(),
    lastMessage: messageSchema
      .pick({
        senderType: true,
        senderId: true,
        senderName: true,
        text: true,
        attachmentName: true,
        mime: true,
      })
      .meta({id: 'MessagePreview'})
      .nullable(),
    unread: z.int(),
  })
  .meta({id: 'Conversation'});

export const participantQuerySchema = pageQuerySchema.extend({
  participantType: participantTypeSchema.optional(),
  q: searchTextSchema.optional().meta({description: 'Part of the name'}),
});

export const unreadTotalsSchema = z
  .object({driver: z.int(), staff: z.int(), customer: z.int()})
  .meta({id: 'UnreadTotals'});

export type ParticipantType = z.output<typeof participantTypeSchema>;
export type ParticipantQuery = z.output<typeof participantQuerySchema>;
export type Message = z.output<typeof messageSchema>;
export type NewMessage = z.output<typeof newMessageSchema>;
export type Contact = z.output<typeof contactSchema>;
export type Conversation = z.output<typeof conversationSchema>;
export type UnreadTotals = z.output<typeof unreadTotalsSchema>;
