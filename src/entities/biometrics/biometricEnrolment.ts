import type {Services} from '@/shared/services/Services';

const STORAGE_KEY = 'runboard.biometricEnrolment';

/** The account that this device's key signs in to. It outlives the session and holds no secret. */
export interface BiometricEnrolment {
  keyId: string;
  staffId: string;
  email: string;
}

type EnrolmentServices = Pick<Services, 'biometrics' | 'secureStorage'>;

export async function readEnrolment({
  secureStorage,
}: EnrolmentServices): Promise<BiometricEnrolment | null> {
  const storedValue = await secureStorage.getItem(STORAGE_KEY);
  return storedValue ? (JSON.parse(storedValue) as BiometricEnrolment) : null;
}

export function saveEnrolment(
  {secureStorage}: EnrolmentServices,
  enrolment: BiometricEnrolment,
): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(enrolment));
}

/** Also deletes the device's key. */
export async function deleteEnrolment({
  biometrics,
  secureStorage,
}: EnrolmentServices): Promise<void> {
  await secureStorage.removeItem(STORAGE_KEY);
  await biometrics.deleteKey();
}
