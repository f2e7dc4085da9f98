import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {toFormValues} from '../model/formValues';
import {BookingForm} from './BookingForm';
import {BookingLoader} from './BookingLoader';

export function EditBookingScreen({route}: ScreenProps<'EditBooking'>): ReactElement {
  const {t} = useTranslation('bookingForm');
  return (
    <BookingLoader title={t('editTitle')} bookingId={route.params.bookingId}>
      {booking => (
        <BookingForm
          editedBooking={booking}
          initialValues={toFormValues(booking)}
          initialStep="review"
        />
      )}
    </BookingLoader>
  );
}
