import type {
  Address,
  Booking,
  BookingKind,
  JobItem,
  JobType,
  PaymentType,
} from '@/shared/api/generated/api.schemas';
import {addDays, getToday} from '@/shared/lib/businessTime';
import {formatMoneyInput} from '@/shared/lib/money';
import {formatPhone} from '@/shared/lib/phone';
import {hasWindowPassed, WINDOW_PRESETS} from './timeWindow';

type ItemValues = Record<keyof JobItem, string>;

/** The names are the API's, so a server field error applies directly. */
export interface BookingFormValues {
  kind: BookingKind;
  customerId: string;
  useWarehouse: boolean;
  pickupAddress: Address | null;
  dropoffAddress: Address | null;
  /** The text of an address search, until a suggestion is chosen. It is never sent. */
  pickupSearchText: string;
  dropoffSearchText: string;
  contactName: string;
  contactPhone: string;
  notes: string;
  jobType: JobType;
  items: ItemValues[];
  shippingLabel: boolean;
  /** Null until chosen: see `getPaymentType`. */
  paymentType: PaymentType | null;
  amount: string;
  /** Empty means the same as the amount. */
  codAmount: string;
  deliveryDate: string;
  windowStart: string;
  windowEnd: string;
}

export const EMPTY_ITEM: ItemValues = {description: '', qty: '1', weightKg: '', volumeM3: ''};

export function getPaymentType(paymentType: PaymentType | null, isBusiness: boolean): PaymentType {
  return paymentType ?? (isBusiness ? 'account' : 'prepaid');
}

/** Returns the end of the booking that can be the warehouse. */
export function getWarehouseEnd(kind: BookingKind): 'pickup' | 'dropoff' {
  return kind === 'delivery' ? 'pickup' : 'dropoff';
}

/** Returns today, or tomorrow once today's window has passed. */
function getNextDate(windowEnd: string): string {
  const today = getToday();
  return hasWindowPassed(today, windowEnd) ? addDays(today, 1) : today;
}

export function createEmptyValues(customerId = '', date?: string): BookingFormValues {
  return {
    kind: 'delivery',
    customerId,
    useWarehouse: true,
    pickupAddress: null,
    dropoffAddress: null,
    pickupSearchText: '',
    dropoffSearchText: '',
    contactName: '',
    contactPhone: '',
    notes: '',
    jobType: 'parcel',
    items: [EMPTY_ITEM],
    shippingLabel: false,
    paymentType: null,
    amount: '',
    codAmount: '',
    deliveryDate: date ?? getNextDate(WINDOW_PRESETS.allDay.windowEnd),
    ...WINDOW_PRESETS.allDay,
  };
}

export function toFormValues(booking: Booking): BookingFormValues {
  const {kind, useWarehouse, amount, codAmount} = booking;
  const warehouseEnd = useWarehouse ? getWarehouseEnd(kind) : null;
  return {
    kind,
    customerId: booking.customerId,
    useWarehouse,
    pickupAddress: warehouseEnd === 'pickup' ? null : booking.pickupAddress,
    dropoffAddress: warehouseEnd === 'dropoff' ? null : booking.dropoffAddress,
    pickupSearchText: '',
    dropoffSearchText: '',
    contactName: booking.contactName ?? '',
    contactPhone: formatPhone(booking.contactPhone ?? ''),
    notes: booking.notes ?? '',
    jobType: booking.jobType,
    items: booking.items.map(item => ({
      description: item.description,
      qty: String(item.qty),
      weightKg: String(item.weightKg || ''),
      volumeM3: String(item.volumeM3 || ''),
    })),
    shippingLabel: booking.shippingLabel,
    paymentType: booking.paymentType,
    amount: formatMoneyInput(amount),
    codAmount: codAmount === null || codAmount === amount ? '' : formatMoneyInput(codAmount),
    deliveryDate: booking.deliveryDate,
    windowStart: booking.windowStart,
    windowEnd: booking.windowEnd,
  };
}

export function toBookAgainValues(booking: Booking): BookingFormValues {
  return {...toFormValues(booking), deliveryDate: getNextDate(booking.windowEnd)};
}
