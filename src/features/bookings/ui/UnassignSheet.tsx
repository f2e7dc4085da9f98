import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {unassignBookings} from '@/shared/api/generated/bookings';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/buttons/Button';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import {formatSubject} from '../model/bookingSummary';
import type {ActionSheetProps} from '../model/useBookingActions';
import {useBulkMutation} from '../model/useBulkMutation';

export function UnassignSheet(sheet: ActionSheetProps): ReactElement {
  const {t} = useTranslation('bookings');
  const mutation = useBulkMutation(sheet, bookingIds => unassignBookings({bookingIds}));
  return (
    <Sheet
      isVisible={sheet.isVisible}
      onClose={sheet.onClose}
      icon={UserMinus}
      title={t('unassign.title', {subject: formatSubject(sheet.bookings)})}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            label={t('actions.confirm')}
            isLoading={mutation.isPending}
            onPress={mutation.mutate}
          />
        </>
      }>
      <AppText color="textSecondary">
        {t('unassign.message', {count: sheet.bookings.length})}
      </AppText>
    </Sheet>
  );
}
