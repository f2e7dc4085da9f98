import {z} from 'zod';
import {createTextSchema, idSchema} from '../../http/schemas.ts';

export const uploadFieldsSchema = z.object({
  id: idSchema.optional(),
  name: createTextSchema(255)
    .min(1)
    .meta({description: 'Defaults to the filename of the file part'}),
});

export const uploadFormSchema = uploadFieldsSchema
  .partial()
  .extend({file: z.string().meta({format: 'binary'})});

export const attachmentSchema = z
  .object({id: idSchema, name: z.string(), mime: z.string(), byteCount: z.int()})
  .meta({id: 'Attachment'});
