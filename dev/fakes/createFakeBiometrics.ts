import type {Biometrics} from '@/shared/services/Biometrics';

/** A phone with Face ID that recognises its user. Use `jest.spyOn` for any other outcome. */
export function createFakeBiometrics(): Biometrics {
  return {
    getMethod: () => Promise.resolve('faceId'),
    verifyUser: () => Promise.resolve('verified'),
    createKey: () => Promise.resolve('public-key'),
    signPayload: payload => Promise.resolve({status: 'signed', signature: `signed-${payload}`}),
    deleteKey: () => Promise.resolve(),
  };
}
