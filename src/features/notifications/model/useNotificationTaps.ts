import {useEffect} from 'react';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useServices} from '@/shared/services/useServices';

export function useNotificationTaps(): void {
  const {pushGateway} = useServices();
  const navigation = useAppNavigation();

  useEffect(
    () => pushGateway.onTap(conversationId => navigation.navigate('Thread', {conversationId})),
    [navigation, pushGateway],
  );
  useEffect(
    () => pushGateway.onBookingTap(bookingId => navigation.navigate('BookingDetail', {bookingId})),
    [navigation, pushGateway],
  );
}
