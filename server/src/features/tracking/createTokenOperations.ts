import {and, eq} from 'drizzle-orm';
import {capitalize} from 'es-toolkit';
import type {Transaction} from '../../db/database.ts';
import {defineOperation, type Operation} from '../../http/operation.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {issueToken, revokeTokens} from '../auth/accessTokens.ts';
import {accessTokens} from '../auth/tables.ts';
import {issuedTokenSchema, tokenStatusSchema} from './schemas.ts';

interface TokenResource {
  subjectType: 'tracker' | 'driver';
  path: string;
  /** Locks the vehicle or driver, or throws 404 if it is not active. */
  lockSubject: (transaction: Transaction, id: string) => Promise<unknown>;
}

/** Returns the operations that inspect, replace and revoke a subject's one token. */
export function createTokenOperations({
  subjectType,
  path,
  lockSubject,
}: TokenResource): Operation[] {
  const resourceName = `${capitalize(subjectType)}Token`;
  const commonFields = {path, access: ['admin'], params: idParamsSchema} as const;
  return [
    defineOperation({
      ...commonFields,
      operationId: `get${resourceName}Status`,
      method: 'get',
      summary: `Check whether a ${subjectType} token has been issued`,
      response: tokenStatusSchema,
      async handle({params}, {database}) {
        const tokenCount = await database.$count(
          accessTokens,
          and(eq(accessTokens.subjectType, subjectType), eq(accessTokens.subjectId, params.id)),
        );
        return {isIssued: tokenCount > 0};
      },
    }),
    defineOperation({
      ...commonFields,
      operationId: `issue${resourceName}`,
      method: 'post',
      summary: `Issue a ${subjectType} token, and revoke the previous one`,
      response: issuedTokenSchema,
      status: 201,
      handle: ({params}, {database}) =>
        database.transaction(async transaction => {
          const subject = {subjectType, subjectId: params.id};
          await lockSubject(transaction, params.id);
          await revokeTokens(transaction, subject);
          return {token: await issueToken(transaction, subject, null)};
        }),
    }),
    defineOperation({
      ...commonFields,
      operationId: `revoke${resourceName}`,
      method: 'delete',
      summary: `Revoke the ${subjectType} token`,
      handle: ({params}, {database}) => revokeTokens(database, {subjectType, subjectId: params.id}),
    }),
  ];
}
