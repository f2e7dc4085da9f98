import {toMinuteOfDay} from '../../lib/businessTime.ts';
import {bookingEditorErrors} from './errors.ts';

const MIN_WINDOW_MINUTES = 30;

export interface TimeWindow {
  windowStart: string;
  windowEnd: string;
}

export function assertValidWindow({windowStart, windowEnd}: TimeWindow): void {
  if (toMinuteOfDay(windowEnd) - toMinuteOfDay(windowStart) < MIN_WINDOW_MINUTES) {
    throw bookingEditorErrors.create(
      'window_too_short',
      `windowEnd ${windowEnd} must be at least ${MIN_WINDOW_MINUTES} minutes after windowStart ${windowStart}`,
      {field: 'windowEnd'},
    );
  }
}
