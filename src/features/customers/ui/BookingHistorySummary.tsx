import Package from 'lucide-react-native/icons/package';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sumStatusCounts, UNFINISHED_STATUSES} from '@/entities/booking/bookingStatus';
import type {BookingListQuery} from '@/entities/booking/useBookingList';
import {formatNumber} from '@/shared/lib/numbers';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {ListRow} from '@/shared/ui/display/ListRow';
import {Metric} from '@/shared/ui/display/Metric';
import {RetryNotice} from '@/shared/ui/feedback/RetryNotice';
import {RowsSkeleton} from '@/shared/ui/feedback/RowsSkeleton';

export function BookingHistorySummary({query}: {query: BookingListQuery}): ReactElement {
  const {t} = useTranslation('customers');
  const counts = query.data?.statusCounts;
  if (!counts) {
    return query.error ? (
      <RetryNotice query={query} />
    ) : (
      <Card variant="rows">
        <RowsSkeleton variant="rows" rowCount={3} />
      </Card>
    );
  }

  const openCount = sumStatusCounts(counts, UNFINISHED_STATUSES);
  const totalCount = sumStatusCounts(counts);
  if (totalCount === 0) {
    return (
      <Card variant="rows">
        <ListRow
          icon={Package}
          title={t('profile.noBookingsTitle')}
          subtitle={t('profile.noBookingsMessage')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeader title={t('profile.history')} />
      <View style={styles.metrics}>
        <Metric value={formatNumber(totalCount)} label={t('profile.counts.total')} />
        <Metric value={formatNumber(openCount)} label={t('profile.counts.open')} />
        <Metric value={formatNumber(counts.delivered)} label={t('profile.counts.delivered')} />
        <Metric
          value={formatNumber(counts.failed)}
          label={t('profile.counts.failed')}
          tone={counts.failed > 0 ? 'danger' : undefined}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  metrics: {flexDirection: 'row'},
});
