import {yupResolver} from '@hookform/resolvers/yup';
import {useTranslation} from 'react-i18next';
import type {StaffUser} from '@/shared/api/generated/api.schemas';
import {
  createStaffUser,
  listStaffUsers,
  resetStaffPassword,
  updateStaffUser,
} from '@/shared/api/generated/staff';
import {useRecordForm, type RecordForm} from '@/shared/forms/useRecordForm';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';
import {staffFormSchema, toStaffFormValues, type StaffFormValues} from './staffFormValues';

async function loadStaffUser(id: string): Promise<StaffUser> {
  const user = (await listStaffUsers()).items.find(item => item.id === id);
  if (!user) {
    throw new Error(`GET /staff has no user with id ${id}`);
  }
  return user;
}

async function saveStaffUser(
  {password, ...fields}: StaffFormValues,
  id: string,
  updatedAt?: string,
): Promise<StaffUser> {
  if (!updatedAt) {
    return createStaffUser({...fields, id, password});
  }
  const user = await updateStaffUser(id, {...fields, updatedAt});
  // Only a retried create has a password here.
  if (password !== '') {
    await resetStaffPassword(id, {password});
  }
  return user;
}

export function useStaffForm(user: StaffUser | undefined): RecordForm<StaffFormValues> {
  const {t} = useTranslation('company', {keyPrefix: 'staffForm'});
  const navigation = useAppNavigation();
  const isOwnAccount = useCurrentUser().id === user?.id;

  function isOwnDemotion({role}: Pick<StaffUser, 'role'>): boolean {
    return isOwnAccount && role !== 'admin';
  }

  return useRecordForm<StaffUser, StaffFormValues>({
    initialRecord: user,
    resolver: yupResolver(staffFormSchema),
    changes: ['staff', 'conversations'],
    toFormValues: toStaffFormValues,
    loadRecord: loadStaffUser,
    confirmSave: async values =>
      !isOwnDemotion(values) ||
      requestConfirmation({
        title: t('demotionTitle'),
        message: t('demotionMessage'),
        confirmLabel: t('demotionConfirm'),
        isDestructive: true,
      }),
    saveRecord: saveStaffUser,
    onSaved(savedUser) {
      showToast(user ? t('saved') : t('issued', {name: savedUser.name}));
      if (isOwnDemotion(savedUser)) {
        navigation.popToTop();
      } else {
        navigation.goBack();
      }
    },
  });
}
