import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isFinalStatus} from '@/entities/booking/bookingStatus';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {Button} from '@/shared/ui/buttons/Button';
import {Columns} from '@/shared/ui/layout/Columns';

interface DetailFooterProps {
  booking: Booking;
  onUpdateStatus: () => void;
}

export function DetailFooter({booking, onUpdateStatus}: DetailFooterProps): ReactElement {
  const {t} = useTranslation('bookings');
  const navigation = useAppNavigation();
  return (
    <Columns weights={[8, 7]}>
      <Button
        style={styles.button}
        variant="secondary"
        label={t('detail.chat')}
        onPress={() =>
          navigation.navigate('Thread', {
            participantType: 'customer',
            participantId: booking.customerId,
          })
        }
      />
      {isFinalStatus(booking.status) ? (
        <Button
          style={styles.button}
          label={t('detail.bookAgain')}
          onPress={() => navigation.navigate('NewBooking', {sourceBookingId: booking.id})}
        />
      ) : (
        <Button style={styles.button} label={t('status.title')} onPress={onUpdateStatus} />
      )}
    </Columns>
  );
}

const styles = StyleSheet.create({
  // Equal heights when only one label wraps.
  button: {flexGrow: 1},
});
