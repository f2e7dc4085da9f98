import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {formatPhone} from '@/shared/lib/phone';
import {joinParts} from '@/shared/lib/text';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {CallButton} from './CallButton';

export function CustomerCard({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation('bookings');
  const navigation = useAppNavigation();
  const {customer, contactName, contactPhone} = booking;
  const contactTitle = contactName ?? t('detail.contact');

  return (
    <Card style={styles.card}>
      <CardHeader
        title={t('detail.customer')}
        trailing={
          <TextButton
            label={t('detail.viewCustomer')}
            onPress={() => navigation.navigate('CustomerProfile', {customerId: customer.id})}
          />
        }
      />
      <DividedRows>
        <ListRow
          title={customer.name}
          subtitle={joinParts(
            formatPhone(customer.phone),
            customer.isBusiness && t('detail.businessCustomer'),
          )}
          trailing={<CallButton name={customer.name} phone={customer.phone} />}
        />
        {(contactName !== null || contactPhone !== null) && (
          <ListRow
            title={contactTitle}
            subtitle={joinParts(
              contactPhone && formatPhone(contactPhone),
              contactName && t('detail.contact'),
            )}
            trailing={
              contactPhone !== null && <CallButton name={contactTitle} phone={contactPhone} />
            }
          />
        )}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The rows bring their own vertical padding.
  card: {gap: 0, paddingBottom: 6},
});
