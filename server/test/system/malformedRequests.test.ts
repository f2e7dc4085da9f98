import querystring from 'node:querystring';
import {pickBy} from 'es-toolkit';
import {beforeEach, expect, it} from 'vitest';
import {weatherStandIn} from '../../dev/stand-ins/weatherStandIn.ts';
import {features} from '../../src/features/index.ts';
import type {Operation} from '../../src/http/operation.ts';
import {insertCompany} from '../factories.ts';
import {createFakeSmsGateway} from '../fakeSmsGateway.ts';
import {server, setUpTestServer} from '../testServer.ts';
import {OPERATION_ACCESS} from './accessTable.ts';
import {fuzzTarget, type InputParts} from './fuzzing/fuzzTarget.ts';
import {createCallerToken, getOperationKey, operations, UNKNOWN_ID} from './operations.ts';

const FUZZ_TIMEOUT_MS = 600_000;

setUpTestServer(() => ({smsGateway: createFakeSmsGateway(), weatherProvider: weatherStandIn}));

beforeEach(async () => {
  await insertCompany();
});

function getCaller(operation: Operation) {
  return OPERATION_ACCESS[getOperationKey(operation)]![0]!;
}

function getJsonBodySchema(operation: Operation) {
  return operation.body ?? operation.rawBodies?.['application/json'];
}

/** A multipart body has its own cases. */
function isFuzzable(operation: Operation) {
  return !operation.rawBodies?.['multipart/form-data'];
}

function toSearchParams(fields: unknown = {}) {
  const entries = Object.entries(fields as object).flatMap(([name, values]) =>
    [values ?? []]
      .flat()
      .map((value): [string, string] => [
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
  );
  return new URLSearchParams(entries);
}

function buildUrl(path: string, {params, query}: InputParts) {
  // An empty segment would select another operation.
  const pathname = path.replaceAll(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(toSearchParams(params).get(name) || ' '),
  );
  return `${pathname}?${toSearchParams(query).toString()}`;
}

function fuzzOperation(operation: Operation) {
  const {method, path, params, query} = operation;
  const schemas = pickBy({params, query, body: getJsonBodySchema(operation)}, Boolean);
  return fuzzTarget({
    path,
    caller: getCaller(operation),
    schemas,
    isReadOnly: method === 'get',
    toReceivedInput: input => ({
      params: querystring.parse(toSearchParams(input.params).toString()),
      query: querystring.parse(toSearchParams(input.query).toString()),
      body: input.body,
    }),
    async sendInput(input, token) {
      const request = server.createClient(token)[method](buildUrl(path, input));
      const hasBody = input.body !== undefined;
      return (await (hasBody ? request.type('json').send(JSON.stringify(input.body)) : request))
        .status;
    },
  });
}

it.each(features.filter(feature => feature.operations.length > 0))(
  'answers malformed input to $name without a server error',
  async feature => {
    for (const operation of feature.operations.filter(isFuzzable)) {
      expect.soft(await fuzzOperation(operation), getOperationKey(operation)).toEqual([]);
    }
  },
  FUZZ_TIMEOUT_MS,
);

it.each([
  ['truncated JSON', '{"id":', 400],
  ['an oversized body', JSON.stringify({text: 'x'.repeat(256 * 1024)}), 413],
])('refuses %s in every operation with a body', async (_description, body, expectedStatus) => {
  for (const operation of operations.filter(getJsonBodySchema)) {
    const api = server.createClient(await createCallerToken(getCaller(operation)));
    const path = operation.path.replaceAll(/\{\w+\}/g, UNKNOWN_ID);

    const response = await api[operation.method](path).type('json').send(body);

    expect.soft(response.status, getOperationKey(operation)).toBe(expectedStatus);
  }
});

it('refuses a path with an invalid percent-encoding', async () => {
  const response = await server.adminApi.get('/bookings/%E0%A4%A');

  expect(response.body.code).toBe('malformed_request');
});

it.each([
  ['a NUL in the file name', `name="file"; filename*=UTF-8''a%00b.txt`, '\r\n--boundary--'],
  ['an unexpected part', 'name="photo"; filename="a.txt"', '\r\n--boundary--'],
  ['no file', 'name="name[a][b]"', '\r\n--boundary--'],
  ['no closing boundary', 'name="file"; filename="a.txt"', ''],
])('refuses an upload with %s', async (_description, disposition, ending) => {
  const response = await server.adminApi
    .post('/attachments')
    .type('multipart/form-data; boundary=boundary')
    .send(`--boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\nNote${ending}`);

  expect(response.clientError).toBe(true);
});
