import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {LoadFailure} from '@/shared/ui/feedback/LoadFailure';
import {SectionsSkeleton} from '@/shared/ui/feedback/SectionsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import {useVehicle} from '../model/vehicleQueries';
import {VehicleForm} from './VehicleForm';

export function VehicleFormScreen({route}: ScreenProps<'VehicleForm'>): ReactElement {
  const {t} = useTranslation('vehicles');
  const vehicleId = route.params?.vehicleId;
  const {data: vehicle, error, refetch} = useVehicle(vehicleId);

  if (vehicle || !vehicleId) {
    return <VehicleForm vehicle={vehicle} />;
  }
  return (
    <Screen leading="close" title={t('form.editTitle')}>
      {error ? <LoadFailure error={error} onRetry={() => void refetch()} /> : <SectionsSkeleton />}
    </Screen>
  );
}
