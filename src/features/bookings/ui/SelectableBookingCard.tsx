import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {BookingCard} from '@/entities/booking/BookingCard';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import type {SelectionStore} from '../model/selectionStore';

interface SelectableBookingCardProps {
  booking: Booking;
  selectionStore: SelectionStore;
  hasDate?: boolean;
}

export const SelectableBookingCard = memo(function SelectableBookingCard({
  booking,
  selectionStore,
  hasDate,
}: SelectableBookingCardProps): ReactElement {
  const {t} = useTranslation('bookings');
  const navigation = useAppNavigation();
  const isSelecting = useStore(selectionStore, state => state.isSelecting);
  const isSelected = useStore(selectionStore, state => state.selectedIds.has(booking.id));
  const toggleSelection = (): void => selectionStore.getState().toggleId(booking.id);
  const openBooking = (): void => navigation.navigate('BookingDetail', {bookingId: booking.id});

  return (
    <BookingCard
      booking={booking}
      hasDate={hasDate}
      isSelected={isSelecting ? isSelected : undefined}
      accessibilityHint={isSelecting ? undefined : t('list.selectHint')}
      onPress={isSelecting ? toggleSelection : openBooking}
      onLongPress={toggleSelection}
    />
  );
});
