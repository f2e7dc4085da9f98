import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {formatCompactMoney} from '@/shared/lib/money';
import {AppText} from '@/shared/ui/AppText';
import {Tag} from '@/shared/ui/display/Tag';
import {formatShortName} from './formatBooking';

const KIND_ICONS = {delivery: ArrowDownToLine, collection: ArrowUpFromLine};

/** The last line of a BookingCard: type, job, cash to collect and driver. */
export function BookingTags({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation(['bookingTerms', 'bookings']);
  const {kind, jobType, paymentType, codAmount, driver} = booking;
  return (
    <View style={styles.row}>
      <Tag icon={KIND_ICONS[kind]} label={t(`kind.${kind}`)} />
      <Tag label={t(`jobType.${jobType}`)} />
      {paymentType === 'cod' && codAmount !== null && (
        <Tag label={t('bookings:list.cod', {amount: formatCompactMoney(codAmount)})} />
      )}
      {driver && (
        <AppText variant="caption" weight="medium" numberOfLines={1} style={styles.driver}>
          {formatShortName(driver.name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 8},
  driver: {marginLeft: 'auto', flexShrink: 1},
});
