import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '@/shared/ui/display/Card';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {Columns} from '@/shared/ui/layout/Columns';

export function RouteListSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {range(4).map(cardIndex => (
        <Card key={cardIndex} variant="list" style={styles.card}>
          <View style={styles.crew}>
            <SkeletonBlock width={44} height={44} radius={22} />
            <SkeletonBlock width="50%" height={18} />
          </View>
          <SkeletonBlock height={6} />
          <Columns>
            {range(3).map(metricIndex => (
              <SkeletonBlock key={metricIndex} width="70%" height={38} />
            ))}
          </Columns>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8, padding: 16},
  card: {gap: 14},
  crew: {flexDirection: 'row', alignItems: 'center', gap: 12},
});
