import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {DEVICE_PUBLIC_KEY, enrolDevice} from '../../../test/biometricDevice.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

const SHORT_PUBLIC_KEY = generateKeyPairSync('rsa', {modulusLength: 1024})
  .publicKey.export({type: 'spki', format: 'der'})
  .toString('base64');

async function getBiometricEnabled() {
  return (await server.adminApi.get('/auth/me')).body.biometricEnabled;
}

it('refuses a registration without a session', async () => {
  const response = await server.anonymousApi
    .post('/auth/biometric-keys')
    .send({publicKey: DEVICE_PUBLIC_KEY});

  expect(response.status).toBe(401);
});

it.each([
  ['text that is not a key', 'not a key'],
  ['a 1024-bit key', SHORT_PUBLIC_KEY],
])('refuses %s', async (_description, publicKey) => {
  const response = await server.adminApi.post('/auth/biometric-keys').send({publicKey});

  expect(response.body.errors).toMatchObject([{field: 'publicKey', code: 'invalid_value'}]);
});

it('registers one key when a request is retried', async () => {
  const key = {id: randomUUID(), publicKey: DEVICE_PUBLIC_KEY};
  await server.adminApi.post('/auth/biometric-keys').send(key);

  await server.adminApi.post('/auth/biometric-keys').send(key).expect(201);

  expect((await server.adminApi.get('/auth/biometric-keys')).body.items).toMatchObject([
    {id: key.id},
  ]);
});

it('keeps biometricEnabled while another device has a key', async () => {
  const {keyId} = await enrolDevice(server.admin.token);
  await enrolDevice(server.admin.token);

  await server.adminApi.delete(`/auth/biometric-keys/${keyId}`);

  expect(await getBiometricEnabled()).toBe(true);
});

it('clears biometricEnabled with the last key', async () => {
  const {keyId} = await enrolDevice(server.admin.token);

  await server.adminApi.delete(`/auth/biometric-keys/${keyId}`);

  expect(await getBiometricEnabled()).toBe(false);
});

it('issues no challenge for a removed key', async () => {
  const device = await enrolDevice(server.admin.token);

  await server.adminApi.delete(`/auth/biometric-keys/${device.keyId}`);

  expect((await device.requestChallenge()).body.code).toBe('biometric_key_revoked');
});

it("does not remove another account's key", async () => {
  const device = await enrolDevice(server.admin.token);

  await server.dispatcherApi.delete(`/auth/biometric-keys/${device.keyId}`);

  expect((await device.requestChallenge()).status).toBe(201);
});
