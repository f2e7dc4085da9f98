import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBooking} from '@/entities/booking/useBooking';
import {RouteErrorNotice} from '@/entities/route/RouteErrorNotice';
import {joinParts} from '@/shared/lib/text';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {Button} from '@/shared/ui/buttons/Button';
import {SectionLabel} from '@/shared/ui/display/SectionLabel';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {useAddToRoute} from '../model/useAddToRoute';
import {NoRouteFits} from './NoRouteFits';
import {RouteFitCard} from './RouteFitCard';

export function AddToRouteScreen({route}: ScreenProps<'AddToRoute'>): ReactElement {
  const {t} = useTranslation('dayPlan', {keyPrefix: 'fit'});
  const {data: booking} = useBooking(route.params.bookingId);
  const {fitsQuery, selectedFit, selectRoute, insertion, reloadFits} = useAddToRoute(
    route.params.bookingId,
  );
  return (
    <Screen
      title={t('title')}
      subtitle={joinParts(booking?.ref, booking?.customer.name)}
      dataUpdatedAt={fitsQuery.dataUpdatedAt}
      footer={
        selectedFit && (
          <>
            <RouteErrorNotice error={insertion.error} onReload={reloadFits} />
            <Button
              label={t('add')}
              isLoading={insertion.isPending}
              onPress={() => insertion.mutate(selectedFit)}
            />
          </>
        )
      }>
      <QueryView query={fitsQuery} skeleton={<RowsSkeleton />}>
        {fits =>
          fits.length === 0 ? (
            <NoRouteFits booking={booking} />
          ) : (
            <ScrollContent onRefresh={fitsQuery.refetch}>
              <SectionLabel isAboveCard label={t('heading')} />
              {fits.map(fit => (
                <RouteFitCard
                  key={fit.routeId}
                  fit={fit}
                  isSelected={fit === selectedFit}
                  onPress={() => selectRoute(fit.routeId)}
                />
              ))}
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
