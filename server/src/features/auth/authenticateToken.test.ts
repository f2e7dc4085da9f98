import {expect, it} from 'vitest';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

it('refuses a request without a token', async () => {
  expect((await server.anonymousApi.get('/auth/me')).status).toBe(401);
});

it('expires a session after 12 hours idle', async () => {
  server.clock.advanceMinutes(12 * 60);

  expect((await server.adminApi.get('/auth/me')).status).toBe(401);
});

it('extends a session on each request', async () => {
  server.clock.advanceMinutes(11 * 60);
  await server.adminApi.get('/auth/me');
  server.clock.advanceMinutes(11 * 60);

  expect((await server.adminApi.get('/auth/me')).status).toBe(200);
});

it('refuses a token after sign-out', async () => {
  await server.adminApi.post('/auth/logout');

  expect((await server.adminApi.get('/auth/me')).status).toBe(401);
});
