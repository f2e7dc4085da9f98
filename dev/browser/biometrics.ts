import type {Biometrics} from '@/shared/services/Biometrics';

const PRIVATE_KEY_STORAGE_KEY = 'runboard.preview.biometricKey';
const ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};

function toBase64(buffer: ArrayBuffer): string {
  return btoa(String.fromCharCode(...new Uint8Array(buffer)));
}

/** Signs with a real WebCrypto key. The browser's confirm dialog stands in for the Face ID prompt. */
export const biometrics: Biometrics = {
  getMethod: () => Promise.resolve('faceId'),
  verifyUser: ({message}) => Promise.resolve(confirm(message) ? 'verified' : 'cancelled'),
  async createKey() {
    const {privateKey, publicKey} = await crypto.subtle.generateKey(ALGORITHM, true, ['sign']);
    const privateJwk = await crypto.subtle.exportKey('jwk', privateKey);
    localStorage.setItem(PRIVATE_KEY_STORAGE_KEY, JSON.stringify(privateJwk));
    return toBase64(await crypto.subtle.exportKey('spki', publicKey));
  },
  async signPayload(payload, {message}) {
    const storedKey = localStorage.getItem(PRIVATE_KEY_STORAGE_KEY);
    if (!storedKey) {
      return {status: 'keyInvalidated'};
    }
    if (!confirm(message)) {
      return {status: 'cancelled'};
    }
    const privateJwk = JSON.parse(storedKey) as JsonWebKey;
    const privateKey = await crypto.subtle.importKey('jwk', privateJwk, ALGORITHM, false, ['sign']);
    const payloadBytes = new TextEncoder().encode(payload);
    const signature = await crypto.subtle.sign(ALGORITHM, privateKey, payloadBytes);
    return {status: 'signed', signature: toBase64(signature)};
  },
  deleteKey: () => Promise.resolve(localStorage.removeItem(PRIVATE_KEY_STORAGE_KEY)),
};
