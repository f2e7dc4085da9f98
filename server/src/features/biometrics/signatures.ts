import {createPublicKey, verify, type KeyObject} from 'node:crypto';

const MIN_MODULUS_BIT_COUNT = 2048;

function parsePublicKey(publicKey: string): KeyObject {
  return createPublicKey({key: Buffer.from(publicKey, 'base64'), format: 'der', type: 'spki'});
}

export function isSupportedPublicKey(publicKey: string): boolean {
  try {
    const {asymmetricKeyType, asymmetricKeyDetails} = parsePublicKey(publicKey);
    const modulusBitCount = asymmetricKeyDetails?.modulusLength ?? 0;
    return asymmetricKeyType === 'rsa' && modulusBitCount >= MIN_MODULUS_BIT_COUNT;
  } catch {
    return false;
  }
}

/** Verifies a base64 RSASSA-PKCS1-v1_5 SHA-256 `signature` of `payload`. */
export function verifySignature(publicKey: string, payload: string, signature: string): boolean {
  return verify(
    'sha256',
    Buffer.from(payload),
    parsePublicKey(publicKey),
    Buffer.from(signature, 'base64'),
  );
}
