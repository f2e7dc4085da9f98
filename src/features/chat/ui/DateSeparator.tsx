import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useToday} from '@/shared/lib/useToday';
import {Tag} from '@/shared/ui/display/Tag';
import {formatDateSeparator} from '../model/chatFormat';

export function DateSeparator({date}: {date: string}): ReactElement {
  const today = useToday();
  return (
    <View style={styles.separator}>
      <Tag label={formatDateSeparator(date, today)} />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: {alignItems: 'center', paddingVertical: 10},
});
