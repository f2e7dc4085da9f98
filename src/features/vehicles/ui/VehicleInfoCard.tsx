import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '@/shared/api/generated/api.schemas';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {Avatar} from '@/shared/ui/display/Avatar';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {formatSchedule} from '../model/formatVehicle';
import {TrackerRow} from './TrackerRow';

interface VehicleInfoCardProps {
  vehicle: Vehicle;
  todayBookingCount: number | undefined;
}

export function VehicleInfoCard({vehicle, todayBookingCount}: VehicleInfoCardProps): ReactElement {
  const {t} = useTranslation(['vehicles', 'common']);
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const {id, rego, driver, schedule, active} = vehicle;

  return (
    <Card variant="rows">
      <DividedRows>
        {driver ? (
          <ListRow
            leading={<Avatar name={driver.name} isOnline={driver.online} size={40} />}
            title={driver.name}
            subtitle={t(driver.online ? 'driverOnline' : 'driverOffline')}
            onPress={() => navigation.navigate('DriverProfile', {driverId: driver.id})}
          />
        ) : (
          <ListRow icon={UserX} iconTone="neutral" title={t('noDriver')} />
        )}
        <ListRow
          icon={Package}
          title={t('common:navigation.Bookings')}
          subtitle={
            todayBookingCount === undefined ? undefined : t('bookingsToday', {todayBookingCount})
          }
          onPress={() =>
            navigation.navigate('BookingList', {
              title: t('common:navigation.Bookings'),
              subtitle: rego,
              filters: {vehicleId: [id]},
            })
          }
        />
        <ListRow icon={Clock} title={formatSchedule(schedule)} subtitle={t('schedule')} />
        {isAdmin && active && <TrackerRow vehicleId={id} />}
      </DividedRows>
    </Card>
  );
}
