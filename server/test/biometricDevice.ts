import {generateKeyPairSync, sign} from 'node:crypto';
import {server} from './testServer.ts';

const keyPair = generateKeyPairSync('rsa', {modulusLength: 2048});

export const DEVICE_PUBLIC_KEY = keyPair.publicKey
  .export({type: 'spki', format: 'der'})
  .toString('base64');

/** Registers a key with the session `token`, and returns a phone that holds its private key. */
export async function enrolDevice(token: string) {
  const response = await server
    .createClient(token)
    .post('/auth/biometric-keys')
    .send({publicKey: DEVICE_PUBLIC_KEY})
    .expect(201);
  const keyId: string = response.body.id;

  function requestChallenge() {
    return server.anonymousApi.post('/auth/biometric-challenges').send({keyId});
  }

  async function createCredentials() {
    const {challenge} = (await requestChallenge().expect(201)).body;
    const signature = sign('sha256', Buffer.from(challenge), keyPair.privateKey).toString('base64');
    return {keyId, challenge, signature};
  }

  return {keyId, requestChallenge, createCredentials};
}
