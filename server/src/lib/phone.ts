import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

/** Returns `text` in E.164, or null if it is not a valid number. The default country is Australia. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, 'AU');
  return phone?.isValid() ? phone.number : null;
}

export function isAustralianMobile(text: string): boolean {
  const phone = parsePhoneNumberFromString(text, 'AU');
  return phone?.countryCallingCode === '61' && phone.getType() === 'MOBILE';
}
