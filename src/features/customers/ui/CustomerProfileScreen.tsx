import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BookingCard} from '@/entities/booking/BookingCard';
import {useBookingList} from '@/entities/booking/useBookingList';
import {useCustomer} from '@/entities/customer/useCustomer';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {Button} from '@/shared/ui/buttons/Button';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {SectionsSkeleton} from '@/shared/ui/feedback/SectionsSkeleton';
import {CardList} from '@/shared/ui/layout/CardList';
import {Screen} from '@/shared/ui/layout/Screen';
import {BookingHistorySummary} from './BookingHistorySummary';
import {CustomerSummaryCard} from './CustomerSummaryCard';

export function CustomerProfileScreen({
  navigation,
  route,
}: ScreenProps<'CustomerProfile'>): ReactElement {
  const {t} = useTranslation('customers');
  const {customerId} = route.params;
  const customerQuery = useCustomer(customerId);
  const bookingQuery = useBookingList({customerId});

  return (
    <Screen
      title={t('profile.title')}
      dataUpdatedAt={customerQuery.dataUpdatedAt}
      actions={
        customerQuery.data && (
          <IconButton
            icon={Pencil}
            label={t('form.editTitle')}
            onPress={() => navigation.navigate('CustomerForm', {customerId})}
          />
        )
      }
      footer={
        customerQuery.data && (
          <Button
            icon={Plus}
            label={t('profile.newBooking')}
            onPress={() => navigation.navigate('NewBooking', {customerId})}
          />
        )
      }>
      <QueryView query={customerQuery} skeleton={<SectionsSkeleton />}>
        {customer => (
          <CardList
            ListHeaderComponent={
              <View style={styles.header}>
                <CustomerSummaryCard customer={customer} />
                <BookingHistorySummary query={bookingQuery} />
              </View>
            }
            data={bookingQuery.data?.items}
            renderItem={({item}) => (
              <BookingCard
                hasDate
                booking={item}
                onPress={() => navigation.navigate('BookingDetail', {bookingId: item.id})}
              />
            )}
            isFetchingNextPage={bookingQuery.isFetchingNextPage}
            onEndReached={() => void bookingQuery.loadMore()}
            onRefresh={() => Promise.all([customerQuery.refetch(), bookingQuery.refetch()])}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, marginBottom: 8},
});
