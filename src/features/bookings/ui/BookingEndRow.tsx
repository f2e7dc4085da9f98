import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatShortAddress} from '@/entities/address/formatAddress';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/useTheme';
import {AppText} from '@/shared/ui/AppText';

const WAREHOUSE_ENDS = {delivery: 'pickup', collection: 'dropoff'};

interface BookingEndRowProps {
  booking: Booking;
  end: 'pickup' | 'dropoff';
}

export function BookingEndRow({booking, end}: BookingEndRowProps): ReactElement {
  const {t} = useTranslation(['bookingTerms', 'bookings']);
  const styles = useStyles();
  const address = booking[`${end}Address`];
  const isPickup = end === 'pickup';
  const label = joinParts(
    t(`stopKind.${end}`),
    booking.useWarehouse && WAREHOUSE_ENDS[booking.kind] === end && t('warehouse'),
    address.isApproximate && t('bookings:detail.approximate'),
  );

  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.marker, !isPickup && styles.filledMarker]} />
        {isPickup && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, isPickup && styles.spacedText]}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="rowTitle" selectable>
          {formatShortAddress(address)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: 12},
  track: {alignItems: 'center', gap: 2, paddingTop: 2},
  marker: {width: 14, height: 14, borderWidth: 3, borderRadius: 7, borderColor: colors.primary},
  filledMarker: {backgroundColor: colors.primary},
  connector: {flex: 1, width: 2, backgroundColor: colors.outline},
  text: {flex: 1},
  spacedText: {paddingBottom: 10},
}));
