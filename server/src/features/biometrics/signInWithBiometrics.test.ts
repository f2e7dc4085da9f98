import {eq} from 'drizzle-orm';
import {beforeEach, expect, it} from 'vitest';
import {enrolDevice} from '../../../test/biometricDevice.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {staffUsers} from '../staff/tables.ts';

setUpTestServer();

let device: Awaited<ReturnType<typeof enrolDevice>>;

beforeEach(async () => {
  device = await enrolDevice(server.dispatcher.token);
});

function postCredentials(credentials: object) {
  return server.anonymousApi.post('/auth/biometric-login').send(credentials);
}

it('starts a session after the previous one has expired', async () => {
  server.clock.advanceMinutes(13 * 60);

  const {body} = await postCredentials(await device.createCredentials());

  const response = await server.createClient(body.token).get('/auth/me');
  expect(response.body.id).toBe(server.dispatcher.id);
});

it('refuses a replayed challenge', async () => {
  const credentials = await device.createCredentials();
  await postCredentials(credentials).expect(200);

  const response = await postCredentials(credentials);

  expect(response.body).toMatchObject({status: 401, code: 'biometric_signature_rejected'});
});

it('accepts only one of several concurrent answers to a challenge', async () => {
  const credentials = await device.createCredentials();

  const responses = await Promise.all([1, 2, 3, 4].map(() => postCredentials(credentials)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 401, 401, 401]);
});

it('refuses the signature of an earlier challenge', async () => {
  const {signature} = await device.createCredentials();

  const response = await postCredentials({...(await device.createCredentials()), signature});

  expect(response.body.code).toBe('biometric_signature_rejected');
});

it('refuses a challenge after 2 minutes', async () => {
  const credentials = await device.createCredentials();
  server.clock.advanceMinutes(2);

  expect((await postCredentials(credentials)).body.code).toBe('biometric_signature_rejected');
});

it('uses up the challenge on a wrong signature', async () => {
  const credentials = await device.createCredentials();
  await postCredentials({...credentials, signature: 'not a signature'}).expect(401);

  expect((await postCredentials(credentials)).status).toBe(401);
});

it('refuses a challenge that was issued for another key', async () => {
  const {keyId} = await enrolDevice(server.admin.token);

  const response = await postCredentials({...(await device.createCredentials()), keyId});

  expect(response.body.code).toBe('biometric_signature_rejected');
});

it('refuses a disabled account', async () => {
  await server.database
    .update(staffUsers)
    .set({active: false})
    .where(eq(staffUsers.id, server.dispatcher.id));

  const response = await postCredentials(await device.createCredentials());

  expect(response.body.code).toBe('account_disabled');
});
