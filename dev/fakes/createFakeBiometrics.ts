import type {Biometrics} from '@/shared/services/Biometrics';

export function createFakeBiometrics(): Biometrics {
  return {};
}
