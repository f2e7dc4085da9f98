import {formatShortAddress} from '@/entities/address/formatAddress';
import type {FieldChange} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {formatMoney} from '@/shared/lib/money';
import {formatPhone} from '@/shared/lib/phone';

function formatValue(field: string, value: string | number | boolean): string {
  const text = String(value);
  switch (field) {
    case 'amount':
    case 'codAmount':
      return formatMoney(Number(value));
    case 'kind':
    case 'jobType':
    case 'paymentType':
      return i18n.t(`bookingTerms:${field}.${text}`, {defaultValue: text});
    case 'pickupAddress':
    case 'dropoffAddress':
      return formatShortAddress({text});
    case 'contactPhone':
      return formatPhone(text);
    case 'shippingLabel':
      return i18n.t(value ? 'bookings:timeline.on' : 'bookings:timeline.off');
    case 'notes':
      return i18n.t('bookings:timeline.quotation', {text});
    default:
      return text;
  }
}

/** Words one field of an edit, as in "Amount changed from $45.00 to $60.00". */
export function describeChange({field: fieldName, from, to}: FieldChange): string {
  const field = i18n.t(`bookings:timeline.field.${fieldName}`, {
    defaultValue: i18n.t('bookings:timeline.field.other'),
  });
  if (to === null) {
    return i18n.t('bookings:timeline.valueRemoved', {field});
  }
  const values = {field, to: formatValue(fieldName, to)};
  return from === null
    ? i18n.t('bookings:timeline.valueSet', values)
    : i18n.t('bookings:timeline.valueChanged', {...values, from: formatValue(fieldName, from)});
}
