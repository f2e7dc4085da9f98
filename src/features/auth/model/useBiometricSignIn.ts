import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  deleteEnrolment,
  readEnrolment,
  type BiometricEnrolment,
} from '@/entities/biometrics/biometricEnrolment';
import {hasErrorCode} from '@/shared/api/ApiError';
import {createBiometricChallenge, signInWithBiometrics} from '@/shared/api/generated/biometrics';
import {getErrorCodeMessage, getErrorMessage} from '@/shared/api/getErrorMessage';
import type {BiometricMethod} from '@/shared/services/Biometrics';
import {useServices} from '@/shared/services/useServices';
import {startSession} from '@/shared/session/sessionStore';

interface BiometricAccount extends BiometricEnrolment {
  method: BiometricMethod;
}

interface BiometricSignIn {
  /** Null unless this device can sign in with biometrics. */
  account: BiometricAccount | null;
  isSigningIn: boolean;
  signIn: (account: BiometricAccount) => Promise<void>;
}

/** Calls `onFallback` when the password is needed instead. Its `message` is null after a cancellation. */
export function useBiometricSignIn(onFallback: (message: string | null) => void): BiometricSignIn {
  const {t} = useTranslation('auth');
  const services = useServices();
  const [account, setAccount] = useState<BiometricAccount | null>(null);
  const [isSigningIn, setIsSigningIn] = useState(false);

  useEffect(() => {
    Promise.all([readEnrolment(services), services.biometrics.getMethod()])
      .then(([enrolment, method]) => enrolment && method && setAccount({...enrolment, method}))
      .catch((error: unknown) => services.crashReporter.recordError(error));
  }, [services]);

  function discardKey(): void {
    setAccount(null);
    onFallback(getErrorCodeMessage('biometric_key_revoked'));
    deleteEnrolment(services).catch((error: unknown) => services.crashReporter.recordError(error));
  }

  async function answerChallenge({keyId, email}: BiometricAccount): Promise<void> {
    const {challenge} = await createBiometricChallenge({keyId});
    const result = await services.biometrics.signPayload(challenge, {
      message: t('biometrics.prompt', {email}),
      cancelLabel: t('biometrics.usePassword'),
    });
    if (result.status === 'signed') {
      startSession(await signInWithBiometrics({keyId, challenge, signature: result.signature}));
    } else if (result.status === 'keyInvalidated') {
      discardKey();
    } else {
      onFallback(result.status === 'failed' ? t('biometrics.notRecognised') : null);
    }
  }

  async function signIn(enrolledAccount: BiometricAccount): Promise<void> {
    setIsSigningIn(true);
    try {
      await answerChallenge(enrolledAccount);
    } catch (error) {
      if (hasErrorCode(error, 'biometric_key_revoked')) {
        discardKey();
      } else {
        onFallback(getErrorMessage(error));
      }
    }
    setIsSigningIn(false);
  }

  return {account, isSigningIn, signIn};
}
