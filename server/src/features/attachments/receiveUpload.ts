import {promisify} from 'node:util';
import type {Request, Response} from 'express';
import multer, {MulterError} from 'multer';
import type {ApiError} from '../../http/ApiError.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import {attachmentErrors} from './errors.ts';

export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
const MAX_FORM_OVERHEAD_BYTES = 16 * 1024;

function createSizeError(): ApiError {
  return attachmentErrors.create(
    'attachment_too_large',
    `file exceeds the limit of 20 MB (${MAX_ATTACHMENT_BYTES} bytes)`,
    {field: 'file'},
  );
}

/** Streams the `file` part of a multipart request into `directory`, and the other parts into `request.body`. */
export async function receiveUpload(
  request: Request,
  response: Response,
  directory: string,
): Promise<Express.Multer.File> {
  if (Number(request.headers['content-length']) > MAX_ATTACHMENT_BYTES + MAX_FORM_OVERHEAD_BYTES) {
    throw createSizeError();
  }
  const parser = multer({
    dest: directory,
    defParamCharset: 'utf8',
    limits: {fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 4, fieldSize: 2048},
  });
  try {
    await promisify(parser.single('file'))(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw createSizeError();
    }
    const isFileSystemError = error instanceof Error && 'syscall' in error;
    throw isFileSystemError
      ? error
      : commonErrors.create(
          'malformed_request',
          'The body must be multipart/form-data with one part named file',
        );
  }
  if (!request.file) {
    throw commonErrors.create('required', 'The form has no part named file', {field: 'file'});
  }
  return request.file;
}
