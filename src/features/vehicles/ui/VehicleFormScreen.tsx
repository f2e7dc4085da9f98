import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {LoadingScreen} from '@/shared/ui/layout/LoadingScreen';
import {useVehicle} from '../model/vehicleQueries';
import {VehicleForm} from './VehicleForm';

export function VehicleFormScreen({route}: ScreenProps<'VehicleForm'>): ReactElement {
  const {t} = useTranslation('vehicles');
  const vehicleId = route.params?.vehicleId;
  const query = useVehicle(vehicleId);

  if (vehicleId && !query.data) {
    return <LoadingScreen leading="close" title={t('form.editTitle')} query={query} />;
  }
  return <VehicleForm vehicle={query.data} />;
}
