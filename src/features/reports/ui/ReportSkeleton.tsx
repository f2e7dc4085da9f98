import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '@/shared/ui/display/Card';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';

/** The headline figures, the chart and the table. */
const BLOCK_HEIGHTS = [48, 150, 220];

export function ReportSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.cards}>
      {BLOCK_HEIGHTS.map(height => (
        <Card key={height}>
          <SkeletonBlock width="40%" height={18} />
          <SkeletonBlock height={height} radius={14} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: {gap: 12},
});
