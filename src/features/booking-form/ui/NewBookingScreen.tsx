import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/useCompany';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {createEmptyValues, toBookAgainValues} from '../model/formValues';
import {BookingForm} from './BookingForm';
import {BookingLoader} from './BookingLoader';

export function NewBookingScreen({route}: ScreenProps<'NewBooking'>): ReactElement {
  const {t} = useTranslation('bookingForm');
  const {date, customerId, sourceBookingId} = route.params ?? {};
  const hasWarehouse = useCompany().data?.depotAddress !== null;

  if (sourceBookingId) {
    return (
      <BookingLoader title={t('newTitle')} bookingId={sourceBookingId}>
        {booking => <BookingForm initialValues={toBookAgainValues(booking)} initialStep="review" />}
      </BookingLoader>
    );
  }
  return (
    <BookingForm
      initialValues={{...createEmptyValues(customerId, date), useWarehouse: hasWarehouse}}
      initialStep="customer"
    />
  );
}
