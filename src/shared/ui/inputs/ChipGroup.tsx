import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Chips that wrap onto further lines, for forms and sheets. */
export function ChipGroup({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4},
});
