import {useState} from 'react';
import type {Booking, BulkResult} from '@/shared/api/generated/api.schemas';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {describeSuccess} from './describeResult';

export type ActionName = 'assign' | 'unassign' | 'status' | 'reschedule';

export interface ActionSheetProps {
  isVisible: boolean;
  bookings: Booking[];
  onClose: () => void;
  onResult: (result: BulkResult) => void;
}

export interface BookingActions {
  /** The bookings of the latest action. Its `key` resets the sheets' drafts. */
  target: {key: number; bookings: Booking[]} | null;
  visibleSheet: ActionName | 'result' | null;
  result: BulkResult | null;
  startAction: (name: ActionName, bookings: Booking[]) => void;
  setVisibleSheet: (name: ActionName | null) => void;
  showResult: (result: BulkResult) => void;
}

/** The state of BookingActionSheets, for one booking or a selection. */
export function useBookingActions(onCompleted?: () => void): BookingActions {
  const [target, setTarget] = useState<BookingActions['target']>(null);
  const [visibleSheet, setVisibleSheet] = useState<BookingActions['visibleSheet']>(null);
  const [result, setResult] = useState<BulkResult | null>(null);

  function startAction(name: ActionName, bookings: Booking[]): void {
    setTarget({key: (target?.key ?? 0) + 1, bookings});
    setVisibleSheet(name);
  }

  function showResult(newResult: BulkResult): void {
    onCompleted?.();
    if (newResult.skipped.length > 0) {
      setResult(newResult);
      setVisibleSheet('result');
      return;
    }
    setVisibleSheet(null);
    showToast(describeSuccess(newResult, target?.bookings ?? []));
  }

  return {target, visibleSheet, result, startAction, setVisibleSheet, showResult};
}
