import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getWeekDates} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {AppText} from '@/shared/ui/AppText';
import {getMonth, listMonthWeeks} from '../model/monthGrid';

interface MonthGridProps {
  month: string;
  renderDay: (date: string) => ReactNode;
}

export function MonthGrid({month, renderDay}: MonthGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {getWeekDates(`${month}-01`).map(date => (
          <AppText
            key={date}
            variant="caption"
            weight="medium"
            color="textSecondary"
            style={[styles.cell, styles.weekday]}>
            {formatDate(date, 'weekday').charAt(0)}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(month).map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <View key={date} style={styles.cell}>
              {getMonth(date) === month && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {gap: 4},
  week: {flexDirection: 'row', gap: 4},
  cell: {flex: 1},
  weekday: {textAlign: 'center'},
});
