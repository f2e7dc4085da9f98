import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

interface SegmentedBarProps {
  segments: {key: string; value: number; color: string}[];
  /** Shown while every value is zero. */
  emptyColor: string;
  accessibilityLabel: string;
}

/** One horizontal bar divided in proportion to the values. */
export function SegmentedBar({
  segments,
  emptyColor,
  accessibilityLabel,
}: SegmentedBarProps): ReactElement {
  const visibleSegments = segments.filter(segment => segment.value > 0);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.bar, visibleSegments.length === 0 && {backgroundColor: emptyColor}]}>
      {visibleSegments.map(({key, value, color}) => (
        <View key={key} style={[styles.segment, {flex: value, backgroundColor: color}]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: 4},
  segment: {minWidth: 4},
});
