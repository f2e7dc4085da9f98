import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

/** The screen's footer, plus the focused field's error line. */
const KEYBOARD_CLEARANCE = 124;
const SUGGESTIONS_CLEARANCE = 150;

interface FormContentProps {
  /** Leaves room under the focused field for autocomplete rows. */
  hasSuggestions?: boolean;
  children: ReactNode;
}

/** A form's scrolling stack of cards, which keeps the focused field above the keyboard and footer. */
export function FormContent({hasSuggestions, children}: FormContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE + (hasSuggestions ? SUGGESTIONS_CLEARANCE : 0)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, padding: 16},
});
