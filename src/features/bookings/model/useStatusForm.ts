import {useState} from 'react';
import {isFinalStatus} from '@/entities/booking/bookingStatus';
import type {
  Booking,
  BookingStatus,
  BulkStatusInput,
  FailedReason,
} from '@/shared/api/generated/api.schemas';
import {changeBookingStatus} from '@/shared/api/generated/bookings';
import {getErrorCodeMessage} from '@/shared/api/getErrorMessage';
import {i18n} from '@/shared/i18n/i18n';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';
import {formatSubject} from './bookingSummary';
import type {ActionSheetProps} from './useBookingActions';
import {useBulkMutation, type BulkMutation} from './useBulkMutation';

interface StatusDraft {
  status?: BookingStatus;
  failedReason?: FailedReason;
  failedNote?: string;
  /** Absent until the user enters a time, so that the server's clock supplies the default. */
  deliveredAt?: string;
}

export interface StatusForm {
  draft: StatusDraft;
  updateDraft: (changes: StatusDraft) => void;
  fieldError: string | undefined;
  submitDraft: () => Promise<void>;
  mutation: BulkMutation;
}

function validateDraft({status, failedReason, deliveredAt}: StatusDraft): string | undefined {
  if (status === 'failed' && !failedReason) {
    return getErrorCodeMessage('failed_reason_required');
  }
  if (status === 'delivered' && deliveredAt && Date.parse(deliveredAt) > Date.now()) {
    return getErrorCodeMessage('delivered_at_in_future');
  }
  return undefined;
}

function getOutcomeFields(draft: StatusDraft): Partial<BulkStatusInput> {
  const {status, failedReason, failedNote, deliveredAt} = draft;
  if (status === 'failed') {
    return {failedReason, failedNote};
  }
  return status === 'delivered' ? {deliveredAt} : {};
}

function confirmFinalStatus(bookings: Booking[], status: BookingStatus): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('bookings:status.confirmTitle', {
      subject: formatSubject(bookings),
      status: i18n.t(`bookingTerms:status.${status}`).toLowerCase(),
    }),
    message: i18n.t('bookings:status.confirmMessage'),
    confirmLabel: i18n.t('bookings:actions.confirm'),
    cancelLabel: i18n.t('states.goBack'),
    isDestructive: status !== 'delivered',
  });
}

export function useStatusForm(sheet: ActionSheetProps): StatusForm {
  const [draft, setDraft] = useState<StatusDraft>({});
  const [fieldError, setFieldError] = useState<string>();
  const {status} = draft;
  const mutation = useBulkMutation(sheet, async bookingIds =>
    status ? changeBookingStatus({bookingIds, status, ...getOutcomeFields(draft)}) : null,
  );

  function updateDraft(changes: StatusDraft): void {
    setDraft(current => ({...current, ...changes}));
    setFieldError(undefined);
  }

  async function submitDraft(): Promise<void> {
    const error = validateDraft(draft);
    setFieldError(error);
    if (!status || error) {
      return;
    }
    if (!isFinalStatus(status) || (await confirmFinalStatus(sheet.bookings, status))) {
      mutation.mutate();
    }
  }

  return {draft, updateDraft, fieldError, submitDraft, mutation};
}
