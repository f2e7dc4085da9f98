import type {DriverSummary} from '@/shared/api/generated/api.schemas';
import {matchesSearch} from '@/shared/lib/text';

/** Matches a whole or partial number in national or international form, with any separators. */
function matchesPhone(phone: string, query: string): boolean {
  const digits = query.replace(/\(0\)|[\s()+-]/g, '');
  return digits !== '' && (phone.includes(digits) || phone.replace('+61', '0').includes(digits));
}

/** Returns the drivers whose name, vehicle rego or phone number matches `query`. */
export function searchDrivers(drivers: DriverSummary[], query: string): DriverSummary[] {
  return drivers.filter(
    ({name, vehicle, phone}) =>
      matchesSearch(`${name} ${vehicle?.rego ?? ''}`, query) || matchesPhone(phone, query),
  );
}
