import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface ColumnsProps {
  /** Relative widths, equal by default. */
  weights?: number[];
  children: ReactNode;
}

/** Places buttons, fields or tiles side by side. */
export function Columns({weights = [], children}: ColumnsProps): ReactElement {
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {columns.map((column, index) => (
        <View key={column.key} style={{flex: weights[index] ?? 1}}>
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
});
