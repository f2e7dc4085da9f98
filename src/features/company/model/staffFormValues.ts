import {object, string, type InferType} from 'yup';
import type {StaffRole, StaffUser} from '@/shared/api/generated/api.schemas';
import {createEmailRule, createTextRule, requireValue} from '@/shared/forms/fieldRules';
import {createPasswordRule} from '@/shared/forms/passwordRule';
import {i18n} from '@/shared/i18n/i18n';

export const staffFormSchema = object({
  name: requireValue(createTextRule(), i18n.t('company:staffForm.nameRequired')),
  email: requireValue(createEmailRule(), i18n.t('company:staffForm.emailRequired')),
  role: string<StaffRole>().required(),
  password: string().defined().when('$isNewRecord', {is: true, then: createPasswordRule}),
});

export type StaffFormValues = InferType<typeof staffFormSchema>;

export function toStaffFormValues(user: StaffUser | undefined): StaffFormValues {
  return {
    name: user?.name ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'dispatcher',
    password: '',
  };
}
