import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation} from '@tanstack/react-query';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import type {PasswordReset, StaffUser} from '@/shared/api/generated/api.schemas';
import {resetStaffPassword} from '@/shared/api/generated/staff';
import {createPasswordRule} from '@/shared/forms/passwordRule';
import {showToast} from '@/shared/ui/feedback/toastStore';

const passwordResetSchema = object({password: createPasswordRule()});

interface PasswordResetFormState {
  form: UseFormReturn<PasswordReset>;
  error: Error | null;
  isSaving: boolean;
  submit: () => void;
}

export function usePasswordResetForm(user: StaffUser, onSaved: () => void): PasswordResetFormState {
  const {t} = useTranslation('company');
  const form = useForm<PasswordReset>({
    defaultValues: {password: ''},
    resolver: yupResolver(passwordResetSchema),
  });
  const mutation = useMutation({
    mutationFn: (values: PasswordReset) => resetStaffPassword(user.id, values),
    onSuccess: () => showToast(t('staff.passwordReset', {name: user.name})),
    meta: {changes: ['staff']},
  });
  return {
    form,
    error: mutation.error,
    isSaving: mutation.isPending,
    submit: () => void form.handleSubmit(values => mutation.mutate(values, {onSuccess: onSaved}))(),
  };
}
