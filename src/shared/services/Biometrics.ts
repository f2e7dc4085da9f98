/** `generic` is Android, which does not say whether it will ask for a fingerprint or a face. */
export type BiometricMethod = 'faceId' | 'touchId' | 'generic';

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

/** `failed` covers a face or finger that was not recognised, and a sensor that has locked. */
export type PromptFailure = 'cancelled' | 'failed';

export type SignatureResult =
  {status: 'signed'; signature: string} | {status: PromptFailure | 'keyInvalidated'};

/** The device's one signing key, which only an enrolled face or finger can use. */
export interface Biometrics {
  /** Returns null if the device has no sensor, nothing enrolled or no permission. */
  getMethod(): Promise<BiometricMethod | null>;
  verifyUser(prompt: BiometricPrompt): Promise<'verified' | PromptFailure>;
  /** Replaces the key with a new RSA-2048 one, and returns its base64 SubjectPublicKeyInfo. */
  createKey(): Promise<string>;
  /** The signature is base64 RSASSA-PKCS1-v1_5 with SHA-256. */
  signPayload(payload: string, prompt: BiometricPrompt): Promise<SignatureResult>;
  deleteKey(): Promise<void>;
}
