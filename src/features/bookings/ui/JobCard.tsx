import Barcode from 'lucide-react-native/icons/barcode';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatSize} from '@/entities/booking/formatBooking';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {formatMoney} from '@/shared/lib/money';
import {formatDistance} from '@/shared/lib/numbers';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {DetailRow} from '@/shared/ui/display/DetailRow';
import {Divider} from '@/shared/ui/display/Divider';
import {useOpenLabels} from '../model/useOpenLabels';

export function JobCard({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation(['bookings', 'bookingTerms']);
  const {openLabels, isOpening} = useOpenLabels(booking);
  const {items, paymentType, codAmount, distanceKm, feedbackRating} = booking;

  return (
    <Card>
      <CardHeader title={t('detail.job')} />
      {items.map(({qty, description, volumeM3, weightKg}, index) => (
        <View key={index} accessible>
          <AppText variant="rowTitle">{t('detail.item', {qty, description})}</AppText>
          {volumeM3 + weightKg > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t('detail.itemSize', {count: qty, size: formatSize(volumeM3, weightKg)})}
            </AppText>
          )}
        </View>
      ))}
      <Divider />
      <DetailRow label={t('detail.payment')} value={t(`bookingTerms:paymentType.${paymentType}`)} />
      {paymentType === 'cod' && codAmount !== null && (
        <DetailRow
          label={t(booking.status === 'delivered' ? 'detail.codCollected' : 'detail.codAmount')}
          value={formatMoney(codAmount)}
        />
      )}
      {distanceKm !== null && (
        <DetailRow label={t('detail.distance')} value={formatDistance(distanceKm)} />
      )}
      {feedbackRating !== null && (
        <DetailRow
          label={t('detail.feedback')}
          value={t('detail.rating', {rating: feedbackRating})}
        />
      )}
      {booking.shippingLabel ? (
        <Button
          isCompact
          variant="secondary"
          icon={Barcode}
          label={t('detail.shippingLabels')}
          isLoading={isOpening}
          onPress={openLabels}
        />
      ) : (
        <DetailRow label={t('detail.shippingLabels')} value={t('detail.labelsNotRequired')} />
      )}
    </Card>
  );
}
