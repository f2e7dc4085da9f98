import ReactNativeBiometrics, {type BiometryType} from 'react-native-biometrics';
import type {BiometricMethod, Biometrics, SignatureResult} from '@/shared/services/Biometrics';

const METHODS: Record<BiometryType, BiometricMethod> = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'generic',
};

// The library has no error codes for these outcomes, so they are read from its messages.
/** iOS rejects a cancelled signature with errSecUserCanceled (-128) or LAErrorUserCancel (-2). */
const CANCELLATION_PATTERN = /Key not found: -128|LocalAuthentication Code=-2\b/;
/** iOS drops the key with the passcode. Android invalidates it when a finger is enrolled. */
const INVALID_KEY_PATTERN = /item not found|permanently invalidated/;

const nativeBiometrics = new ReactNativeBiometrics({allowDeviceCredentials: false});

function toSignatureFailure(error: unknown): SignatureResult {
  const message = String(error);
  if (CANCELLATION_PATTERN.test(message)) {
    return {status: 'cancelled'};
  }
  return {status: INVALID_KEY_PATTERN.test(message) ? 'keyInvalidated' : 'failed'};
}

export const biometrics: Biometrics = {
  async getMethod() {
    const {available, biometryType} = await nativeBiometrics.isSensorAvailable();
    return available && biometryType ? METHODS[biometryType] : null;
  },
  async verifyUser({message, cancelLabel}) {
    try {
      const {success} = await nativeBiometrics.simplePrompt({
        promptMessage: message,
        cancelButtonText: cancelLabel,
      });
      return success ? 'verified' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
  async createKey() {
    return (await nativeBiometrics.createKeys()).publicKey;
  },
  async signPayload(payload, {message, cancelLabel}) {
    try {
      const {signature} = await nativeBiometrics.createSignature({
        payload,
        promptMessage: message,
        cancelButtonText: cancelLabel,
      });
      return signature ? {status: 'signed', signature} : {status: 'cancelled'};
    } catch (error) {
      return toSignatureFailure(error);
    }
  },
  async deleteKey() {
    await nativeBiometrics.deleteKeys();
  },
};
