import {z} from 'zod';
import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {PDF_TYPE, sendDownload, XLSX_TYPE} from '../../http/sendDownload.ts';
import type {Feature} from '../Feature.ts';
import {exportRunSheet} from './exportRunSheet.ts';

export const runSheetsFeature: Feature = {
  name: 'run-sheets',
  operations: [
    defineOperation({
      operationId: 'exportRunSheet',
      method: 'get',
      path: '/routes/{id}/export',
      summary: 'Download the run sheet of a route',
      access: STAFF_ROLES,
      params: idParamsSchema,
      query: z.object({format: z.enum(['pdf', 'xlsx']).meta({id: 'RunSheetFormat'})}),
      fileTypes: [PDF_TYPE, XLSX_TYPE],
      handle: async ({params, query, response}, dependencies) =>
        sendDownload(response, await exportRunSheet(dependencies, params.id, query.format)),
    }),
  ],
};
