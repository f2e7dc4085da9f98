import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {SectionsSkeleton} from '@/shared/ui/feedback/SectionsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import {describePresence} from '../model/formatVehicle';
import {applyPing, useVehiclePing} from '../model/liveVehicleStore';
import {useCurrentTime} from '../model/useCurrentTime';
import {useVehicle} from '../model/vehicleQueries';
import {VehicleDetail} from './VehicleDetail';

const PING_AGE_INTERVAL_MS = 5000;

export function VehicleDetailScreen({
  route,
  navigation,
}: ScreenProps<'VehicleDetail'>): ReactElement {
  const {t} = useTranslation('vehicles');
  const {vehicleId} = route.params;
  const isAdmin = useIsAdmin();
  const now = useCurrentTime(PING_AGE_INTERVAL_MS);
  const {data, dataUpdatedAt, error, refetch} = useVehicle(vehicleId);
  const ping = useVehiclePing(vehicleId);
  const vehicle = data && applyPing(data, ping);

  return (
    <Screen
      title={vehicle?.rego ?? t('vehicle')}
      subtitle={vehicle && (vehicle.active ? describePresence(vehicle, now) : t('retire.status'))}
      dataUpdatedAt={dataUpdatedAt}
      actions={
        isAdmin &&
        vehicle?.active && (
          <IconButton
            icon={Pencil}
            label={t('form.editTitle')}
            onPress={() => navigation.navigate('VehicleForm', {vehicleId})}
          />
        )
      }>
      <QueryView query={{data: vehicle, error, refetch}} skeleton={<SectionsSkeleton />}>
        {liveVehicle => <VehicleDetail vehicle={liveVehicle} />}
      </QueryView>
    </Screen>
  );
}
