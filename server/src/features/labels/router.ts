import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {PDF_TYPE, sendDownload} from '../../http/sendDownload.ts';
import type {Feature} from '../Feature.ts';
import {labelErrors} from './errors.ts';
import {getBookingLabels} from './getBookingLabels.ts';

export const labelsFeature: Feature = {
  name: 'labels',
  errorCodes: labelErrors.codes,
  operations: [
    defineOperation({
      operationId: 'getBookingLabels',
      method: 'get',
      path: '/bookings/{id}/labels',
      summary: 'Download one 100 × 150 mm shipping label per unit, at most 500',
      access: STAFF_ROLES,
      params: idParamsSchema,
      fileTypes: [PDF_TYPE],
      handle: async ({params, response}, {database}) =>
        sendDownload(response, await getBookingLabels(database, params.id)),
    }),
  ],
};
