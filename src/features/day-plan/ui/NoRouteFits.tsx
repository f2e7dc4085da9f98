import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getRouteErrorMessage} from '@/entities/route/getRouteErrorMessage';
import {useCreateRoute} from '@/entities/route/useCreateRoute';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {showToast} from '@/shared/ui/feedback/toastStore';

export function NoRouteFits({booking}: {booking: Booking | undefined}): ReactElement {
  const {t} = useTranslation('dayPlan', {keyPrefix: 'fit'});
  const navigation = useAppNavigation();
  const {mutate, isPending} = useCreateRoute(route =>
    navigation.replace('RouteEditor', {routeId: route.id}),
  );

  function startRoute({id, deliveryDate}: Booking): void {
    mutate(
      {date: deliveryDate, bookingIds: [id]},
      {onError: error => showToast(getRouteErrorMessage(error), {isError: true})},
    );
  }

  return (
    <EmptyState
      icon={Route}
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={
        booking && {
          icon: Plus,
          label: t('newRoute'),
          isLoading: isPending,
          onPress: () => startRoute(booking),
        }
      }
    />
  );
}
