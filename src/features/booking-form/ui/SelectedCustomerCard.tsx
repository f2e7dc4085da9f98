import type {UseQueryResult} from '@tanstack/react-query';
import Building2 from 'lucide-react-native/icons/building-2';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '@/shared/api/generated/api.schemas';
import {formatPhone} from '@/shared/lib/phone';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {Notice} from '@/shared/ui/feedback/Notice';
import {RetryNotice} from '@/shared/ui/feedback/RetryNotice';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';

interface SelectedCustomerCardProps {
  customerQuery: UseQueryResult<Customer>;
  error?: string;
  onChange: () => void;
}

export function SelectedCustomerCard({
  customerQuery,
  error,
  onChange,
}: SelectedCustomerCardProps): ReactElement {
  const {t} = useTranslation(['bookingForm', 'customers', 'common']);
  const navigation = useAppNavigation();
  const customer = customerQuery.data;

  if (customerQuery.isPending) {
    return (
      <Card variant="rows">
        <RowsSkeleton variant="rows" rowCount={2} />
      </Card>
    );
  }
  if (!customer) {
    return <RetryNotice query={customerQuery} />;
  }
  return (
    <>
      <Card variant="rows">
        <DividedRows>
          <ListRow
            leading={<Avatar name={customer.name} size={40} />}
            title={customer.name}
            subtitle={formatPhone(customer.phone)}
            trailing={
              <TextButton
                label={t('customer.change')}
                accessibilityLabel={t('customer.changeLabel')}
                onPress={onChange}
              />
            }
          />
          <ListRow
            icon={customer.isBusiness ? Building2 : User}
            title={t(`customers:clientType.${customer.isBusiness ? 'business' : 'individual'}`)}
            subtitle={
              customer.rateCardName
                ? t('customer.rateCard', {name: customer.rateCardName})
                : t('customers:form.pricingHint.individual')
            }
            trailing={
              <TextButton
                label={t('common:actions.edit')}
                accessibilityLabel={t('customer.editClientType')}
                onPress={() => navigation.navigate('CustomerForm', {customerId: customer.id})}
              />
            }
          />
        </DividedRows>
      </Card>
      {error ? <Notice tone="danger" message={error} /> : null}
    </>
  );
}
