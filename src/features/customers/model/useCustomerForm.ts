import {yupResolver} from '@hookform/resolvers/yup';
import {useTranslation} from 'react-i18next';
import {
  customerFormSchema,
  toCustomerFormValues,
  toCustomerInput,
  type CustomerFormValues,
} from '@/entities/customer/customerForm';
import {useSaveCustomer} from '@/entities/customer/useSaveCustomer';
import type {Customer} from '@/shared/api/generated/api.schemas';
import {getCustomer} from '@/shared/api/generated/customers';
import {useRecordForm, type RecordForm} from '@/shared/forms/useRecordForm';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showToast} from '@/shared/ui/feedback/toastStore';

export function useCustomerForm(customer: Customer | undefined): RecordForm<CustomerFormValues> {
  const {t} = useTranslation('customers');
  const navigation = useAppNavigation();
  const {mutateAsync: saveCustomer} = useSaveCustomer();

  return useRecordForm<Customer, CustomerFormValues>({
    initialRecord: customer,
    resolver: yupResolver(customerFormSchema),
    toFormValues: toCustomerFormValues,
    loadRecord: getCustomer,
    saveRecord: (values, id, updatedAt) =>
      saveCustomer({...toCustomerInput(values), id, updatedAt}),
    onSaved({id}) {
      showToast(t('form.saved'));
      if (customer) {
        navigation.goBack();
      } else {
        navigation.replace('CustomerProfile', {customerId: id});
      }
    },
  });
}
