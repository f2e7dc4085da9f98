import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatShortAddress} from '@/entities/address/formatAddress';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {formatWindow} from '@/shared/lib/formatDate';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/display/Card';
import {SelectionMark} from '@/shared/ui/inputs/SelectionMark';
import {BookingTags} from './BookingTags';
import {formatBookingDate, getPrimaryAddress} from './formatBooking';
import {StatusPill} from './StatusPill';

interface BookingCardProps {
  booking: Booking;
  /** For a list that spans several days. */
  hasDate?: boolean;
  /** Makes the card a checkbox. */
  isSelected?: boolean;
  accessibilityHint?: string;
  onPress: () => void;
  onLongPress?: () => void;
}

export function BookingCard({
  booking,
  hasDate,
  isSelected,
  ...cardProps
}: BookingCardProps): ReactElement {
  const isCheckbox = isSelected !== undefined;
  const window = formatWindow(booking.windowStart, booking.windowEnd);
  return (
    <Card
      {...cardProps}
      variant="list"
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      isSelected={isSelected}
      style={styles.card}>
      {isCheckbox && <SelectionMark isSelected={isSelected} />}
      <View style={styles.content}>
        <View style={styles.heading}>
          <View style={styles.schedule}>
            <AppText variant="caption" weight="bold">
              {hasDate ? `${formatBookingDate(booking.deliveryDate)}, ${window}` : window}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {booking.ref}
            </AppText>
          </View>
          <StatusPill status={booking.status} />
        </View>
        <AppText variant="cardTitle" numberOfLines={1}>
          {booking.customer.name}
        </AppText>
        <AppText variant="label" weight="regular" color="textSecondary" numberOfLines={1}>
          {formatShortAddress(getPrimaryAddress(booking))}
        </AppText>
        <BookingTags booking={booking} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  content: {flex: 1, gap: 1},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  schedule: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
