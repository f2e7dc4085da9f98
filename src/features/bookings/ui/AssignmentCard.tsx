import Route from 'lucide-react-native/icons/route';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isFinalStatus} from '@/entities/booking/bookingStatus';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {DriverRow} from './DriverRow';

interface AssignmentCardProps {
  booking: Booking;
  onAssign: () => void;
}

/** The booking's driver and route, or the actions that give it one. */
export function AssignmentCard({booking, onAssign}: AssignmentCardProps): ReactElement | null {
  const {t} = useTranslation('bookings');
  const navigation = useAppNavigation();
  const {driver, vehicle, route} = booking;
  const isFinal = isFinalStatus(booking.status);
  if (isFinal && !driver) {
    return null;
  }

  return (
    <Card variant="rows">
      <DividedRows>
        {driver ? (
          <DriverRow driver={driver} vehicle={vehicle} />
        ) : (
          <ListRow
            icon={UserX}
            iconTone="warning"
            title={t('detail.noDriver')}
            trailing={<Button isCompact label={t('actions.assign')} onPress={onAssign} />}
          />
        )}
        {route && (
          <ListRow
            icon={Route}
            title={t('detail.stopPosition', {stopSeq: route.stopSeq, stopCount: route.stopCount})}
            subtitle={t('detail.viewRoute')}
            onPress={() =>
              navigation.navigate('RouteEditor', {routeId: route.id, bookingId: booking.id})
            }
          />
        )}
        {!route && !isFinal && (
          <ListRow
            icon={Route}
            iconTone="neutral"
            title={t('detail.addToRoute')}
            subtitle={t('detail.notOnRoute')}
            aria-label={t('detail.addToRoute')}
            onPress={() => navigation.navigate('AddToRoute', {bookingId: booking.id})}
          />
        )}
      </DividedRows>
    </Card>
  );
}
