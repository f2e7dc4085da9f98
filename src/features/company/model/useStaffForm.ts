import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {StaffUser} from '@/shared/api/generated/api.schemas';
import {createStaffUser, listStaffUsers, updateStaffUser} from '@/shared/api/generated/staff';
import {applyFieldErrors} from '@/shared/forms/applyFieldErrors';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useServices} from '@/shared/services/useServices';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';
import {staffFormSchema, toStaffFormValues, type StaffFormValues} from './staffFormValues';

interface StaffFormState {
  form: UseFormReturn<StaffFormValues>;
  error: Error | null;
  isSaving: boolean;
  submit: () => void;
  /** Loads the latest version after a conflict, and keeps the fields that the user changed. */
  reload: () => void;
}

export function useStaffForm(initialUser: StaffUser | undefined): StaffFormState {
  const {t} = useTranslation('company');
  const navigation = useAppNavigation();
  const isOwnAccount = useCurrentUser().id === initialUser?.id;
  const [newUserId] = useState(useServices().createId);
  const [savedUser, setSavedUser] = useState(initialUser);
  const form = useForm<StaffFormValues>({
    defaultValues: toStaffFormValues(initialUser),
    context: {isNewAccount: !savedUser},
    resolver: yupResolver(staffFormSchema),
  });
  const {allowLeaving} = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  const mutation = useMutation({
    mutationFn: ({password, ...fields}: StaffFormValues) =>
      savedUser
        ? updateStaffUser(savedUser.id, {...fields, updatedAt: savedUser.updatedAt})
        : createStaffUser({...fields, id: newUserId, password}),
    onSuccess({name, role}) {
      showToast(savedUser ? t('staffForm.saved') : t('staffForm.issued', {name}));
      allowLeaving();
      if (isOwnAccount && role !== 'admin') {
        navigation.popToTop();
      } else {
        navigation.goBack();
      }
    },
    onError: error => applyFieldErrors(form, error),
    meta: {changes: ['staff', 'conversations']},
  });

  async function saveAccount(values: StaffFormValues): Promise<void> {
    const isOwnDemotion = isOwnAccount && values.role !== 'admin';
    const demotionConfirmation = {
      title: t('staffForm.demotionTitle'),
      message: t('staffForm.demotionMessage'),
      confirmLabel: t('staffForm.demotionConfirm'),
      isDestructive: true,
    };
    if (!isOwnDemotion || (await requestConfirmation(demotionConfirmation))) {
      mutation.mutate(values);
    }
  }

  async function reloadAccount(): Promise<void> {
    const {items} = await listStaffUsers();
    const latestUser = items.find(user => user.id === savedUser?.id) ?? savedUser;
    setSavedUser(latestUser);
    form.reset(toStaffFormValues(latestUser), {keepDirtyValues: true});
    mutation.reset();
  }

  return {
    form,
    error: hasErrorCode(mutation.error, 'email_in_use') ? null : mutation.error,
    isSaving: mutation.isPending,
    submit: () => void form.handleSubmit(saveAccount)(),
    reload: () => void reloadAccount().catch(showErrorToast),
  };
}
