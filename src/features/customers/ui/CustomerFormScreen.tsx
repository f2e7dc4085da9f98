import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCustomer} from '@/entities/customer/useCustomer';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {LoadFailure} from '@/shared/ui/feedback/LoadFailure';
import {SectionsSkeleton} from '@/shared/ui/feedback/SectionsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import {CustomerForm} from './CustomerForm';

export function CustomerFormScreen({route}: ScreenProps<'CustomerForm'>): ReactElement {
  const {t} = useTranslation('customers');
  const customerId = route.params?.customerId;
  const {data: customer, error, refetch} = useCustomer(customerId);
  if (customer || !customerId) {
    return <CustomerForm customer={customer} />;
  }
  return (
    <Screen title={t('form.editTitle')} leading="close">
      {error ? <LoadFailure error={error} onRetry={() => void refetch()} /> : <SectionsSkeleton />}
    </Screen>
  );
}
