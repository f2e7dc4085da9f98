import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

/** The screen's footer, plus the focused field's error line. */
const KEYBOARD_CLEARANCE = 124;

/** A form's scrolling stack of cards, which keeps the focused field above the keyboard and footer. */
export function FormContent({children}: {children: ReactNode}): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, padding: 16},
});
