import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {enrolDevice} from '../../../test/biometricDevice.ts';
import {insertStaffUser} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

const PASSWORD = 'a new passphrase';
const account = {
  name: 'Alex Chen',
  email: 'alex@example.com',
  role: 'dispatcher',
  password: PASSWORD,
};

function resetPassword(staffId: string) {
  return server.adminApi.post(`/staff/${staffId}/password`).send({password: PASSWORD});
}

function postCredentials(email: string) {
  return server.anonymousApi.post('/auth/login').send({email, password: PASSWORD});
}

it('issues an account that can sign in', async () => {
  await server.adminApi.post('/staff').send({...account, email: ' Alex@Example.com '});

  expect((await postCredentials('alex@example.com')).body.user.name).toBe('Alex Chen');
});

it('refuses an email in use, in any letter case', async () => {
  const response = await server.adminApi
    .post('/staff')
    .send({...account, email: server.dispatcher.email.toUpperCase()});

  expect(response.body.errors).toMatchObject([{field: 'email', code: 'email_in_use'}]);
});

it('lists active accounts before disabled ones', async () => {
  await insertStaffUser({name: 'Alex Chen', active: false});

  const {body} = await server.adminApi.get('/staff');

  expect(body.items).toMatchObject([{name: 'Priya Nair'}, {name: 'Sam Reid'}, {name: 'Alex Chen'}]);
});

it('lists no password hash', async () => {
  const {body} = await server.adminApi.get('/staff');

  expect(body.items[0]).not.toHaveProperty('passwordHash');
});

it('resets a password', async () => {
  await resetPassword(server.dispatcher.id);

  expect((await postCredentials(server.dispatcher.email)).status).toBe(200);
});

it('revokes the sessions and biometric keys on a password reset', async () => {
  const device = await enrolDevice(server.dispatcher.token);

  await resetPassword(server.dispatcher.id);

  expect((await server.dispatcherApi.get('/auth/me')).status).toBe(401);
  expect((await device.requestChallenge()).body.code).toBe('biometric_key_revoked');
});

it('answers 404 to a password reset of an unknown account', async () => {
  expect((await resetPassword(randomUUID())).status).toBe(404);
});

it.each([
  ['get', '/staff'],
  ['post', '/staff'],
  ['patch', '/staff/{id}'],
  ['post', '/staff/{id}/password'],
] as const)('refuses %s %s for a dispatcher', async (method, path) => {
  const response = await server.dispatcherApi[method](path.replace('{id}', server.admin.id));

  expect(response.status).toBe(403);
});
