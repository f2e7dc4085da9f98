import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {NewBooking, Quote} from '@/shared/api/generated/api.schemas';
import {formatMoney} from '@/shared/lib/money';
import {joinParts} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';
import {TextButton} from '@/shared/ui/buttons/TextButton';
import {DetailRow} from '@/shared/ui/display/DetailRow';
import {Notice} from '@/shared/ui/feedback/Notice';
import {RetryNotice} from '@/shared/ui/feedback/RetryNotice';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {FormCard} from './FormCard';
import {RateBreakdownRows} from './RateBreakdownRows';

interface PriceCardProps {
  quoteQuery: UseQueryResult<Quote>;
  fields: Pick<NewBooking, 'amount' | 'codAmount'>;
  /** The saved amount of the booking that is being edited. */
  previousAmount?: number;
  onEditPayment: () => void;
}

export function PriceCard({
  quoteQuery,
  fields,
  previousAmount,
  onEditPayment,
}: PriceCardProps): ReactElement {
  const {t} = useTranslation(['bookingForm', 'common']);
  const quote = quoteQuery.data;
  const amount = fields.amount ?? 0;

  if (!quote) {
    return (
      <FormCard title={t('payment.price')}>
        <RetryNotice query={quoteQuery} />
        {quoteQuery.isPending && (
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock />
            <SkeletonBlock />
            <SkeletonBlock width="40%" height={28} />
          </Skeleton>
        )}
      </FormCard>
    );
  }

  const {breakdown} = quote;
  const isRate = quote.amount !== null;
  return (
    <FormCard
      title={isRate ? joinParts(t('rate.title'), breakdown?.rateCardName) : t('payment.price')}
      action={
        <TextButton
          label={t('common:actions.edit')}
          accessibilityLabel={t('review.editPayment')}
          onPress={onEditPayment}
        />
      }>
      {breakdown && <RateBreakdownRows breakdown={breakdown} />}
      <View accessible style={styles.total}>
        <AppText variant="cardTitle">{t('rate.total')}</AppText>
        <AppText variant="metric">{formatMoney(amount)}</AppText>
      </View>
      {typeof fields.codAmount === 'number' && (
        <DetailRow label={t('payment.codAmount')} value={formatMoney(fields.codAmount)} />
      )}
      {isRate && !breakdown && <Notice tone="neutral" message={t('rate.isKept')} />}
      {previousAmount !== undefined && previousAmount !== amount && (
        <Notice
          tone="information"
          message={t('rate.previous', {amount: formatMoney(previousAmount)})}
        />
      )}
    </FormCard>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: 12, alignItems: 'flex-end'},
  total: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
