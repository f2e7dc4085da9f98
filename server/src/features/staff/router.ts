import {defineOperation} from '../../http/operation.ts';
import type {Feature} from '../Feature.ts';
import {createStaffUser} from './createStaffUser.ts';
import {staffErrors} from './errors.ts';
import {newStaffUserSchema, staffUserSchema} from './schemas.ts';

export const staffFeature: Feature = {
  name: 'staff',
  errorCodes: staffErrors.codes,
  operations: [
    defineOperation({
      operationId: 'createStaffUser',
      method: 'post',
      path: '/staff',
      summary: 'Issue a staff account',
      access: ['admin'],
      body: newStaffUserSchema,
      response: staffUserSchema,
      status: 201,
      handle: ({body}, {database}) => createStaffUser(database, body),
    }),
  ],
};
