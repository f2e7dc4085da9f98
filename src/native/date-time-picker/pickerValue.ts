import dayjs from 'dayjs';
import type {DateTimePickerProps} from '@/shared/services/DateTimePicker';

type Mode = DateTimePickerProps['mode'];

// The pickers show a Date in the device's zone, so the value is carried in the Date's local fields.
// Midday, and a day in the middle of January, exist in every zone.

export function toPickerDate(mode: Mode, value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `2027-01-15T${value}`).toDate();
}

export function fromPickerDate(mode: Mode, date: Date): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

export function getPickerRange({minimumDate, maximumDate}: DateTimePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? dayjs(minimumDate).startOf('day').toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}
