import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCustomer} from '@/entities/customer/useCustomer';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {LoadingScreen} from '@/shared/ui/layout/LoadingScreen';
import {CustomerForm} from './CustomerForm';

export function CustomerFormScreen({route}: ScreenProps<'CustomerForm'>): ReactElement {
  const {t} = useTranslation('customers');
  const customerId = route.params?.customerId;
  const query = useCustomer(customerId);
  if (customerId && !query.data) {
    return <LoadingScreen title={t('form.editTitle')} leading="close" query={query} />;
  }
  return <CustomerForm customer={query.data} />;
}
