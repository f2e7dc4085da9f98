import {boolean, object, string, type InferType} from 'yup';
import type {
  Driver,
  DriverChanges,
  EmploymentType,
  NewDriver,
} from '@/shared/api/generated/api.schemas';
import {createPhoneRule, createTextRule, requireValue} from '@/shared/forms/fieldRules';
import {i18n} from '@/shared/i18n/i18n';
import {formatPhone} from '@/shared/lib/phone';
import {
  formatAbn,
  formatBsb,
  hasDigitCount,
  isValidAbn,
  isValidBankAccount,
  isValidBsb,
  isValidTfn,
} from './accountNumbers';

export const driverFormSchema = object({
  name: requireValue(createTextRule(), i18n.t('drivers:form.nameRequired')),
  phone: requireValue(createPhoneRule(), i18n.t('drivers:form.phoneRequired')),
  licenceNo: requireValue(createTextRule(20), i18n.t('drivers:form.licenceRequired')),
  employmentType: string<EmploymentType>().required(),
  tfn: createTextRule(40)
    .test('length', i18n.t('drivers:form.tfnLength'), text => !text || hasDigitCount(text, 9))
    .test('checksum', i18n.t('errors:invalid_tfn'), text => !text || isValidTfn(text)),
  isTfnRemoved: boolean().required(),
  abn: createTextRule(40)
    .test('length', i18n.t('drivers:form.abnLength'), text => !text || hasDigitCount(text, 11))
    .test('checksum', i18n.t('errors:invalid_abn'), text => !text || isValidAbn(text)),
  bankBsb: createTextRule(40).test('length', i18n.t('errors:invalid_bsb'), isValidBsb),
  bankAccount: createTextRule(40)
    .test(
      'length',
      i18n.t('errors:invalid_bank_account'),
      text => !text || isValidBankAccount(text),
    )
    .when('$isNewRecord', {
      is: true,
      then: rule => requireValue(rule, i18n.t('errors:invalid_bank_account')),
    }),
});

export type DriverFormValues = InferType<typeof driverFormSchema>;

/** The server sends `tfn` and `bankAccount` only masked, so their fields start blank. */
export function toFormValues(driver: Driver | undefined): DriverFormValues {
  return {
    name: driver?.name ?? '',
    phone: formatPhone(driver?.phone ?? ''),
    licenceNo: driver?.licenceNo ?? '',
    employmentType: driver?.employmentType ?? 'full_time',
    tfn: '',
    isTfnRemoved: false,
    abn: formatAbn(driver?.abn ?? ''),
    bankBsb: formatBsb(driver?.bankBsb ?? ''),
    bankAccount: '',
  };
}

export function toNewDriver({isTfnRemoved, ...values}: DriverFormValues, id: string): NewDriver {
  return {...values, id, tfn: values.tfn || null, abn: values.abn || null};
}

/** Omits a blank `tfn` or `bankAccount`, which keeps the saved number. */
export function toDriverChanges(
  {isTfnRemoved, ...values}: DriverFormValues,
  updatedAt: string,
): DriverChanges {
  return {
    ...values,
    updatedAt,
    tfn: isTfnRemoved ? null : values.tfn || undefined,
    abn: values.abn || null,
    bankAccount: values.bankAccount || undefined,
  };
}
