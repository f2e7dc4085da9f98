import {sql} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {server, setUpTestServer} from '../test/testServer.ts';

setUpTestServer();

it('reports health', async () => {
  const response = await server.anonymousApi.get('/health');

  expect(response.body).toEqual({status: 'ok'});
});

it('answers an unknown path with problem details', async () => {
  const response = await server.anonymousApi.get('/unknown');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({status: 404, code: 'not_found'});
});

it('answers malformed JSON with 400', async () => {
  const response = await server.anonymousApi.post('/auth/login').type('json').send('{"email":');

  expect(response.body).toMatchObject({status: 400, code: 'malformed_request'});
});

it('keeps tokens and query strings out of the request log', async () => {
  await server.adminApi.get('/company?secret=query-value');

  await expect.poll(() => server.logLines.join()).toContain('/company');
  expect(server.logLines.join()).not.toContain(server.admin.token);
  expect(server.logLines.join()).not.toContain('query-value');
});

it('keeps query parameters out of a logged database error', async () => {
  const error = await server.database
    .execute(sql`select ${'private-value'}::uuid`)
    .catch((cause: unknown) => cause);

  server.dependencies.logger.error({err: error}, 'Query failed');

  expect(server.logLines.join()).toContain('22P02');
  expect(server.logLines.join()).not.toContain('private-value');
});
