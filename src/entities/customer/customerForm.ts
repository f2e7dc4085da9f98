import {boolean, object, string, type ObjectSchema} from 'yup';
import type {Customer, NewCustomer} from '@/shared/api/generated/api.schemas';
import {
  createEmailRule,
  createPhoneRule,
  createTextRule,
  requireValue,
} from '@/shared/forms/fieldRules';
import {i18n} from '@/shared/i18n/i18n';
import {formatPhone} from '@/shared/lib/phone';

export interface CustomerFormValues {
  name: string;
  phone: string;
  email: string;
  isBusiness: boolean;
  rateCardId: string;
}

export const customerFormSchema: ObjectSchema<CustomerFormValues> = object({
  name: requireValue(createTextRule(), i18n.t('customers:form.nameRequired')),
  phone: requireValue(createPhoneRule(), i18n.t('errors:invalid_phone')),
  email: createEmailRule(),
  isBusiness: boolean().defined(),
  rateCardId: string()
    .defined()
    .when('isBusiness', {
      is: true,
      then: rule => rule.required(i18n.t('errors:rate_card_required')),
    }),
});

export function toCustomerFormValues(customer: Partial<Customer> = {}): CustomerFormValues {
  return {
    name: customer.name ?? '',
    phone: formatPhone(customer.phone ?? ''),
    email: customer.email ?? '',
    isBusiness: customer.isBusiness ?? false,
    rateCardId: customer.rateCardId ?? '',
  };
}

export function toCustomerInput(values: CustomerFormValues): NewCustomer {
  return {
    name: values.name,
    phone: values.phone,
    email: values.email.trim() || null,
    isBusiness: values.isBusiness,
    rateCardId: values.rateCardId || null,
  };
}
