import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation} from '@tanstack/react-query';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {object, ref, string, type InferType} from 'yup';
import {deleteEnrolment, readEnrolment} from '@/entities/biometrics/biometricEnrolment';
import {hasErrorCode} from '@/shared/api/ApiError';
import {changePassword} from '@/shared/api/generated/auth';
import {applyFieldErrors} from '@/shared/forms/applyFieldErrors';
import {createPasswordRule} from '@/shared/forms/passwordRule';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {i18n} from '@/shared/i18n/i18n';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import type {Services} from '@/shared/services/Services';
import {useServices} from '@/shared/services/useServices';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {showToast} from '@/shared/ui/feedback/toastStore';

const passwordChangeSchema = object({
  currentPassword: string().required(i18n.t('settings:password.currentRequired')),
  newPassword: createPasswordRule().test(
    'changed',
    i18n.t('settings:password.unchanged'),
    (password, context) => password === '' || password !== context.resolve(ref('currentPassword')),
  ),
  confirmation: string()
    .defined()
    .oneOf([ref('newPassword')], i18n.t('settings:password.mismatch')),
});

type PasswordChangeValues = InferType<typeof passwordChangeSchema>;

interface ChangePasswordForm {
  form: UseFormReturn<PasswordChangeValues>;
  error: Error | null;
  isSaving: boolean;
  submit: () => void;
}

async function deleteOwnEnrolment(services: Services, staffId: string): Promise<void> {
  if ((await readEnrolment(services))?.staffId === staffId) {
    await deleteEnrolment(services);
  }
}

export function useChangePasswordForm(): ChangePasswordForm {
  const navigation = useAppNavigation();
  const services = useServices();
  const user = useCurrentUser();
  const form = useForm<PasswordChangeValues>({
    defaultValues: {currentPassword: '', newPassword: '', confirmation: ''},
    resolver: yupResolver(passwordChangeSchema),
  });
  const {allowLeaving} = useDiscardGuard(form.formState.isDirty);

  const mutation = useMutation({
    async mutationFn({currentPassword, newPassword}: PasswordChangeValues) {
      await changePassword({currentPassword, newPassword});
      // The password has changed by now, so a keychain failure must not be shown as a failed save.
      await deleteOwnEnrolment(services, user.id).catch((error: unknown) =>
        services.crashReporter.recordError(error),
      );
    },
    onSuccess: () => showToast(i18n.t('settings:password.changed')),
    onError: error => applyFieldErrors(form, error),
    meta: {changes: ['staff']},
  });

  function closeScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  function savePassword(values: PasswordChangeValues): void {
    // The return key stays active during a save, and a second request would fail on the old password.
    if (!mutation.isPending) {
      mutation.mutate(values, {onSuccess: closeScreen});
    }
  }

  return {
    form,
    error: hasErrorCode(mutation.error, 'wrong_password') ? null : mutation.error,
    isSaving: mutation.isPending,
    submit: () => void form.handleSubmit(savePassword)(),
  };
}
