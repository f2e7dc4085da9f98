import {omit, xor} from 'es-toolkit';
import type {BookingFilters} from '@/shared/navigation/params/bookingParams';

export type FilterName = 'status' | 'driverId' | 'paymentType' | 'vehicleId' | 'jobType';

/** A filter with no values is absent, so that equal filters share a query key. */
export type DayFilters = Pick<BookingFilters, FilterName>;

export function getFilterValues(filters: DayFilters, name: FilterName): string[] {
  return filters[name] ?? [];
}

export function setFilterValues(
  filters: DayFilters,
  name: FilterName,
  values: string[],
): DayFilters {
  return values.length > 0 ? {...filters, [name]: values} : omit(filters, [name]);
}

export function toggleFilterValue(
  filters: DayFilters,
  name: FilterName,
  value: string,
): DayFilters {
  return setFilterValues(filters, name, xor(getFilterValues(filters, name), [value]));
}
