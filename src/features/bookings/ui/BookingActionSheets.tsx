import {Fragment, type ReactElement} from 'react';
import type {BookingActions} from '../model/useBookingActions';
import {AssignSheet} from './AssignSheet';
import {RescheduleSheet} from './RescheduleSheet';
import {ResultSheet} from './ResultSheet';
import {StatusSheet} from './StatusSheet';
import {UnassignSheet} from './UnassignSheet';

interface BookingActionSheetsProps {
  actions: BookingActions;
  /** True if the actions apply to a list's selection, and not to an open booking. */
  isSelection?: boolean;
}

export function BookingActionSheets({
  actions,
  isSelection = false,
}: BookingActionSheetsProps): ReactElement | null {
  const {target, visibleSheet, result, setVisibleSheet, showResult} = actions;
  if (!target) {
    return null;
  }
  const sheetProps = {
    bookings: target.bookings,
    onClose: (): void => setVisibleSheet(null),
    onResult: showResult,
  };

  return (
    <Fragment key={target.key}>
      <AssignSheet {...sheetProps} isVisible={visibleSheet === 'assign'} />
      <UnassignSheet {...sheetProps} isVisible={visibleSheet === 'unassign'} />
      <StatusSheet
        {...sheetProps}
        isVisible={visibleSheet === 'status'}
        isSelection={isSelection}
        onAssign={() => setVisibleSheet('assign')}
      />
      <RescheduleSheet {...sheetProps} isVisible={visibleSheet === 'reschedule'} />
      {result && (
        <ResultSheet {...sheetProps} isVisible={visibleSheet === 'result'} result={result} />
      )}
    </Fragment>
  );
}
