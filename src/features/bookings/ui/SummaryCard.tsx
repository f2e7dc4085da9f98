import {sumBy} from 'es-toolkit';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatBookingDate} from '@/entities/booking/formatBooking';
import {StatusPill} from '@/entities/booking/StatusPill';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {formatWindow} from '@/shared/lib/formatDate';
import {formatMoney} from '@/shared/lib/money';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';
import {Divider} from '@/shared/ui/display/Divider';
import {Metric} from '@/shared/ui/display/Metric';
import {Notice} from '@/shared/ui/feedback/Notice';
import {formatTotalSize} from '../model/bookingSummary';
import {describeProgress} from '../model/describeProgress';
import {BookingEndRow} from './BookingEndRow';

export function SummaryCard({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation(['bookingTerms', 'bookings']);
  const {amount, codAmount, paymentType} = booking;
  const progress = describeProgress(booking);
  const paymentLabel =
    paymentType === 'cod' && codAmount !== null && codAmount !== amount
      ? t('bookings:detail.collect', {amount: formatMoney(codAmount)})
      : t(`paymentType.${paymentType}`);

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <AppText variant="screenTitle" style={styles.title}>
            {booking.customer.name}
          </AppText>
          <StatusPill status={booking.status} />
        </View>
        <AppText color="textSecondary">
          {formatBookingDate(booking.deliveryDate)},{' '}
          {formatWindow(booking.windowStart, booking.windowEnd)}
        </AppText>
      </View>
      {progress && <Notice {...progress} />}
      <View>
        <BookingEndRow booking={booking} end="pickup" />
        <BookingEndRow booking={booking} end="dropoff" />
      </View>
      {booking.notes ? <Notice tone="neutral" icon={StickyNote} message={booking.notes} /> : null}
      <Divider />
      <View style={styles.metrics}>
        <Metric value={formatMoney(amount)} label={paymentLabel} />
        <Metric
          value={t('itemCount', {count: sumBy(booking.items, item => item.qty)})}
          label={formatTotalSize([booking])}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2},
  titleRow: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  title: {flex: 1},
  metrics: {flexDirection: 'row', gap: 12},
});
