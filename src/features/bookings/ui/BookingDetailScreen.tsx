import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBooking} from '@/entities/booking/useBooking';
import {hasErrorCode} from '@/shared/api/ApiError';
import {joinParts} from '@/shared/lib/text';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {SectionsSkeleton} from '@/shared/ui/feedback/SectionsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {useBookingActions, type ActionName} from '../model/useBookingActions';
import {useBookingEvents} from '../model/useBookingEvents';
import {AssignmentCard} from './AssignmentCard';
import {BookingActionSheets} from './BookingActionSheets';
import {CustomerCard} from './CustomerCard';
import {DetailFooter} from './DetailFooter';
import {DetailHeaderActions} from './DetailHeaderActions';
import {JobCard} from './JobCard';
import {SummaryCard} from './SummaryCard';
import {TimelineCard} from './TimelineCard';

export function BookingDetailScreen({route}: ScreenProps<'BookingDetail'>): ReactElement {
  const {t} = useTranslation(['bookingTerms', 'bookings']);
  const query = useBooking(route.params.bookingId);
  const eventsQuery = useBookingEvents(route.params.bookingId);
  const actions = useBookingActions();
  const booking = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  function startAction(name: ActionName): void {
    if (booking) {
      actions.startAction(name, [booking]);
    }
  }

  return (
    <Screen
      title={query.data?.ref ?? t('bookings:detail.title')}
      subtitle={booking && joinParts(t(`kind.${booking.kind}`), t(`jobType.${booking.jobType}`))}
      actions={booking && <DetailHeaderActions booking={booking} onAction={startAction} />}
      footer={
        booking && <DetailFooter booking={booking} onUpdateStatus={() => startAction('status')} />
      }
      dataUpdatedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<SectionsSkeleton />}>
        {data => (
          <ScrollContent onRefresh={() => Promise.all([query.refetch(), eventsQuery.refetch()])}>
            <SummaryCard booking={data} />
            <AssignmentCard booking={data} onAssign={() => startAction('assign')} />
            <CustomerCard booking={data} />
            <JobCard booking={data} />
            <TimelineCard query={eventsQuery} />
          </ScrollContent>
        )}
      </QueryView>
      <BookingActionSheets actions={actions} />
    </Screen>
  );
}
