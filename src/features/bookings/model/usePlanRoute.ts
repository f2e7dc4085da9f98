import {useMutation} from '@tanstack/react-query';
import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {sendWithCapacityCheck} from '@/entities/capacity/sendWithCapacityCheck';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {createRoute} from '@/shared/api/generated/routes';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';
import {getBookingIds} from './bookingSummary';

interface RoutePlanner {
  planRoute: () => void;
  isPlanning: boolean;
}

/** Creates a route through `bookings` and opens it. */
export function usePlanRoute(bookings: Booking[], onPlanned: () => void): RoutePlanner {
  const {t} = useTranslation('bookings');
  const navigation = useAppNavigation();
  const mutation = useMutation({
    mutationFn: (date: string) =>
      sendWithCapacityCheck(overrideCapacity =>
        createRoute({date, bookingIds: getBookingIds(bookings), overrideCapacity}),
      ),
    onSuccess(route) {
      if (route) {
        onPlanned();
        navigation.navigate('RouteEditor', {routeId: route.id});
      }
    },
    onError: showErrorToast,
    meta: {changes: ['routes', 'bookings']},
  });

  function planRoute(): void {
    const [date, ...otherDates] = uniq(bookings.map(booking => booking.deliveryDate));
    if (date && otherDates.length === 0) {
      mutation.mutate(date);
    } else {
      showToast(t('actions.mixedDates'), {isError: true});
    }
  }

  return {planRoute, isPlanning: mutation.isPending};
}
