import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {FloatingButton} from '@/shared/ui/buttons/FloatingButton';
import {NoResults} from '@/shared/ui/feedback/NoResults';
import {CardList} from '@/shared/ui/layout/CardList';
import {useVehicleFilters} from '../model/useVehicleFilters';
import {VehicleCard} from './VehicleCard';
import {VehicleFilterBar} from './VehicleFilterBar';

interface VehicleListProps {
  vehicles: Vehicle[];
  onRefresh: () => Promise<unknown>;
}

function renderVehicle({item}: {item: Vehicle}): ReactElement {
  return <VehicleCard vehicle={item} />;
}

export function VehicleList({vehicles, onRefresh}: VehicleListProps): ReactElement {
  const {t} = useTranslation('vehicles');
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const filters = useVehicleFilters(vehicles);
  const visibleVehicles = filters.vehiclesByPresence[filters.presence];

  return (
    <>
      <VehicleFilterBar filters={filters} />
      {visibleVehicles.length > 0 ? (
        <CardList
          isBelowFilters
          hasFloatingButton={isAdmin}
          data={visibleVehicles}
          renderItem={renderVehicle}
          onRefresh={onRefresh}
        />
      ) : (
        <NoResults onClear={filters.clearFilters} />
      )}
      {isAdmin && (
        <FloatingButton
          icon={Plus}
          label={t('add')}
          onPress={() => navigation.navigate('VehicleForm')}
        />
      )}
    </>
  );
}
