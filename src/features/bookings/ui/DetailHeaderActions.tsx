import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isFinalStatus} from '@/entities/booking/bookingStatus';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {useIsAdmin} from '@/shared/session/useCurrentUser';
import {IconButton} from '@/shared/ui/buttons/IconButton';
import {MenuSheet} from '@/shared/ui/sheets/MenuSheet';
import type {ActionName} from '../model/useBookingActions';
import {useDeleteBooking} from '../model/useDeleteBooking';

interface DetailHeaderActionsProps {
  booking: Booking;
  onAction: (name: ActionName) => void;
}

export function DetailHeaderActions({booking, onAction}: DetailHeaderActionsProps): ReactElement {
  const {t} = useTranslation(['bookings', 'common']);
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const menu = useDisclosure();
  const deleteBooking = useDeleteBooking(booking);
  const {id: bookingId, status} = booking;

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('common:actions.edit')}
        onPress={() => navigation.navigate('EditBooking', {bookingId})}
      />
      <IconButton icon={EllipsisVertical} label={t('common:actions.more')} onPress={menu.open} />
      <MenuSheet
        isVisible={menu.isOpen}
        onClose={menu.close}
        icon={Package}
        title={booking.ref}
        subtitle={booking.customer.name}
        actions={[
          !isFinalStatus(status) && {
            icon: UserPlus,
            label: t(booking.driver ? 'detail.changeDriver' : 'detail.assignDriver'),
            onPress: () => onAction('assign'),
          },
          status === 'assigned' && {
            icon: UserMinus,
            label: t('actions.unassign'),
            onPress: () => onAction('unassign'),
          },
          (status === 'pending' || status === 'assigned') && {
            icon: CalendarClock,
            label: t('actions.reschedule'),
            onPress: () => onAction('reschedule'),
          },
          {
            icon: CopyPlus,
            label: t('detail.bookAgain'),
            onPress: () => navigation.navigate('NewBooking', {sourceBookingId: bookingId}),
          },
          isAdmin && {
            icon: Trash,
            label: t('detail.delete'),
            isDestructive: true,
            onPress: () => void deleteBooking(),
          },
        ]}
      />
    </>
  );
}
