import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {sendWithCapacityCheck} from '@/entities/capacity/sendWithCapacityCheck';
import {RouteErrorNotice} from '@/entities/route/RouteErrorNotice';
import {addRouteBookings} from '@/shared/api/generated/routes';
import {formatDate} from '@/shared/lib/formatDate';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {Button} from '@/shared/ui/buttons/Button';
import {Screen} from '@/shared/ui/layout/Screen';
import {useBookingPicker} from '../model/useBookingPicker';
import {useRouteSubmission} from '../model/useRouteSubmission';
import {BookingPickerList} from './BookingPickerList';

export function AddRouteBookingsScreen({route}: ScreenProps<'AddRouteBookings'>): ReactElement {
  const {t} = useTranslation('routes');
  const {routeId, date} = route.params;
  const picker = useBookingPicker(date);
  const bookingIds = picker.selectedIds;
  const count = bookingIds.length;
  const {error, isSaving, submitEdit, reloadRoute} = useRouteSubmission(routeId, count > 0);

  function addBookings(): void {
    submitEdit(
      updatedAt =>
        sendWithCapacityCheck(overrideCapacity =>
          addRouteBookings(routeId, {bookingIds, updatedAt, overrideCapacity}),
        ),
      t('picker.added', {count}),
    );
  }

  return (
    <Screen
      leading="close"
      title={t('editor.addBookings')}
      subtitle={formatDate(date, 'long')}
      dataUpdatedAt={picker.query.dataUpdatedAt}
      footer={
        <>
          <RouteErrorNotice error={error} onReload={() => void reloadRoute()} />
          <Button
            label={t('picker.add', {count})}
            isDisabled={count === 0}
            isLoading={isSaving}
            onPress={addBookings}
          />
        </>
      }>
      <BookingPickerList picker={picker} />
    </Screen>
  );
}
