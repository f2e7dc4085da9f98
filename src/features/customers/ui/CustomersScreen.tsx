import Contact from 'lucide-react-native/icons/contact';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {FloatingButton} from '@/shared/ui/buttons/FloatingButton';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {Screen} from '@/shared/ui/layout/Screen';
import {useCustomerSearch} from '../model/useCustomerSearch';
import {CustomerFilters} from './CustomerFilters';
import {CustomerResults} from './CustomerResults';

export function CustomersScreen({
  navigation,
  route: {params},
}: ScreenProps<'Customers'>): ReactElement {
  const {t} = useTranslation('customers');
  const search = useCustomerSearch(params?.rateCardId);
  const addAction = {
    icon: Plus,
    label: t('add'),
    onPress: () => navigation.navigate('CustomerForm'),
  };

  return (
    <Screen
      title={t('title')}
      subtitle={params && t('onRateCard', {rateCardName: params.rateCardName})}
      dataUpdatedAt={search.query.dataUpdatedAt}>
      {search.isEmpty ? (
        <EmptyState
          icon={Contact}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={addAction}
        />
      ) : (
        <>
          <CustomerFilters {...search} />
          <CustomerResults {...search} />
          <FloatingButton {...addAction} />
        </>
      )}
    </Screen>
  );
}
