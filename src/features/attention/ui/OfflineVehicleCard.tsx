import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeLastPing} from '@/entities/vehicle/describeLastPing';
import type {AttentionVehicle} from '@/shared/api/generated/api.schemas';
import {getToday} from '@/shared/lib/businessTime';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {ProblemCard} from './ProblemCard';

export function OfflineVehicleCard({vehicle}: {vehicle: AttentionVehicle}): ReactElement {
  const {t} = useTranslation('attention');
  const navigation = useAppNavigation();
  const {id, rego, driver, lastPingAt, bookingCount} = vehicle;

  function openRemainingBookings(): void {
    navigation.navigate('BookingList', {
      title: t('stopsLeftTitle'),
      subtitle: rego,
      filters: {date: getToday(), vehicleId: [id], status: ['assigned', 'in_transit']},
    });
  }

  return (
    <ProblemCard
      groupName="offline"
      title={rego}
      subtitle={describeLastPing(lastPingAt)}
      status={t('groups.offline')}
      detail={t('stopsLeft', {count: bookingCount})}
      driver={driver}
      actions={[{label: t('actions.seeStops'), onPress: openRemainingBookings}]}
      onPress={() => navigation.navigate('VehicleDetail', {vehicleId: id})}
    />
  );
}
