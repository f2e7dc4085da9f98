import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';

const BUBBLE_WIDTHS = [170, 230, 250, 150, 200, 220];

export function ThreadSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.thread}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.outgoing}>
          <SkeletonBlock width={width} height={56} radius={18} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  thread: {flex: 1, justifyContent: 'flex-end', gap: 8, padding: 16},
  outgoing: {alignItems: 'flex-end'},
});
