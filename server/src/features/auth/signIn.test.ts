import {expect, it} from 'vitest';
import {TEST_PASSWORD} from '../../../dev/testLogins.ts';
import {insertStaffUser} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {accessTokens} from './tables.ts';

setUpTestServer();

function postCredentials(email: string, password = TEST_PASSWORD) {
  return server.anonymousApi.post('/auth/login').send({email, password});
}

it('returns a token that identifies the user', async () => {
  const {body} = await postCredentials(server.admin.email);

  const response = await server.createClient(body.token).get('/auth/me');

  expect(response.body).toMatchObject({id: server.admin.id, role: 'admin'});
});

it('omits the password hash from the response', async () => {
  const {body} = await postCredentials(server.admin.email);

  expect(body.user).not.toHaveProperty('passwordHash');
});

it('stores only a hash of the token', async () => {
  const {body} = await postCredentials(server.admin.email);

  expect(JSON.stringify(await server.database.select().from(accessTokens))).not.toContain(
    body.token,
  );
});

it('ignores case and surrounding spaces in the email', async () => {
  const response = await postCredentials(` ${server.admin.email.toUpperCase()} `);

  expect(response.status).toBe(200);
});

it('gives the same error for a wrong password and an unknown email', async () => {
  const wrongPassword = await postCredentials(server.admin.email, 'wrong-password');
  const unknownEmail = await postCredentials('unknown@example.com');

  expect(wrongPassword.body).toMatchObject({status: 401, code: 'invalid_credentials'});
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

it.each([
  [TEST_PASSWORD, 'account_disabled'],
  ['wrong-password', 'invalid_credentials'],
])('answers a disabled account and password %s with %s', async (password, expectedCode) => {
  const user = await insertStaffUser({active: false});

  const response = await postCredentials(user.email, password);

  expect(response.body.code).toBe(expectedCode);
});

it('refuses further attempts after 10 failures', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    await postCredentials(server.admin.email, 'wrong-password');
  }

  const response = await postCredentials(server.admin.email);

  expect(response.body).toMatchObject({status: 429, code: 'rate_limited'});
});

it('does not count successful attempts towards the limit', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    await postCredentials(server.admin.email);
  }

  expect((await postCredentials(server.admin.email)).status).toBe(200);
});
