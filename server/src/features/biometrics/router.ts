import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {idParamsSchema} from '../../http/schemas.ts';
import {sessionSchema} from '../auth/schemas.ts';
import type {Feature} from '../Feature.ts';
import {listBiometricKeys, registerBiometricKey, removeBiometricKey} from './biometricKeys.ts';
import {issueChallenge} from './challenges.ts';
import {biometricErrors} from './errors.ts';
import {
  biometricCredentialsSchema,
  biometricKeySchema,
  challengeRequestSchema,
  challengeSchema,
  newBiometricKeySchema,
} from './schemas.ts';
import {signInWithBiometrics} from './signInWithBiometrics.ts';

export const biometricsFeature: Feature = {
  name: 'biometrics',
  errorCodes: biometricErrors.codes,
  operations: [
    defineOperation({
      operationId: 'listBiometricKeys',
      method: 'get',
      path: '/auth/biometric-keys',
      summary: 'List the biometric keys of the signed-in staff member, in one page',
      access: STAFF_ROLES,
      response: createListSchema(biometricKeySchema).meta({id: 'BiometricKeyList'}),
      async handle({principal}, {database}) {
        return {items: await listBiometricKeys(database, principal.id), nextCursor: null};
      },
    }),
    defineOperation({
      operationId: 'registerBiometricKey',
      method: 'post',
      path: '/auth/biometric-keys',
      summary: "Register a device's public key for biometric sign-in",
      access: STAFF_ROLES,
      body: newBiometricKeySchema,
      response: biometricKeySchema,
      status: 201,
      handle: ({principal, body}, dependencies) =>
        registerBiometricKey(dependencies, principal, body),
    }),
    defineOperation({
      operationId: 'removeBiometricKey',
      method: 'delete',
      path: '/auth/biometric-keys/{id}',
      summary: 'Revoke a biometric key of the signed-in staff member',
      access: STAFF_ROLES,
      params: idParamsSchema,
      handle: ({principal, params}, {database}) =>
        removeBiometricKey(database, principal.id, params.id),
    }),
    defineOperation({
      operationId: 'createBiometricChallenge',
      method: 'post',
      path: '/auth/biometric-challenges',
      summary: 'Issue a challenge that can be answered once, within 2 minutes',
      access: 'public',
      body: challengeRequestSchema,
      response: challengeSchema,
      status: 201,
      async handle({body}, dependencies) {
        return {challenge: await issueChallenge(dependencies, body.keyId)};
      },
    }),
    defineOperation({
      operationId: 'signInWithBiometrics',
      method: 'post',
      path: '/auth/biometric-login',
      summary: 'Start a session with a signed challenge',
      access: 'public',
      body: biometricCredentialsSchema,
      response: sessionSchema,
      handle: ({body}, dependencies) => signInWithBiometrics(dependencies, body),
    }),
  ],
};
