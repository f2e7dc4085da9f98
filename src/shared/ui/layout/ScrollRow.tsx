import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

type ScrollRowProps = Pick<ComponentProps<typeof ScrollView>, 'ref' | 'children'>;

/** A full-width row of chips or compact buttons that scrolls sideways. */
export function ScrollRow({ref, children}: ScrollRowProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 4},
});
