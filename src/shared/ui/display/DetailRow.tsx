import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';

/** A label at the left and its value at the right. */
export function DetailRow({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText weight="medium" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 16},
  label: {maxWidth: '62%'},
  value: {flex: 1, minWidth: 0, textAlign: 'right'},
});
