import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useState} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {object, string} from 'yup';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {Credentials} from '@/shared/api/generated/api.schemas';
import {signIn} from '@/shared/api/generated/auth';
import {getErrorMessage} from '@/shared/api/getErrorMessage';
import {createEmailRule, requireValue} from '@/shared/forms/fieldRules';
import {i18n} from '@/shared/i18n/i18n';
import type {BiometricMethod} from '@/shared/services/Biometrics';
import {startSession} from '@/shared/session/sessionStore';
import {useBiometricSignIn} from './useBiometricSignIn';

const credentialsSchema = object({
  email: requireValue(createEmailRule(), i18n.t('auth:emailRequired')),
  password: string().required(i18n.t('auth:passwordRequired')),
});

interface SignInFailure {
  message: string;
  isPasswordWrong?: boolean;
}

interface SignInForm {
  form: UseFormReturn<Credentials>;
  failure: SignInFailure | null;
  submit: () => void;
  /** Null without a key on this device, or while another account's email is entered. */
  biometricOption: {method: BiometricMethod; isSigningIn: boolean; signIn: () => void} | null;
}

export function useSignInForm(): SignInForm {
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const form = useForm<Credentials>({
    defaultValues: {email: '', password: ''},
    resolver: yupResolver(credentialsSchema),
  });
  const typedEmail = useWatch({control: form.control, name: 'email'}).trim().toLowerCase();
  const biometricSignIn = useBiometricSignIn(message => {
    setFailure(message === null ? null : {message});
    form.setFocus('password');
  });
  const {account, isSigningIn} = biometricSignIn;

  useEffect(() => {
    if (account && form.getValues('email') === '') {
      form.setValue('email', account.email);
    }
  }, [account, form]);

  async function sendCredentials(credentials: Credentials): Promise<void> {
    setFailure(null);
    try {
      startSession(await signIn(credentials));
    } catch (error) {
      const isPasswordWrong = hasErrorCode(error, 'invalid_credentials');
      setFailure({message: getErrorMessage(error), isPasswordWrong});
    }
  }

  return {
    form,
    failure: isSigningIn ? null : failure,
    submit: () => void form.handleSubmit(sendCredentials)(),
    biometricOption: account?.email.toLowerCase().startsWith(typedEmail)
      ? {method: account.method, isSigningIn, signIn: () => void biometricSignIn.signIn(account)}
      : null,
  };
}
