import {expect, it} from 'vitest';
import {TEST_PASSWORD} from '../../../dev/testLogins.ts';
import {enrolDevice} from '../../../test/biometricDevice.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

const NEW_PASSWORD = 'a new passphrase';

function postChange(currentPassword = TEST_PASSWORD, newPassword = NEW_PASSWORD) {
  return server.dispatcherApi.post('/auth/password').send({currentPassword, newPassword});
}

function postCredentials(password: string) {
  return server.anonymousApi.post('/auth/login').send({email: server.dispatcher.email, password});
}

it('replaces the password', async () => {
  await postChange();

  expect((await postCredentials(NEW_PASSWORD)).status).toBe(200);
  expect((await postCredentials(TEST_PASSWORD)).status).toBe(401);
});

it('keeps the calling session and revokes the others', async () => {
  const {body: otherSession} = await postCredentials(TEST_PASSWORD).expect(200);

  await postChange();

  expect((await server.dispatcherApi.get('/auth/me')).status).toBe(200);
  expect((await server.createClient(otherSession.token).get('/auth/me')).status).toBe(401);
});

it('revokes every biometric key', async () => {
  const device = await enrolDevice(server.dispatcher.token);

  await postChange();

  expect((await device.requestChallenge()).body.code).toBe('biometric_key_revoked');
  expect((await server.dispatcherApi.get('/auth/me')).body.biometricEnabled).toBe(false);
});

it('reports a wrong current password as a field error', async () => {
  const response = await postChange('wrong-password');

  expect(response.body).toMatchObject({
    status: 422,
    errors: [{field: 'currentPassword', code: 'wrong_password'}],
  });
});

it.each([
  [9, 'too_small'],
  [129, 'too_big'],
])('refuses a new password of %i characters', async (length, expectedCode) => {
  const response = await postChange(TEST_PASSWORD, 'x'.repeat(length));

  expect(response.body.errors).toMatchObject([{field: 'newPassword', code: expectedCode}]);
});

it('refuses further attempts after 5 wrong passwords', async () => {
  for (let attempt = 0; attempt < 5; attempt++) {
    await postChange('wrong-password');
  }

  expect((await postChange()).body).toMatchObject({status: 429, code: 'rate_limited'});
});
