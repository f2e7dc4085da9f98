import {scaleLinear} from 'd3-scale';
import {meanBy, sumBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {G, Line, Text} from 'react-native-svg';
import {fontWeights} from '@/shared/theme/typography';
import {useColors} from '@/shared/theme/useTheme';
import type {ChartSeries} from './ChartSeries';
import {StackedColumn} from './StackedColumn';

const CHART_HEIGHT = 150;
const PLOT_TOP = 8;
const PLOT_BOTTOM = CHART_HEIGHT - 22;
const MAX_BAR_WIDTH = 26;
const FONT_SIZE = 12;
const CHARACTER_WIDTH = 6.6;
const MIN_LABEL_GAP = 7;

export interface BarColumn {
  key: string;
  /** Under the column, where there is room. */
  label: string;
  /** Shown with the values when the column is tapped. */
  title: string;
  /** By series key. */
  values: Partial<Record<string, number>>;
  isEmphasised?: boolean;
}

interface BarPlotProps {
  series: ChartSeries[];
  columns: BarColumn[];
  selectedKey: string | undefined;
  formatTick: (value: number) => string;
  describeColumn: (column: BarColumn) => string;
  onColumnPress: (key: string) => void;
}

function estimateWidestText(texts: string[]): number {
  return Math.max(1, ...texts.map(text => text.length)) * CHARACTER_WIDTH;
}

export function BarPlot({
  series,
  columns,
  selectedKey,
  formatTick,
  describeColumn,
  onColumnPress,
}: BarPlotProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const maxTotal = Math.max(
    1,
    ...columns.map(({values}) => sumBy(series, ({key}) => values[key] ?? 0)),
  );
  const toY = scaleLinear([0, maxTotal], [PLOT_BOTTOM, PLOT_TOP]).nice(3);
  const ticks = toY.ticks(3).filter(Number.isInteger);
  const plotLeft = estimateWidestText(ticks.map(tick => formatTick(tick))) + 8;
  const columnWidth = Math.max(width - plotLeft, 1) / columns.length;
  const barWidth = Math.min(columnWidth * 0.7, MAX_BAR_WIDTH);
  const labelWidth = estimateWidestText(columns.map(column => column.label));
  const meanLabelWidth = meanBy(columns, column => column.label.length) * CHARACTER_WIDTH;
  const labelInterval =
    meanLabelWidth + MIN_LABEL_GAP <= columnWidth ? 1 : Math.ceil((labelWidth * 1.6) / columnWidth);

  return (
    <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT} aria-hidden>
        {ticks.map(tick => (
          <G key={tick}>
            <Line x1={plotLeft} x2={width} y1={toY(tick)} y2={toY(tick)} stroke={colors.outline} />
            <Text
              {...fontWeights.regular}
              fontSize={FONT_SIZE}
              y={toY(tick) + 4}
              fill={colors.textSecondary}>
              {formatTick(tick)}
            </Text>
          </G>
        ))}
        {columns.map(({key, label, values, isEmphasised}, index) => {
          const centre = plotLeft + (index + 0.5) * columnWidth;
          const isLabelled = (columns.length - 1 - index) % labelInterval === 0;
          return (
            <G key={key}>
              <StackedColumn
                series={series}
                values={values}
                x={centre - barWidth / 2}
                width={barWidth}
                toY={toY}
                isDimmed={selectedKey !== undefined && selectedKey !== key}
              />
              {isLabelled && (
                <Text
                  {...fontWeights[isEmphasised ? 'bold' : 'regular']}
                  fontSize={FONT_SIZE}
                  x={Math.min(centre, width - labelWidth / 2)}
                  y={CHART_HEIGHT - 4}
                  textAnchor="middle"
                  fill={isEmphasised ? colors.textPrimary : colors.textSecondary}>
                  {label}
                </Text>
              )}
            </G>
          );
        })}
      </Svg>
      <View style={[styles.targets, {left: plotLeft}]}>
        {columns.map(column => (
          <Pressable
            key={column.key}
            role="button"
            aria-label={describeColumn(column)}
            onPress={() => onColumnPress(column.key)}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {height: CHART_HEIGHT},
  targets: {position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row'},
  target: {flex: 1},
});
