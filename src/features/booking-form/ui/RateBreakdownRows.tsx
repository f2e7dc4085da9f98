import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RateBreakdown} from '@/shared/api/generated/api.schemas';
import {formatMoney} from '@/shared/lib/money';
import {formatDistance} from '@/shared/lib/numbers';
import {DetailRow} from '@/shared/ui/display/DetailRow';
import {Divider} from '@/shared/ui/display/Divider';

export function RateBreakdownRows({breakdown}: {breakdown: RateBreakdown}): ReactElement {
  const {t} = useTranslation(['bookingForm', 'bookingTerms']);
  const {distanceKm, perKm, itemCount, perItem, minCharge, minChargeTopUp, rounding} = breakdown;
  return (
    <>
      <View style={styles.rows}>
        <DetailRow label={t('rate.baseFee')} value={formatMoney(breakdown.baseFee)} />
        <DetailRow
          label={`${formatDistance(distanceKm)} × ${formatMoney(perKm)}`}
          value={formatMoney(breakdown.distanceCharge)}
        />
        <DetailRow
          label={`${t('bookingTerms:itemCount', {count: itemCount})} × ${formatMoney(perItem)}`}
          value={formatMoney(breakdown.itemCharge)}
        />
        {minChargeTopUp > 0 && (
          <DetailRow
            label={t('rate.minCharge', {amount: formatMoney(minCharge)})}
            value={formatMoney(minChargeTopUp)}
          />
        )}
        {rounding !== 0 && (
          <DetailRow
            label={t('rate.rounding')}
            value={(rounding < 0 ? '−' : '') + formatMoney(Math.abs(rounding))}
          />
        )}
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  rows: {gap: 6},
});
