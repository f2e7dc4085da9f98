import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '@/shared/ui/display/Card';
import {Skeleton} from '@/shared/ui/feedback/Skeleton';
import {SkeletonBlock} from '@/shared/ui/feedback/SkeletonBlock';
import {Columns} from '@/shared/ui/layout/Columns';
import {HeadlinePanel} from './HeadlinePanel';

export function DispatchSkeleton(): ReactElement {
  return (
    <>
      <HeadlinePanel>
        <Columns>
          {range(3).map(index => (
            <SkeletonBlock key={index} isOnHeader height={76} radius={16} />
          ))}
        </Columns>
        <SkeletonBlock isOnHeader height={8} />
      </HeadlinePanel>
      <Skeleton style={styles.cards}>
        <Columns>
          {range(3).map(index => (
            <Card key={index} variant="list" style={styles.cards}>
              <SkeletonBlock />
              <SkeletonBlock width="60%" height={34} />
            </Card>
          ))}
        </Columns>
        <SkeletonBlock height={44} radius={12} />
        {range(2).map(index => (
          <Card key={index}>
            <SkeletonBlock width="45%" height={20} />
            <SkeletonBlock height={112} radius={14} />
          </Card>
        ))}
      </Skeleton>
    </>
  );
}

const styles = StyleSheet.create({
  cards: {gap: 12},
});
