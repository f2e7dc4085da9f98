import {randomUUID} from 'node:crypto';
import {issueSessionToken} from '../../src/features/auth/accessTokens.ts';
import {features} from '../../src/features/index.ts';
import type {Operation} from '../../src/http/operation.ts';
import {insertCustomer, insertDriver, insertToken, insertVehicle} from '../factories.ts';
import {server} from '../testServer.ts';
import type {Caller} from './accessTable.ts';

export const UNKNOWN_ID = '99999999-9999-4999-8999-999999999999';

export const operations = features.flatMap(feature => feature.operations);
export const clientEvents = features.flatMap(feature => feature.clientEvents ?? []);

export function getOperationKey({method, path}: Operation) {
  return `${method.toUpperCase()} ${path}`;
}

const TOKEN_FACTORIES: Record<Caller, () => Promise<string>> = {
  anonymous: () => Promise.resolve(''),
  admin: () => issueSessionToken(server.database, server.admin.id, server.clock.now()),
  dispatcher: () => issueSessionToken(server.database, server.dispatcher.id, server.clock.now()),
  driver: async () => insertToken('driver', (await insertDriver()).id),
  customer: async () => insertToken('customer', (await insertCustomer()).id),
  website: () => insertToken('website', randomUUID()),
  tracker: async () => insertToken('tracker', (await insertVehicle()).id),
};

export function createCallerToken(caller: Caller) {
  return TOKEN_FACTORIES[caller]();
}
