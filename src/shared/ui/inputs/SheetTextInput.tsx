import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useEffect, useState, type ComponentType, type ReactElement, type Ref} from 'react';
import type {TextInputInstance, TextInputProps} from 'react-native';

export type InputProps = TextInputProps & {ref?: Ref<TextInputInstance>};

/** A sheet follows the keyboard only for its own input component. */
const KeyboardTrackingInput = BottomSheetTextInput as ComponentType<InputProps>;

/**
 * Props reach a sheet's portal one commit late, and a native input resets its text and cursor to a
 * stale `value`. So this holds the typed text until the next props arrive.
 */
export function SheetTextInput(props: InputProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  useEffect(() => setTypedText(null), [props]);
  return (
    <KeyboardTrackingInput
      {...props}
      value={typedText ?? props.value}
      onChangeText={text => {
        setTypedText(text);
        props.onChangeText?.(text);
      }}
    />
  );
}
