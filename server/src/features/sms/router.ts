import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import type {Feature} from '../Feature.ts';
import {smsErrors} from './errors.ts';
import {listLatestSmsLogs} from './listLatestSmsLogs.ts';
import {previewSms} from './previewSms.ts';
import {queueSms} from './queueSms.ts';
import {
  smsBatchSchema,
  smsChangedEventSchema,
  smsDraftSchema,
  smsLogSchema,
  smsPreviewSchema,
  smsResultSchema,
} from './schemas.ts';
import {startSmsWorker} from './smsJob.ts';

export const smsFeature: Feature = {
  name: 'sms',
  errorCodes: smsErrors.codes,
  serverEvents: [smsChangedEventSchema],
  operations: [
    defineOperation({
      operationId: 'sendRouteSms',
      method: 'post',
      path: '/routes/{id}/sms',
      summary: 'Queue an SMS for the customer of each stop',
      access: STAFF_ROLES,
      params: idParamsSchema,
      body: smsBatchSchema,
      response: createListSchema(smsResultSchema).meta({id: 'SmsResultList'}),
      handle: async ({params, body, principal}, dependencies) => ({
        items: await queueSms(dependencies, principal.id, params.id, body),
        nextCursor: null,
      }),
    }),
    defineOperation({
      operationId: 'previewRouteSms',
      method: 'post',
      path: '/routes/{id}/sms/preview',
      summary: 'Compose the SMS of each stop without sending it',
      access: STAFF_ROLES,
      params: idParamsSchema,
      body: smsDraftSchema,
      response: createListSchema(smsPreviewSchema).meta({id: 'SmsPreviewList'}),
      handle: async ({params, body}, {database, smsGateway}) => ({
        items: await previewSms(database, smsGateway, params.id, body),
        nextCursor: null,
      }),
    }),
    defineOperation({
      operationId: 'listRouteSms',
      method: 'get',
      path: '/routes/{id}/sms',
      summary: 'List the newest SMS of each stop',
      access: STAFF_ROLES,
      params: idParamsSchema,
      response: createListSchema(smsLogSchema).meta({id: 'SmsLogList'}),
      handle: async ({params}, {database}) => ({
        items: await listLatestSmsLogs(database, params.id),
        nextCursor: null,
      }),
    }),
  ],
  async start(dependencies) {
    await startSmsWorker(dependencies);
    return [];
  },
};
