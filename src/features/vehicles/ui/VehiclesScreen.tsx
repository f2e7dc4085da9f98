import MapIcon from 'lucide-react-native/icons/map';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useVehicleList} from '@/entities/vehicle/useVehicleList';
import type {TabScreenProps} from '@/shared/navigation/paramLists';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {QueryView} from '@/shared/ui/feedback/QueryView';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';
import {NoVehicles} from './NoVehicles';
import {VehicleList} from './VehicleList';

export function VehiclesScreen({navigation}: TabScreenProps<'Vehicles'>): ReactElement {
  const {t} = useTranslation(['vehicles', 'common']);
  const query = useVehicleList();
  const vehicleCount = query.data?.length ?? 0;
  const onlineCount = query.data?.filter(vehicle => vehicle.online).length ?? 0;

  return (
    <Screen
      leading="menu"
      title={t('common:navigation.Vehicles')}
      subtitle={vehicleCount > 0 ? t('onlineCount', {onlineCount, vehicleCount}) : undefined}
      dataUpdatedAt={query.dataUpdatedAt}
      actions={
        <IconButton
          icon={MapIcon}
          label={t('map.title')}
          onPress={() => navigation.navigate('FleetMap')}
        />
      }>
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {vehicles =>
          vehicles.length > 0 ? (
            <VehicleList vehicles={vehicles} onRefresh={query.refetch} />
          ) : (
            <NoVehicles />
          )
        }
      </QueryView>
    </Screen>
  );
}
