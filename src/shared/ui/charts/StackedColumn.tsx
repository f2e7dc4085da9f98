import type {ReactElement} from 'react';
import {G, Rect} from 'react-native-svg';
import type {ChartSeries} from './ChartSeries';

const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 1;

interface StackedColumnProps {
  series: ChartSeries[];
  values: Partial<Record<string, number>>;
  x: number;
  width: number;
  /** Converts a value to its distance from the top of the plot. */
  toY: (value: number) => number;
  isDimmed: boolean;
}

export function StackedColumn({
  series,
  values,
  x,
  width,
  toY,
  isDimmed,
}: StackedColumnProps): ReactElement {
  const segments: ReactElement[] = [];
  let total = 0;
  for (const {key, color} of series) {
    const value = values[key] ?? 0;
    if (value > 0) {
      const top = toY(total + value);
      const height = Math.max(toY(total) - top - SEGMENT_GAP, MIN_SEGMENT_HEIGHT);
      segments.push(
        <Rect
          key={key}
          x={x}
          y={top}
          width={width}
          height={height}
          rx={Math.min(3, width / 3, height / 2)}
          fill={color}
        />,
      );
      total += value;
    }
  }
  return <G opacity={isDimmed ? 0.35 : 1}>{segments}</G>;
}
