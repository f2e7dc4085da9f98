import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '@/shared/ui/display/Card';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';

export function BookingCardsSkeleton({isBelowFilters}: {isBelowFilters?: boolean}): ReactElement {
  return (
    <Skeleton style={[styles.list, isBelowFilters && styles.belowFilters]}>
      {range(7).map(index => (
        <Card key={index} variant="list" style={styles.card}>
          <View style={styles.heading}>
            <SkeletonBlock width="46%" />
            <SkeletonBlock width={72} height={24} radius={12} />
          </View>
          <SkeletonBlock width="58%" height={18} />
          <SkeletonBlock width="74%" />
          <View style={styles.tags}>
            <SkeletonBlock width={78} height={24} />
            <SkeletonBlock width={60} height={24} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8, padding: 16},
  belowFilters: {paddingTop: 4},
  card: {gap: 6},
  heading: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  tags: {flexDirection: 'row', gap: 6},
});
