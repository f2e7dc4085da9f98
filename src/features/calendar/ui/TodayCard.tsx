import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {StatusProportions} from '@/entities/booking-status/StatusProportions';
import {useStatusSeries} from '@/entities/booking-status/useStatusSeries';
import type {DayCounts} from '@/shared/api/generated/api.schemas';
import {joinParts} from '@/shared/lib/text';
import {openTab} from '@/shared/navigation/openTab';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {ChartLegend} from '@/shared/ui/charts/ChartLegend';
import {Card} from '@/shared/ui/display/Card';
import {ListRow} from '@/shared/ui/display/ListRow';

export function TodayCard({day}: {day: DayCounts}): ReactElement {
  const {t} = useTranslation(['calendar', 'common', 'bookingTerms']);
  const navigation = useAppNavigation();
  const legend = useStatusSeries()
    .filter(({key}) => day.statusCounts[key] > 0)
    .map(series => ({
      ...series,
      label: t('statusCount', {
        bookingCount: day.statusCounts[series.key],
        status: series.label.toLowerCase(),
      }),
    }));
  return (
    <Card style={styles.card}>
      <ListRow
        title={t('day', {
          date: t('common:today'),
          bookings: t('bookingTerms:bookingCount', {count: day.bookingCount}),
        })}
        subtitle={joinParts(
          t('deliveryCount', {count: day.deliveryCount}),
          t('collectionCount', {count: day.collectionCount}),
        )}
        onPress={() => openTab(navigation, 'Bookings', {date: day.date})}
      />
      <StatusProportions statusCounts={day.statusCounts} />
      <ChartLegend series={legend} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, paddingTop: 6},
});
