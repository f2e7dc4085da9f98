import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {getRouteErrorMessage} from '@/entities/route/getRouteErrorMessage';
import {useCreateRoute} from '@/entities/route/useCreateRoute';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {getBookingIds} from './bookingSummary';

interface RoutePlanner {
  planRoute: () => void;
  isPlanning: boolean;
}

/** Creates a route through `bookings` and opens it. */
export function usePlanRoute(bookings: Booking[], onPlanned: () => void): RoutePlanner {
  const {t} = useTranslation('bookings');
  const navigation = useAppNavigation();
  const mutation = useCreateRoute(route => {
    onPlanned();
    navigation.navigate('RouteEditor', {routeId: route.id});
  });

  function planRoute(): void {
    const [date, ...otherDates] = uniq(bookings.map(booking => booking.deliveryDate));
    if (!date || otherDates.length > 0) {
      showToast(t('actions.mixedDates'), {isError: true});
      return;
    }
    mutation.mutate(
      {date, bookingIds: getBookingIds(bookings)},
      {onError: error => showToast(getRouteErrorMessage(error), {isError: true})},
    );
  }

  return {planRoute, isPlanning: mutation.isPending};
}
