import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {UNFINISHED_STATUSES} from '@/entities/booking/bookingStatus';
import type {DriverSummary, DriverWork} from '@/shared/api/generated/api.schemas';
import {getErrorCodeMessage} from '@/shared/api/getErrorMessage';
import {formatDate} from '@/shared/lib/formatDate';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/buttons/Button';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {Sheet, type SheetProps} from '@/shared/ui/sheets/Sheet';

interface RemovalBlockedSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  driver: DriverSummary;
  work: DriverWork;
}

/** Links to the bookings and routes that must be reassigned before the driver can be removed. */
export function RemovalBlockedSheet({
  isVisible,
  onClose,
  driver,
  work,
}: RemovalBlockedSheetProps): ReactElement {
  const {t} = useTranslation(['drivers', 'common']);
  const navigation = useAppNavigation();

  function openBookings(): void {
    onClose();
    navigation.navigate('BookingList', {
      title: t('removal.bookingsTitle'),
      subtitle: driver.name,
      filters: {driverId: [driver.id], status: UNFINISHED_STATUSES},
    });
  }

  function openRoute(routeId: string): void {
    onClose();
    navigation.navigate('RouteEditor', {routeId});
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      icon={TriangleAlert}
      iconTone="warning"
      title={t('removal.blockedTitle', {name: driver.name})}
      footer={<Button variant="secondary" label={t('common:actions.close')} onPress={onClose} />}>
      <AppText color="textSecondary">{getErrorCodeMessage('driver_has_work')}</AppText>
      <DividedRows>
        {work.unfinishedBookingCount > 0 && (
          <ListRow
            icon={Package}
            title={t('removal.bookings', {count: work.unfinishedBookingCount})}
            subtitle={t('removal.bookingsDescription')}
            onPress={openBookings}
          />
        )}
        {work.routes.map(route => (
          <ListRow
            key={route.id}
            icon={Route}
            title={t('removal.route', {date: formatDate(route.date, 'short')})}
            subtitle={t(route.isJockey ? 'removal.asJockey' : 'removal.asDriver')}
            onPress={() => openRoute(route.id)}
          />
        ))}
      </DividedRows>
    </Sheet>
  );
}
