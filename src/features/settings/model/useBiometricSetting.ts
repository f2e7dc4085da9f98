import {skipToken, useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  deleteEnrolment,
  readEnrolment,
  saveEnrolment,
} from '@/entities/biometrics/biometricEnrolment';
import {
  listBiometricKeys,
  registerBiometricKey,
  removeBiometricKey,
} from '@/shared/api/generated/biometrics';
import type {BiometricMethod} from '@/shared/services/Biometrics';
import {useServices} from '@/shared/services/useServices';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';

interface BiometricSetting {
  isEnabled: boolean;
  isSaving: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

async function isKeyRevoked(keyId: string): Promise<boolean> {
  const {items} = await listBiometricKeys();
  return items.every(key => key.id !== keyId);
}

/** Returns null while the device has no usable biometrics. It is checked again in the foreground. */
export function useBiometricMethod(): BiometricMethod | null {
  const {biometrics} = useServices();
  const query = useQuery({
    queryKey: ['biometrics', 'method'],
    queryFn: () => biometrics.getMethod(),
  });
  return query.data ?? null;
}

export function useBiometricSetting(method: BiometricMethod): BiometricSetting {
  const {t} = useTranslation(['settings', 'auth', 'common']);
  const services = useServices();
  const user = useCurrentUser();
  const methodName = t(`auth:biometrics.methods.${method}`);

  const enrolmentQuery = useQuery({
    queryKey: ['biometrics', 'enrolment'],
    queryFn: () => readEnrolment(services),
    meta: {dependsOn: ['staff']},
  });
  const keyId = enrolmentQuery.data?.staffId === user.id ? enrolmentQuery.data.keyId : null;
  // A password change on another device revokes this device's key.
  const {data: isRevoked} = useQuery({
    queryKey: ['biometrics', 'revocation', keyId],
    queryFn: keyId === null ? skipToken : () => isKeyRevoked(keyId),
  });

  async function enableBiometrics(): Promise<void> {
    const result = await services.biometrics.verifyUser({
      message: t('biometrics.prompt', {method: methodName}),
      cancelLabel: t('common:actions.cancel'),
    });
    if (result === 'verified') {
      const key = await registerBiometricKey({publicKey: await services.biometrics.createKey()});
      await saveEnrolment(services, {keyId: key.id, staffId: user.id, email: user.email});
      showToast(t('biometrics.enabled', {method: methodName}));
    } else if (result === 'failed') {
      showToast(t('biometrics.notRecognised'), {isError: true});
    }
  }

  async function disableBiometrics(): Promise<void> {
    if (keyId !== null) {
      await removeBiometricKey(keyId);
      await deleteEnrolment(services);
    }
  }

  const mutation = useMutation({
    mutationFn: (isEnabled: boolean) => (isEnabled ? enableBiometrics() : disableBiometrics()),
    onSuccess: () => enrolmentQuery.refetch(),
    onError: showErrorToast,
    meta: {changes: ['staff']},
  });

  return {
    isEnabled: mutation.isPending ? mutation.variables : keyId !== null && !isRevoked,
    isSaving: mutation.isPending,
    setEnabled: mutation.mutate,
  };
}
