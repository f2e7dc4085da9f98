import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {sortBy} from 'es-toolkit';
import {useState} from 'react';
import {describeOverloads} from '@/entities/capacity/describeOverloads';
import {sendWithCapacityCheck} from '@/entities/capacity/sendWithCapacityCheck';
import type {AssignmentOption, AssignmentOptionList} from '@/shared/api/generated/api.schemas';
import {assignBookings, listAssignmentOptions} from '@/shared/api/generated/bookings';
import {getBookingIds} from './bookingSummary';
import type {ActionSheetProps} from './useBookingActions';
import {useBulkMutation, type BulkMutation} from './useBulkMutation';

interface AssignForm {
  optionsQuery: UseQueryResult<AssignmentOption[]>;
  selectedOption: AssignmentOption | undefined;
  selectDriver: (driverId: string) => void;
  capacityWarning: string | null;
  mutation: BulkMutation;
}

/** Drivers with a vehicle come first, and among them those who are online. */
function sortOptions({items}: AssignmentOptionList): AssignmentOption[] {
  return sortBy(items, [option => !option.vehicle, option => !option.online]);
}

export function useAssignForm(sheet: ActionSheetProps): AssignForm {
  const [selectedDriverId, selectDriver] = useState<string>();
  const bookingIds = getBookingIds(sheet.bookings);
  const optionsQuery = useQuery({
    queryKey: ['assignmentOptions', bookingIds],
    queryFn: ({signal}) => listAssignmentOptions({bookingIds}, {signal}),
    select: sortOptions,
    enabled: sheet.isVisible,
    staleTime: 0,
    gcTime: 0,
    meta: {dependsOn: ['bookings', 'vehicles', 'drivers']},
  });

  const selectedOption = optionsQuery.data?.find(option => option.driverId === selectedDriverId);
  const capacityWarning = selectedOption?.exceededLimits.length
    ? describeOverloads([selectedOption])
    : null;

  const mutation = useBulkMutation(sheet, async () => {
    if (!selectedOption) {
      return null;
    }
    const {driverId} = selectedOption;
    return sendWithCapacityCheck(isConfirmed =>
      assignBookings({
        bookingIds,
        driverId,
        overrideCapacity: isConfirmed || capacityWarning !== null,
      }),
    );
  });

  return {optionsQuery, selectedOption, selectDriver, capacityWarning, mutation};
}
