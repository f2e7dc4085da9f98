import type {BookingFilters} from '@/shared/navigation/params/bookingParams';
import {formatRange} from './dateRange';

/** A label, and the filters that select its bookings within the report's range. */
export interface BookingLink {
  label: string;
  caption?: string;
  filters: BookingFilters;
}

export interface ReportRow {
  key: string;
  label: string;
}

export function getDayLink({key}: ReportRow): BookingLink {
  const day = {from: key, to: key};
  return {label: formatRange(day), filters: day};
}

/** The row without a driver holds the pending bookings. */
export function getDriverLink({key, label}: ReportRow): BookingLink {
  return {label, filters: key ? {driverId: [key]} : {status: ['pending']}};
}
