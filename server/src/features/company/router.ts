import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import type {Feature} from '../Feature.ts';
import {getCompany} from './getCompany.ts';
import {saveCompany} from './saveCompany.ts';
import {companyInputSchema, companySchema} from './schemas.ts';

export const companyFeature: Feature = {
  name: 'company',
  operations: [
    defineOperation({
      operationId: 'getCompany',
      method: 'get',
      path: '/company',
      summary: 'Get the company details and depot',
      access: STAFF_ROLES,
      response: companySchema,
      handle: (_input, {database}) => getCompany(database),
    }),
    defineOperation({
      operationId: 'saveCompany',
      method: 'put',
      path: '/company',
      summary: 'Save the company details and depot',
      access: ['admin'],
      body: companyInputSchema,
      response: companySchema,
      handle: ({body, principal}, dependencies) => saveCompany(dependencies, principal.id, body),
    }),
  ],
};
