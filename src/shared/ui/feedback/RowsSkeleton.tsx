import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../display/Card';
import {Skeleton} from './Skeleton';
import {SkeletonBlock} from './SkeletonBlock';

interface RowsSkeletonProps {
  rowCount?: number;
  /** `cards` fills a screen. `rows` goes inside a card or sheet. */
  variant?: 'cards' | 'rows';
}

/** The skeleton of rows that have an avatar or icon, a title and a subtitle. */
export function RowsSkeleton({rowCount = 8, variant = 'cards'}: RowsSkeletonProps): ReactElement {
  const Row = variant === 'cards' ? Card : View;
  return (
    <Skeleton style={styles[variant]}>
      {range(rowCount).map(index => (
        <Row key={index} style={styles.row}>
          <SkeletonBlock width={44} height={44} radius={22} />
          <View style={styles.text}>
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="80%" height={12} />
          </View>
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: {gap: 8, padding: 16},
  rows: {gap: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12, borderRadius: 16},
  text: {flex: 1, gap: 8},
});
