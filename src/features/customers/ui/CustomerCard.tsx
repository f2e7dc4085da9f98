import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getCustomerQueryKey} from '@/entities/customer/useCustomer';
import type {Customer} from '@/shared/api/generated/api.schemas';
import {formatPhone} from '@/shared/lib/phone';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Card} from '@/shared/ui/display/Card';
import {ListRow} from '@/shared/ui/display/ListRow';
import {Pill} from '@/shared/ui/display/Pill';

export function CustomerCard({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation('customers');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();

  function openProfile(): void {
    // The profile shows at once, and offline. It is marked stale, so that it is still refetched.
    const queryKey = getCustomerQueryKey(customer.id);
    if (!queryClient.getQueryData(queryKey)) {
      queryClient.setQueryData(queryKey, customer, {updatedAt: 0});
    }
    navigation.navigate('CustomerProfile', {customerId: customer.id});
  }

  return (
    <Card variant="list" onPress={openProfile} style={styles.card}>
      <ListRow
        leading={<Avatar name={customer.name} />}
        title={customer.name}
        subtitle={formatPhone(customer.phone)}
        trailing={customer.isBusiness && <Pill tone="primary" label={t('clientType.business')} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 2},
});
