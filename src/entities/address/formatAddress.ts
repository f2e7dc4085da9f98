import type {Address} from '@/shared/api/generated/api.schemas';

/** Omits the state and postcode: 3/45 Bourke Street, Surry Hills. */
export function formatShortAddress(address: Pick<Address, 'text'>): string {
  return address.text.replace(/ [A-Z]{2,3} \d{4}$/, '');
}
