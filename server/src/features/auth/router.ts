import {eq} from 'drizzle-orm';
import {defineOperation} from '../../http/operation.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {startPeriodicTask} from '../../jobs/startPeriodicTask.ts';
import type {Feature} from '../Feature.ts';
import {getStaffUser} from '../staff/getStaffUser.ts';
import {staffUserSchema} from '../staff/schemas.ts';
import {changePassword} from './changePassword.ts';
import {deleteExpiredRows} from './deleteExpiredRows.ts';
import {authErrors} from './errors.ts';
import {credentialsSchema, passwordChangeSchema, sessionSchema} from './schemas.ts';
import {signIn} from './signIn.ts';
import {accessTokens} from './tables.ts';

const CLEANUP_INTERVAL_MS = 60 * 60_000;

export const authFeature: Feature = {
  name: 'auth',
  errorCodes: authErrors.codes,
  start: dependencies => [
    startPeriodicTask(
      {
        name: 'deleteExpiredRows',
        intervalMs: CLEANUP_INTERVAL_MS,
        run: () => deleteExpiredRows(dependencies),
      },
      dependencies.logger,
    ),
  ],
  operations: [
    defineOperation({
      operationId: 'signIn',
      method: 'post',
      path: '/auth/login',
      summary: 'Start a session, which expires after 12 hours idle',
      access: 'public',
      body: credentialsSchema,
      response: sessionSchema,
      handle: ({body, request}, dependencies) => signIn(dependencies, body, request.ip ?? ''),
    }),
    defineOperation({
      operationId: 'signOut',
      method: 'post',
      path: '/auth/logout',
      summary: 'End this session',
      access: STAFF_ROLES,
      async handle({principal}, {database}) {
        await database.delete(accessTokens).where(eq(accessTokens.id, principal.tokenId));
      },
    }),
    defineOperation({
      operationId: 'getCurrentUser',
      method: 'get',
      path: '/auth/me',
      summary: 'Get the signed-in staff member',
      access: STAFF_ROLES,
      response: staffUserSchema,
      handle: ({principal}, {database}) => getStaffUser(database, principal.id),
    }),
    defineOperation({
      operationId: 'changePassword',
      method: 'post',
      path: '/auth/password',
      summary: 'Change the password, and revoke the other sessions and every biometric key',
      access: STAFF_ROLES,
      body: passwordChangeSchema,
      handle: ({principal, body}, dependencies) => changePassword(dependencies, principal, body),
    }),
  ],
};
