import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '@/shared/lib/numbers';
import {AppText} from '../AppText';
import {BarPlot, type BarColumn} from './BarPlot';
import {ChartLegend} from './ChartLegend';
import type {ChartSeries} from './ChartSeries';

interface BarChartProps {
  /** Stacked from the bottom up. */
  series: ChartSeries[];
  columns: BarColumn[];
  formatValue?: (value: number) => string;
}

/** Stacked columns with axes and a legend. The legend has the values of the tapped or only column. */
export function BarChart({
  series,
  columns,
  formatValue = formatNumber,
}: BarChartProps): ReactElement {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedColumn =
    columns.length === 1 ? columns[0] : columns.find(column => column.key === selectedKey);

  function listValues({values}: BarColumn): ChartSeries[] {
    return series.map(entry => ({
      ...entry,
      label: `${entry.label} ${formatValue(values[entry.key] ?? 0)}`,
    }));
  }

  return (
    <View style={styles.chart}>
      <BarPlot
        series={series}
        columns={columns}
        selectedKey={selectedColumn?.key}
        formatTick={formatValue}
        describeColumn={column =>
          [column.title, ...listValues(column).map(entry => entry.label)].join(', ')
        }
        onColumnPress={key => setSelectedKey(key === selectedKey ? null : key)}
      />
      {selectedColumn && <AppText variant="label">{selectedColumn.title}</AppText>}
      <ChartLegend series={selectedColumn ? listValues(selectedColumn) : series} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: 8},
});
