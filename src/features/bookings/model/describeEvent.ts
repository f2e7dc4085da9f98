import {compact} from 'es-toolkit';
import type {LucideIcon} from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {STATUS_TONES} from '@/entities/booking/bookingStatus';
import {formatBookingDate} from '@/entities/booking/formatBooking';
import type {BookingEvent, BookingEventType} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {toBusinessDate} from '@/shared/lib/businessTime';
import {joinParts} from '@/shared/lib/text';
import type {Tone} from '@/shared/theme/palettes';
import {describeChange} from './describeChange';
import {formatInstant} from './formatInstant';
import {STATUS_ICONS} from './statusIcons';

interface EventDescription {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  details: string[];
}

const t = i18n.getFixedT(null, 'bookings', 'timeline');

const DESCRIBERS: Record<BookingEventType, (event: BookingEvent) => EventDescription> = {
  created: () => ({icon: Plus, tone: 'neutral', title: t('created'), details: []}),
  edited: ({detail: {changes = []}}) => ({
    icon: Pencil,
    tone: 'neutral',
    title: t('edited'),
    details: changes.map(describeChange),
  }),
  assigned: ({detail: {driverName = '', previousDriverName, overrideCapacity}}) => ({
    icon: STATUS_ICONS.assigned,
    tone: STATUS_TONES.assigned,
    title: t('assigned', {driverName}),
    details: compact([
      previousDriverName && t('previousDriver', {driverName: previousDriverName}),
      overrideCapacity && t('override'),
    ]),
  }),
  unassigned: ({detail: {driverName}}) => ({
    icon: UserMinus,
    tone: STATUS_TONES.pending,
    title: t('unassigned'),
    details: driverName ? [t('previousDriver', {driverName})] : [],
  }),
  status: ({at, detail: {status = 'pending', failedReason, failedNote, deliveredAt}}) => ({
    icon: STATUS_ICONS[status],
    tone: STATUS_TONES[status],
    title: i18n.t(`bookingTerms:status.${status}`),
    details: compact([
      failedReason && joinParts(i18n.t(`bookingTerms:failedReason.${failedReason}`), failedNote),
      deliveredAt && t('deliveredAt', {time: formatInstant(deliveredAt, toBusinessDate(at))}),
    ]),
  }),
  rescheduled: ({detail: {fromDate, toDate}}) => ({
    icon: CalendarClock,
    tone: 'primary',
    title: t('rescheduled'),
    details:
      fromDate && toDate
        ? [t('dateChange', {from: formatBookingDate(fromDate), to: formatBookingDate(toDate)})]
        : [],
  }),
  sms: ({detail: {smsStatus, body}}) => ({
    icon: MessageSquareText,
    tone: smsStatus === 'failed' ? 'danger' : 'neutral',
    title: t(smsStatus === 'failed' ? 'smsFailed' : 'smsSent'),
    details: body ? [t('quotation', {text: body})] : [],
  }),
};

export function describeEvent(event: BookingEvent): EventDescription {
  return DESCRIBERS[event.type](event);
}
