import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {setPassword} from '../auth/setPassword.ts';
import type {Feature} from '../Feature.ts';
import {createStaffUser} from './createStaffUser.ts';
import {staffErrors} from './errors.ts';
import {listStaffUsers} from './listStaffUsers.ts';
import {
  newStaffUserSchema,
  passwordResetSchema,
  staffUserChangesSchema,
  staffUserSchema,
} from './schemas.ts';
import {updateStaffUser} from './updateStaffUser.ts';

export const staffFeature: Feature = {
  name: 'staff',
  errorCodes: staffErrors.codes,
  operations: [
    defineOperation({
      operationId: 'listStaffUsers',
      method: 'get',
      path: '/staff',
      summary: 'List every staff account, in one page',
      access: ['admin'],
      response: createListSchema(staffUserSchema).meta({id: 'StaffUserList'}),
      async handle(_input, {database}) {
        return {items: await listStaffUsers(database), nextCursor: null};
      },
    }),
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
    defineOperation({
      operationId: 'updateStaffUser',
      method: 'patch',
      path: '/staff/{id}',
      summary: 'Edit, disable or enable a staff account',
      access: ['admin'],
      params: idParamsSchema,
      body: staffUserChangesSchema,
      response: staffUserSchema,
      handle: ({params, body}, {database}) => updateStaffUser(database, params.id, body),
    }),
    defineOperation({
      operationId: 'resetStaffPassword',
      method: 'post',
      path: '/staff/{id}/password',
      summary: 'Reset a password, and revoke the sessions and biometric keys of the account',
      access: ['admin'],
      params: idParamsSchema,
      body: passwordResetSchema,
      handle: ({params, body, principal}, dependencies) =>
        setPassword(dependencies, principal, {staffId: params.id, password: body.password}),
    }),
  ],
};
