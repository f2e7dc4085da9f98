import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sendWithCapacityCheck} from '@/entities/capacity/sendWithCapacityCheck';
import type {Route, RouteFit} from '@/shared/api/generated/api.schemas';
import {listRouteFits} from '@/shared/api/generated/day-plans';
import {insertRouteBooking} from '@/shared/api/generated/routes';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {showToast} from '@/shared/ui/feedback/toastStore';

interface AddToRoute {
  fitsQuery: UseQueryResult<RouteFit[]>;
  selectedFit: RouteFit | undefined;
  selectRoute: (routeId: string) => void;
  insertion: UseMutationResult<Route | null, Error, RouteFit>;
  reloadFits: () => void;
}

/** Prefers the first route that is made neither late nor overloaded. */
function findDefaultFit(fits: RouteFit[]): RouteFit | undefined {
  return fits.find(fit => fit.addedLateMinutes === 0 && !fit.overload) ?? fits[0];
}

export function useAddToRoute(bookingId: string): AddToRoute {
  const {t} = useTranslation('dayPlan');
  const navigation = useAppNavigation();
  const [selectedRouteId, setSelectedRouteId] = useState<string | null>(null);
  const fitsQuery = useQuery({
    queryKey: ['routeFits', bookingId],
    queryFn: async ({signal}) => (await listRouteFits(bookingId, {signal})).items,
    gcTime: 0,
  });
  const insertion = useMutation({
    mutationFn: ({routeId, routeUpdatedAt, stops}: RouteFit) =>
      sendWithCapacityCheck(overrideCapacity =>
        insertRouteBooking(routeId, {
          bookingId,
          stops,
          updatedAt: routeUpdatedAt,
          overrideCapacity,
        }),
      ),
    meta: {changes: ['bookings', 'routes']},
    onSuccess(route) {
      if (route) {
        showToast(t('fit.done'));
        navigation.replace('RouteEditor', {routeId: route.id, bookingId});
      }
    },
  });
  const fits = fitsQuery.data ?? [];

  return {
    fitsQuery,
    selectedFit: fits.find(fit => fit.routeId === selectedRouteId) ?? findDefaultFit(fits),
    selectRoute: setSelectedRouteId,
    insertion,
    reloadFits() {
      insertion.reset();
      void fitsQuery.refetch();
    },
  };
}
