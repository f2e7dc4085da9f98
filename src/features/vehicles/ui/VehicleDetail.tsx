import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {Notice} from '@/shared/ui/feedback/Notice';
import {ScrollContent} from '@/shared/ui/layout/ScrollContent';
import {useVehicleLoad} from '../model/vehicleQueries';
import {TrailMap} from './TrailMap';
import {VehicleInfoCard} from './VehicleInfoCard';
import {VehicleLoadCard} from './VehicleLoadCard';
import {VehicleReadings} from './VehicleReadings';

export function VehicleDetail({vehicle}: {vehicle: Vehicle}): ReactElement {
  const {t} = useTranslation('vehicles');
  const queryClient = useQueryClient();
  const loadQuery = useVehicleLoad(vehicle.id);
  return (
    <>
      <TrailMap vehicle={vehicle} />
      <ScrollContent onRefresh={() => queryClient.invalidateQueries({queryKey: ['vehicles']})}>
        {!vehicle.active && <Notice tone="warning" message={t('retire.notice')} />}
        <VehicleReadings vehicle={vehicle} />
        <VehicleLoadCard vehicle={vehicle} loadQuery={loadQuery} />
        <VehicleInfoCard vehicle={vehicle} todayBookingCount={loadQuery.data?.bookingCount} />
      </ScrollContent>
    </>
  );
}
