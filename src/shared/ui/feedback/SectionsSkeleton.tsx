import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../display/Card';
import {Skeleton} from './Skeleton';
import {SkeletonBlock} from './SkeletonBlock';

/** The skeleton of a detail screen or form: a stack of section cards. */
export function SectionsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.sections}>
      {range(3).map(index => (
        <Card key={index}>
          <SkeletonBlock width="45%" height={20} />
          <SkeletonBlock width="85%" />
          <SkeletonBlock width="70%" />
          <SkeletonBlock height={44} radius={14} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  sections: {gap: 12, padding: 16},
});
