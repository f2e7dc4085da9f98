import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {eq} from 'drizzle-orm';
import {fileTypeFromFile} from 'file-type';
import {getFirstRow} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import {parseInput} from '../../http/parseInput.ts';
import {uploadFieldsSchema} from './schemas.ts';
import {attachments, type AttachmentRow} from './tables.ts';

/** These have no signature and cannot run a script, so the declared type is trusted. */
const PLAIN_TEXT_TYPES = ['text/plain', 'text/csv'];

/** Never returns a type that a browser renders as a page. */
async function detectMime(file: Express.Multer.File): Promise<string> {
  const detectedType = await fileTypeFromFile(file.path);
  if (detectedType && detectedType.ext !== 'xml') {
    return detectedType.mime;
  }
  return PLAIN_TEXT_TYPES.includes(file.mimetype) ? file.mimetype : 'application/octet-stream';
}

/** Records a received file. An `id` that the uploader has already used returns the stored attachment. */
export async function saveAttachment(
  {database, clock}: Dependencies,
  uploaderId: string,
  file: Express.Multer.File,
  formFields: object,
): Promise<AttachmentRow> {
  let isFileNeeded = false;
  try {
    const {id = randomUUID(), name} = parseInput(uploadFieldsSchema, {
      name: file.originalname,
      ...formFields,
    });
    // An insert can commit and still throw, if the connection is lost before its reply.
    isFileNeeded = true;
    const {rowCount} = await database
      .insert(attachments)
      .values({
        id,
        uploaderId,
        name,
        storageName: file.filename,
        mime: await detectMime(file),
        byteCount: file.size,
        uploadedAt: clock.now(),
      })
      .onConflictDoNothing();
    isFileNeeded = rowCount === 1;

    const attachment = getFirstRow(
      await database.select().from(attachments).where(eq(attachments.id, id)),
    );
    if (attachment.uploaderId !== uploaderId) {
      throw commonErrors.create('invalid_value', `id ${id} is already in use`, {field: 'id'});
    }
    return attachment;
  } finally {
    if (!isFileNeeded) {
      await rm(file.path);
    }
  }
}
