import History from 'lucide-react-native/icons/history';
import Truck from 'lucide-react-native/icons/truck';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DriverTokenRow} from '@/entities/access-token/DriverTokenRow';
import type {DriverSummary} from '@/shared/api/generated/api.schemas';
import {openTab} from '@/shared/navigation/openTab';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {TodayBookingsRow} from './TodayBookingsRow';

export function DriverWorkCard({driver}: {driver: DriverSummary}): ReactElement {
  const {t} = useTranslation('drivers');
  const navigation = useAppNavigation();
  const canEdit = useIsAdmin() && driver.active;
  const {vehicle} = driver;
  return (
    <Card variant="rows">
      <DividedRows>
        <TodayBookingsRow driver={driver} />
        <ListRow
          icon={History}
          title={t('profile.allBookings')}
          subtitle={t('profile.allBookingsDescription')}
          onPress={() =>
            navigation.navigate('BookingList', {
              title: t('profile.allBookings'),
              subtitle: driver.name,
              filters: {driverId: [driver.id]},
            })
          }
        />
        {vehicle ? (
          <ListRow
            icon={Truck}
            title={t('profile.vehicle')}
            subtitle={vehicle.rego}
            onPress={() => navigation.navigate('VehicleDetail', {vehicleId: vehicle.id})}
          />
        ) : (
          <ListRow
            icon={Truck}
            iconTone="neutral"
            title={t('noVehicle')}
            subtitle={canEdit ? t('profile.noVehicleDescription') : undefined}
            onPress={canEdit ? () => openTab(navigation, 'Vehicles') : undefined}
          />
        )}
        {canEdit && <DriverTokenRow driverId={driver.id} />}
      </DividedRows>
    </Card>
  );
}
