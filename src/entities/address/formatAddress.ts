import type {Address} from '@/shared/api/generated/api.schemas';

/** Omits the state and postcode: 3/45 Bourke Street, Surry Hills. */
export function formatShortAddress(address: Pick<Address, 'text'>): string {
  return address.text.replace(/ [A-Z]{2,3} \d{4}$/, '');
}

/** Splits at the last comma: `3/45 Bourke Street` and `Surry Hills NSW 2010`. */
export function splitAddress(address: Pick<Address, 'text'>): {street: string; locality: string} {
  const [street = '', locality = ''] = address.text.split(/, (?=[^,]*$)/);
  return {street, locality};
}
