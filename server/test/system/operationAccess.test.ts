import {expect, it} from 'vitest';
import type {Operation} from '../../src/http/operation.ts';
import {server, setUpTestServer} from '../testServer.ts';
import {CALLERS, listAllowedKeys, OPERATION_ACCESS, type Caller} from './accessTable.ts';
import {createCallerToken, getOperationKey, operations, UNKNOWN_ID} from './operations.ts';

setUpTestServer();

async function isCallAllowed(operation: Operation, caller: Caller) {
  // Each call gets a new token, because some operations revoke it.
  const token = await createCallerToken(caller);
  const api = token ? server.createClient(token) : server.anonymousApi;
  const path = operation.path.replaceAll(/\{\w+\}/g, UNKNOWN_ID);
  // A tracker cannot set a header, so its protocol has the token in `id`.
  const response = await api[operation.method](path).query({id: token});
  return !response.unauthorized && !response.forbidden;
}

it('has every operation in the access table', () => {
  expect(Object.keys(OPERATION_ACCESS).sort()).toEqual(operations.map(getOperationKey).sort());
});

it.each(CALLERS)('admits %s to the operations in the table and no others', async caller => {
  const allowedKeys = [];
  for (const operation of operations) {
    if (await isCallAllowed(operation, caller)) {
      allowedKeys.push(getOperationKey(operation));
    }
  }

  expect(allowedKeys.sort()).toEqual(listAllowedKeys(OPERATION_ACCESS, caller));
});
