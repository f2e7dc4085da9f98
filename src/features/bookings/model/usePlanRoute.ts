import {useMutation, useQueryClient} from '@tanstack/react-query';
import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {sendWithCapacityCheck} from '@/entities/capacity/sendWithCapacityCheck';
import {getRouteErrorMessage} from '@/entities/route/getRouteErrorMessage';
import {getRouteQueryKey} from '@/entities/route/useRoute';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {createRoute} from '@/shared/api/generated/routes';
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
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (date: string) =>
      sendWithCapacityCheck(overrideCapacity =>
        createRoute({date, bookingIds: getBookingIds(bookings), overrideCapacity}),
      ),
    onSuccess(route) {
      if (route) {
        queryClient.setQueryData(getRouteQueryKey(route.id), route);
        onPlanned();
        navigation.navigate('RouteEditor', {routeId: route.id});
      }
    },
    onError: error => showToast(getRouteErrorMessage(error), {isError: true}),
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
