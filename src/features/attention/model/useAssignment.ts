import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sendWithCapacityCheck} from '@/entities/capacity/sendWithCapacityCheck';
import type {AttentionBooking, DriverSummary} from '@/shared/api/generated/api.schemas';
import {assignBookings} from '@/shared/api/generated/bookings';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {showErrorToast, showToast} from '@/shared/ui/feedback/toastStore';

interface Assignment {
  /** Kept after the picker closes, so that it has content while it animates. */
  booking: AttentionBooking | null;
  picker: Disclosure;
  openPicker: (booking: AttentionBooking) => void;
  assignDriver: (driver: DriverSummary | null) => void;
}

export function useAssignment(): Assignment {
  const {t} = useTranslation('attention');
  const picker = useDisclosure();
  const [booking, setBooking] = useState<AttentionBooking | null>(null);

  const mutation = useMutation({
    mutationFn: (input: {booking: AttentionBooking; driver: DriverSummary}) =>
      sendWithCapacityCheck(overrideCapacity =>
        assignBookings({
          bookingIds: [input.booking.id],
          driverId: input.driver.id,
          overrideCapacity,
        }),
      ),
    meta: {changes: ['bookings', 'routes']},
    onSuccess(result, input) {
      const names = {ref: input.booking.ref, driverName: input.driver.name};
      if (result?.updatedIds.length === 0) {
        showToast(t('assignment.skipped', names), {isError: true});
      } else if (result) {
        showToast(
          t(
            result.removedFromRouteIds.length > 0 ? 'assignment.movedOffRoute' : 'assignment.done',
            names,
          ),
        );
      }
    },
    onError: showErrorToast,
  });

  return {
    booking,
    picker,
    openPicker(selectedBooking) {
      setBooking(selectedBooking);
      picker.open();
    },
    assignDriver(driver) {
      if (booking && driver) {
        mutation.mutate({booking, driver});
      }
    },
  };
}
