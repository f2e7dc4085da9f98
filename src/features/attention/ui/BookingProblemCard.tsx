import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatShortAddress} from '@/entities/address/formatAddress';
import type {AttentionBooking} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import type {BookingGroupName} from '../model/attentionRows';
import {describeProblem} from '../model/describeProblem';
import {ProblemCard} from './ProblemCard';

interface BookingProblemCardProps {
  groupName: BookingGroupName;
  booking: AttentionBooking;
  onAssign: (booking: AttentionBooking) => void;
}

export function BookingProblemCard({
  groupName,
  booking,
  onAssign,
}: BookingProblemCardProps): ReactElement {
  const {t} = useTranslation('attention');
  const navigation = useAppNavigation();
  const {id, ref, customerName, addressText, driver, routeId} = booking;

  const routeAction = routeId
    ? {
        label: t('actions.openRoute'),
        onPress: () => navigation.navigate('RouteEditor', {routeId, bookingId: id}),
      }
    : {
        label: t('actions.addToRoute'),
        onPress: () => navigation.navigate('AddToRoute', {bookingId: id}),
      };
  const actionsByGroup = {
    late: [routeAction, {label: t('actions.reassign'), onPress: () => onAssign(booking)}],
    unassigned: [routeAction, {label: t('actions.assign'), onPress: () => onAssign(booking)}],
    failed: [
      {
        label: t('actions.bookAgain'),
        onPress: () => navigation.navigate('NewBooking', {sourceBookingId: id}),
      },
    ],
  };

  return (
    <ProblemCard
      {...describeProblem(groupName, booking)}
      groupName={groupName}
      title={customerName}
      subtitle={joinParts(ref, formatShortAddress({text: addressText}))}
      driver={driver}
      actions={actionsByGroup[groupName]}
      onPress={() => navigation.navigate('BookingDetail', {bookingId: id})}
    />
  );
}
