import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {UnplannedBooking} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {DividedRows} from '@/shared/ui/display/DividedRows';
import {ListRow} from '@/shared/ui/display/ListRow';
import {Notice} from '@/shared/ui/feedback/Notice';
import {Sheet} from '@/shared/ui/sheets/Sheet';

export function UnplannedNotice({bookings}: {bookings: UnplannedBooking[]}): ReactElement {
  const {t} = useTranslation('dayPlan');
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const message = t('preview.unplanned', {count: bookings.length});
  return (
    <>
      <Notice
        tone="warning"
        message={message}
        action={{label: t('preview.view'), onPress: sheet.open}}
      />
      <Sheet
        isVisible={sheet.isOpen}
        onClose={sheet.close}
        icon={TriangleAlert}
        iconTone="warning"
        title={message}>
        <DividedRows>
          {bookings.map(({id, ref, customerName, reason}) => (
            <ListRow
              key={id}
              title={joinParts(ref, customerName)}
              subtitle={t(`reasons.${reason}`)}
              onPress={() => {
                sheet.close();
                navigation.navigate('BookingDetail', {bookingId: id});
              }}
            />
          ))}
        </DividedRows>
      </Sheet>
    </>
  );
}
