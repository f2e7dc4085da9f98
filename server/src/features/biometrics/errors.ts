import {defineErrors} from '../../http/ApiError.ts';

export const biometricErrors = defineErrors({
  biometric_key_revoked: 401,
  biometric_signature_rejected: 401,
});
