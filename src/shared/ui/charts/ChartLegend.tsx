import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';
import type {ChartSeries} from './ChartSeries';

export function ChartLegend({series}: {series: ChartSeries[]}): ReactElement {
  return (
    <View style={styles.legend}>
      {series.map(({key, label, color}) => (
        <View key={key} style={styles.entry}>
          <View style={[styles.dot, {backgroundColor: color}]} />
          <AppText variant="footnote" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4},
  entry: {flexDirection: 'row', alignItems: 'center', gap: 5},
  dot: {width: 8, height: 8, borderRadius: 4},
});
