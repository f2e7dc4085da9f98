import {defineOperation} from '../../http/operation.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {startPeriodicTask} from '../../jobs/startPeriodicTask.ts';
import {consumeAttempt, type RateLimit} from '../auth/rateLimit.ts';
import {MEMBER_ROLES, toMember} from '../chat/membership.ts';
import type {Feature} from '../Feature.ts';
import {deleteUnsentAttachments} from './deleteUnsentAttachments.ts';
import {attachmentErrors} from './errors.ts';
import {receiveUpload} from './receiveUpload.ts';
import {saveAttachment} from './saveAttachment.ts';
import {attachmentSchema, uploadFormSchema} from './schemas.ts';
import {sendAttachment} from './sendAttachment.ts';

const CLEANUP_INTERVAL_MS = 60 * 60_000;
const CUSTOMER_UPLOAD_LIMIT: RateLimit = {
  name: 'customer-upload',
  maxAttemptCount: 20,
  windowSeconds: 15 * 60,
};

export const attachmentsFeature: Feature = {
  name: 'attachments',
  errorCodes: attachmentErrors.codes,
  start: dependencies => [
    startPeriodicTask(
      {
        name: 'deleteUnsentAttachments',
        intervalMs: CLEANUP_INTERVAL_MS,
        run: () => deleteUnsentAttachments(dependencies),
      },
      dependencies.logger,
    ),
  ],
  operations: [
    defineOperation({
      operationId: 'uploadAttachment',
      method: 'post',
      path: '/attachments',
      summary: 'Upload a file of at most 20 MB, to send in a message',
      access: MEMBER_ROLES,
      rawBodies: {'multipart/form-data': uploadFormSchema},
      response: attachmentSchema,
      status: 201,
      async handle({principal, request, response}, dependencies) {
        if (principal.role === 'customer') {
          await consumeAttempt(dependencies.database, CUSTOMER_UPLOAD_LIMIT, principal.id);
        }
        const file = await receiveUpload(request, response, dependencies.attachmentsDirectory);
        return saveAttachment(dependencies, principal.id, file, request.body as object);
      },
    }),
    defineOperation({
      operationId: 'downloadAttachment',
      method: 'get',
      path: '/attachments/{id}',
      summary: "Download a file from one of the caller's conversations",
      access: MEMBER_ROLES,
      params: idParamsSchema,
      fileTypes: ['application/octet-stream'],
      handle: ({principal, params, response}, dependencies) =>
        sendAttachment(dependencies, toMember(principal), params.id, response),
    }),
  ],
};
