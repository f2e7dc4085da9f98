import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {object, string} from 'yup';
import type {Credentials} from '@/shared/api/generated/api.schemas';
import {signIn} from '@/shared/api/generated/auth';
import {createEmailRule, requireValue} from '@/shared/forms/fieldRules';
import {i18n} from '@/shared/i18n/i18n';
import {startSession} from '@/shared/session/sessionStore';

const credentialsSchema = object({
  email: requireValue(createEmailRule(), i18n.t('auth:emailRequired')),
  password: string().required(i18n.t('auth:passwordRequired')),
});

interface SignInForm {
  form: UseFormReturn<Credentials>;
  error: unknown;
  submit: () => void;
}

export function useSignInForm(): SignInForm {
  const [error, setError] = useState<unknown>(null);
  const form = useForm<Credentials>({
    defaultValues: {email: '', password: ''},
    resolver: yupResolver(credentialsSchema),
  });

  async function sendCredentials(credentials: Credentials): Promise<void> {
    setError(null);
    try {
      startSession(await signIn(credentials));
    } catch (signInError) {
      setError(signInError);
    }
  }

  return {form, error, submit: () => void form.handleSubmit(sendCredentials)()};
}
