import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';

interface CardHeaderProps {
  title: string;
  /** A caption or TextButton at the right. */
  trailing?: ReactNode;
}

export function CardHeader({title, trailing}: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  title: {flex: 1},
});
