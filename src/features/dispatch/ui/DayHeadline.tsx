import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StatusProportions} from '@/entities/booking-status/StatusProportions';
import type {DispatchSummary} from '@/shared/api/generated/api.schemas';
import {openTab} from '@/shared/navigation/openTab';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {HeadlineFigure} from './HeadlineFigure';
import {HeadlinePanel} from './HeadlinePanel';
import {WeatherCard} from './WeatherCard';

export function DayHeadline({summary}: {summary: DispatchSummary}): ReactElement {
  const {t} = useTranslation('dispatch');
  const navigation = useAppNavigation();
  const {date} = summary;
  return (
    <HeadlinePanel>
      <View style={styles.figures}>
        <HeadlineFigure
          label={t('bookingsToday')}
          value={summary.bookingCount}
          color="headerText"
          onPress={() => openTab(navigation, 'Bookings', {date})}
        />
        <HeadlineFigure
          label={t('completed')}
          value={summary.completedCount}
          color="accent"
          onPress={() => openTab(navigation, 'Bookings', {date, status: 'delivered'})}
        />
        <WeatherCard />
      </View>
      <StatusProportions isOnHeader statusCounts={summary.statusCounts} />
    </HeadlinePanel>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', alignItems: 'center', gap: 14},
});
