import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Returns the base64 of the initialisation vector, ciphertext and authentication tag, in that order. */
export function encryptText(key: Buffer, plaintext: string): string {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  return Buffer.concat([
    iv,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64');
}

export function decryptText(key: Buffer, encrypted: string): string {
  const bytes = Buffer.from(encrypted, 'base64');
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_BYTE_COUNT));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  return Buffer.concat([
    decipher.update(bytes.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT)),
    decipher.final(),
  ]).toString();
}
