import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {DateTime} from 'luxon';

const moneyFormat = new Intl.NumberFormat('en-AU', {style: 'currency', currency: 'AUD'});
const quantityFormat = new Intl.NumberFormat('en-AU', {maximumFractionDigits: 3});

export function formatMoney(cents: number): string {
  return moneyFormat.format(cents / 100);
}

/** Formats as 1,250.5 kg. */
export function formatQuantity(value: number, unit: string): string {
  return `${quantityFormat.format(value)} ${unit}`;
}

/** Formats `date` (YYYY-MM-DD) with Luxon's `format` tokens. */
export function formatDate(date: string, format: string): string {
  return DateTime.fromISO(date, {zone: 'utc', locale: 'en-AU'}).toFormat(format);
}

/** Formats an E.164 number as it is dialled in Australia. */
export function formatPhone(number: string): string {
  const format = number.startsWith('+61') ? 'NATIONAL' : 'INTERNATIONAL';
  return parsePhoneNumberFromString(number)?.format(format) ?? number;
}

/** Splits at the last comma. Text without a comma is all street. */
export function splitAddress(text: string): {street: string; locality: string} {
  const [street = text, locality = ''] = text.split(/,\s*(?=[^,]*$)/);
  return {street, locality};
}
