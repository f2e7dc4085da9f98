import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {BulkResult} from '@/shared/api/generated/api.schemas';
import {showErrorToast} from '@/shared/ui/feedback/toastStore';
import {getBookingIds} from './bookingSummary';
import type {ActionSheetProps} from './useBookingActions';

export type BulkMutation = UseMutationResult<BulkResult | null, Error, void>;

/** Sends a sheet's bulk request. `sendRequest` resolves to null if the user declines a confirmation. */
export function useBulkMutation(
  {isVisible, bookings, onResult}: ActionSheetProps,
  sendRequest: (bookingIds: string[]) => Promise<BulkResult | null>,
): BulkMutation {
  return useMutation({
    mutationFn: () => sendRequest(getBookingIds(bookings)),
    onSuccess(result) {
      if (result) {
        onResult(result);
      }
    },
    onError(error) {
      // An open sheet shows the error itself.
      if (!isVisible) {
        showErrorToast(error);
      }
    },
    meta: {changes: ['bookings', 'routes']},
  });
}
