import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

export function isValidPhone(text: string): boolean {
  return parsePhoneNumberFromString(text, 'AU')?.isValid() ?? false;
}

/** Formats an Australian number as it is dialled, and any other with its country code. */
export function formatPhone(text: string): string {
  const phone = parsePhoneNumberFromString(text, 'AU');
  if (!phone) {
    return text;
  }
  return phone.countryCallingCode === '61' ? phone.formatNational() : phone.formatInternational();
}
