import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import type {Feature} from '../Feature.ts';
import {customerErrors} from './errors.ts';
import {getCustomer} from './getCustomer.ts';
import {listCustomers} from './listCustomers.ts';
import {createCustomer, updateCustomer} from './saveCustomer.ts';
import {
  customerChangesSchema,
  customerQuerySchema,
  customerSchema,
  newCustomerSchema,
} from './schemas.ts';

export const customersFeature: Feature = {
  name: 'customers',
  errorCodes: customerErrors.codes,
  operations: [
    defineOperation({
      operationId: 'listCustomers',
      method: 'get',
      path: '/customers',
      summary: 'List or search customers, in name order',
      access: STAFF_ROLES,
      query: customerQuerySchema,
      response: createListSchema(customerSchema).meta({id: 'CustomerList'}),
      handle: ({query}, {database}) => listCustomers(database, query),
    }),
    defineOperation({
      operationId: 'createCustomer',
      method: 'post',
      path: '/customers',
      summary: 'Add a customer',
      access: STAFF_ROLES,
      body: newCustomerSchema,
      response: customerSchema,
      status: 201,
      handle: ({body}, {database}) => createCustomer(database, body),
    }),
    defineOperation({
      operationId: 'getCustomer',
      method: 'get',
      path: '/customers/{id}',
      summary: 'Get a customer',
      access: STAFF_ROLES,
      params: idParamsSchema,
      response: customerSchema,
      handle: ({params}, {database}) => getCustomer(database, params.id),
    }),
    defineOperation({
      operationId: 'updateCustomer',
      method: 'patch',
      path: '/customers/{id}',
      summary: 'Edit a customer. Existing bookings keep their amounts',
      access: STAFF_ROLES,
      params: idParamsSchema,
      body: customerChangesSchema,
      response: customerSchema,
      handle: ({params, body}, {database}) => updateCustomer(database, params.id, body),
    }),
  ],
};
